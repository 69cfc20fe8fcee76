import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListCard } from "./ListCard";
import { Text } from "./Text";
import { TextField } from "./TextField";

const MIN_COUNT_FOR_SEARCH = 8;
/** The list is not virtualized, so further items are reached through the search field. */
const MAX_ROW_COUNT = 50;

interface SearchableListProps<Item> {
  items: Item[];
  searchLabel: string;
  filterItems(items: Item[], query: string): Item[];
  /** Returns a row that has a `key`. */
  renderRow(item: Item): ReactNode;
}

/** A list for a sheet or a scrolling screen. A long one has a search field. */
export function SearchableList<Item>({
  items,
  searchLabel,
  filterItems,
  renderRow,
}: SearchableListProps<Item>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const matchingItems = filterItems(items, query);
  const hiddenCount = matchingItems.length - MAX_ROW_COUNT;

  return (
    <View className="gap-3">
      {items.length >= MIN_COUNT_FOR_SEARCH && (
        <TextField
          isLabelHidden
          kind="verbatim"
          label={searchLabel}
          placeholder={searchLabel}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matchingItems.length > 0 ? (
        <ListCard>{matchingItems.slice(0, MAX_ROW_COUNT).map(renderRow)}</ListCard>
      ) : (
        <Text variant="secondary" className="py-4 text-center">
          {t("common.noResults.title")}
        </Text>
      )}
      {hiddenCount > 0 && (
        <Text variant="secondary" className="text-center">
          {t("common.moreInSearch", { hiddenCount })}
        </Text>
      )}
    </View>
  );
}
