import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { mergeClassNames } from "~/components/ui/merge-class-names";
import { useFormatters } from "~/hooks/useFormatters";
import { OUTCOME_CATEGORIES } from "~/lib/snippets/describe-run";
import { countResults, type ResultCategory, type SnippetRun } from "~/lib/snippets/snippet-run";
import { CATEGORY_STYLES } from "./category-styles";

interface RunSummaryProps {
  run: SnippetRun;
  selectedCategory: ResultCategory | null;
  onSelectCategory(category: ResultCategory | null): void;
}

/** The count of each outcome. Each count filters the panes. */
export function RunSummary({ run, selectedCategory, onSelectCategory }: RunSummaryProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const counts = countResults(run);
  const categories = OUTCOME_CATEGORIES.filter((name) => name !== "stopped" || counts.stopped > 0);

  function renderCount(category: (typeof categories)[number]) {
    const count = counts[category];
    const isSelected = category === selectedCategory;
    const color = count > 0 ? CATEGORY_STYLES[category].color : "muted-foreground";

    return (
      <Touchable
        key={category}
        role="checkbox"
        aria-label={t(`snippets.counts.${category}`, { value: count })}
        aria-checked={isSelected}
        disabled={count === 0 && !isSelected}
        onPress={() => onSelectCategory(isSelected ? null : category)}
        className={mergeClassNames(
          "grow gap-0.5 rounded-2xl border px-3 py-2.5",
          counts.stopped > 0 ? "min-w-[45%]" : "min-w-[30%]",
          isSelected ? "border-primary/40 bg-primary/15" : "border-border bg-card"
        )}
      >
        <View className="flex-row items-center gap-1.5">
          <Icon icon={CATEGORY_STYLES[category].icon} color={color} size={16} />
          <Text variant="monoStrong" color={color} className="text-[20px] leading-[26px]">
            {formatNumber(count)}
          </Text>
        </View>
        <Text variant="caption">{t(`snippets.status.${category}`)}</Text>
      </Touchable>
    );
  }

  return <View className="flex-row flex-wrap gap-2">{categories.map(renderCount)}</View>;
}
