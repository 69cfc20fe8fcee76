import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "~/components/ui/Text";
import { parseAnsi } from "~/lib/logs/ansi";
import type { LogLine } from "~/lib/logs/log-buffer";
import { highlightMatches } from "~/lib/logs/log-search";
import { formatLogTime } from "~/lib/logs/timestamps";
import { COLORS, getTintColor } from "~/lib/theme";
import { StyledSpans } from "./StyledSpans";

const MATCH_STYLE = { color: COLORS.foreground, backgroundColor: getTintColor("warning", 0.3) };
const SELECTED_MATCH_STYLE = { color: COLORS.card, backgroundColor: COLORS.warning };

interface LogLineTextProps {
  line: LogLine;
  query?: string;
  /** The line holds the current search match. */
  isSelected?: boolean;
  numberOfLines?: number;
}

export const LogLineText = memo(function LogLineText({
  line,
  query = "",
  isSelected = false,
  numberOfLines,
}: LogLineTextProps) {
  const { t } = useTranslation();
  const matchStyle = isSelected ? SELECTED_MATCH_STYLE : MATCH_STYLE;
  // An empty `Text` has no height.
  const spans = line.text ? parseAnsi(line.ansiText) : [{ text: " " }];

  return (
    <Text
      variant="monoCaption"
      color="foreground"
      selectable={!numberOfLines}
      numberOfLines={numberOfLines}
      className="px-4 py-0.5"
    >
      {line.timestamp ? <Text variant="monoCaption">{formatLogTime(line.timestamp)} </Text> : null}
      <StyledSpans spans={highlightMatches(spans, query, matchStyle)} />
      {line.omittedLength > 0 && (
        <Text variant="caption" color="warning">
          {t("logs.omitted", { count: line.omittedLength })}
        </Text>
      )}
    </Text>
  );
});
