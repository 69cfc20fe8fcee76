import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "~/components/ui/Text";
import { mergeClassNames } from "~/components/ui/merge-class-names";
import { useFormatters } from "~/hooks/useFormatters";
import type { DiffRow, TextDiff } from "~/lib/editor/text-diff";

const LINE_STYLES = {
  added: { sign: "+", color: "success", className: "bg-success/10" },
  removed: { sign: "-", color: "destructive", className: "bg-destructive/10" },
  context: { sign: " ", color: "muted-foreground", className: "" },
} as const;

export function DiffView({ diff }: { diff: TextDiff }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const digitCount = String(Math.max(0, ...diff.rows.map(({ lineNumber }) => lineNumber))).length;

  function renderRow({ type, lineNumber, text }: DiffRow, index: number) {
    if (type === "gap") return <View key={index} className="my-1.5 h-px bg-input" />;
    if (type === "noNewline") {
      return (
        <Text key={index} variant="caption" className="px-3">
          {t("editor.noNewline")}
        </Text>
      );
    }

    const { sign, color, className } = LINE_STYLES[type];
    return (
      <View
        key={index}
        accessible
        className={mergeClassNames("flex-row gap-2 px-3 py-px", className)}
      >
        <Text variant="monoCaption">{String(lineNumber).padStart(digitCount)}</Text>
        <Text variant="monoCaption" color={color} className="min-w-2.5">
          {sign}
        </Text>
        <Text variant="monoCaption" color={color} className="min-w-0 flex-1">
          {text}
        </Text>
      </View>
    );
  }

  return (
    <View className="overflow-hidden rounded-xl border border-border bg-background pb-2">
      <View className="mb-2 flex-row flex-wrap gap-x-3 border-b border-border px-3 py-2">
        <Text variant="control" color="success">
          {t("editor.addedLines", { amount: formatNumber(diff.addedCount) })}
        </Text>
        <Text variant="control" color="destructive">
          {t("editor.removedLines", { amount: formatNumber(diff.removedCount) })}
        </Text>
      </View>
      {diff.rows.map(renderRow)}
      {diff.rows.length === 0 && (
        <Text variant="caption" className="px-3">
          {t("editor.formatOnly")}
        </Text>
      )}
      {diff.omittedRowCount > 0 && (
        <Text variant="caption" className="px-3 pt-2">
          {t("files.more", { amount: formatNumber(diff.omittedRowCount) })}
        </Text>
      )}
    </View>
  );
}
