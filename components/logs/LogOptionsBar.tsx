import Clock from "lucide-react-native/icons/clock";
import Radio from "lucide-react-native/icons/radio";
import TextWrap from "lucide-react-native/icons/text-wrap";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "~/components/ui/Chip";
import { ChipRow } from "~/components/ui/ChipRow";
import { useOverlays } from "~/hooks/useOverlays";
import { LOG_LINE_COUNTS, type LogOptions } from "~/lib/logs/log-source";

interface LogOptionsBarProps {
  options: LogOptions;
  isWrapped: boolean;
  onChangeOptions(changes: Partial<LogOptions>): void;
  onToggleWrap(): void;
}

export function LogOptionsBar({
  options,
  isWrapped,
  onChangeOptions,
  onToggleWrap,
}: LogOptionsBarProps) {
  const { t } = useTranslation();
  const { showSelection } = useOverlays();
  const formatLineCount = (lineCount: number) => t("logs.lineCount", { lineCount });

  function selectLineCount(): void {
    showSelection({
      title: t("logs.lineCountTitle"),
      options: LOG_LINE_COUNTS.map((value) => ({ value, label: formatLineCount(value) })),
      selectedValue: options.lineCount,
      onSelect: (lineCount) => onChangeOptions({ lineCount }),
    });
  }

  return (
    <View className="flex-row pb-2">
      <ChipRow>
        <Chip
          role="checkbox"
          icon={Radio}
          label={t("logs.follow")}
          isSelected={options.isFollowing}
          onPress={() => onChangeOptions({ isFollowing: !options.isFollowing })}
        />
        <Chip
          role="button"
          label={formatLineCount(options.lineCount)}
          isSelected={false}
          onPress={selectLineCount}
        />
        <Chip
          role="checkbox"
          icon={Clock}
          label={t("logs.timestamps")}
          isSelected={options.hasTimestamps}
          onPress={() => onChangeOptions({ hasTimestamps: !options.hasTimestamps })}
        />
        <Chip
          role="checkbox"
          icon={TextWrap}
          label={t("logs.wrap")}
          isSelected={isWrapped}
          onPress={onToggleWrap}
        />
      </ChipRow>
    </View>
  );
}
