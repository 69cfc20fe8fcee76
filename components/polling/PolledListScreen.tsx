import Search from "lucide-react-native/icons/search";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChipRow } from "~/components/ui/ChipRow";
import { ContentColumn } from "~/components/ui/ContentColumn";
import { IconButton } from "~/components/ui/IconButton";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { NoResultsState } from "~/components/ui/NoResultsState";
import { RefreshIndicator } from "~/components/ui/RefreshIndicator";
import { SearchField } from "~/components/ui/SearchField";
import { VirtualListCard } from "~/components/ui/VirtualListCard";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import type { PolledResource } from "~/hooks/usePolledResource";
import type { Server } from "~/lib/servers/server";
import { PolledListSkeleton } from "./PolledListSkeleton";
import { ResourceFallback } from "./ResourceFallback";
import { StaleContentNotice } from "./StaleContentNotice";

interface PolledListScreenProps<Item> {
  server: Server;
  resource: PolledResource<Item[]>;
  title: string;
  searchLabel: string;
  chips: ReactNode;
  selectedChip: string | null;
  formatCount(count: number): string;
  /** Filters and sorts the items. It must be memoized. */
  selectItems(items: Item[], query: string): Item[];
  renderRow(item: Item): ReactNode;
  /** Resets a filter that the chips apply. */
  onClearFilter?(): void;
}

/** The whole content of a screen with a searchable list, including its navigation bar. */
export function PolledListScreen<Item>({
  server,
  resource,
  title,
  searchLabel,
  chips,
  selectedChip,
  formatCount,
  selectItems,
  renderRow,
  onClearFilter,
}: PolledListScreenProps<Item>) {
  const { t } = useTranslation();
  const { value: allItems, isStale, refreshData } = resource;
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const items = useMemo(
    () => selectItems(allItems ?? [], query ?? ""),
    [selectItems, allItems, query]
  );
  const refresh = useAsyncAction(() => refreshData(true));

  function clearFilters(): void {
    setQuery(null);
    onClearFilter?.();
  }

  function renderContent() {
    if (!allItems) {
      return (
        <ResourceFallback server={server} resource={resource}>
          <PolledListSkeleton />
        </ResourceFallback>
      );
    }
    if (items.length === 0 && !isStale) return <NoResultsState onClear={clearFilters} />;

    const staleNotice = (
      <View className="pb-3">
        <StaleContentNotice server={server} resource={resource} />
      </View>
    );
    return (
      <VirtualListCard
        // A new query or chip starts at the top of the list.
        key={`${selectedChip} ${query}`}
        items={items}
        header={isStale ? staleNotice : undefined}
        renderRow={renderRow}
        refreshControl={<RefreshIndicator refreshing={refresh.isRunning} onRefresh={refresh.run} />}
      />
    );
  }

  return (
    <>
      <NavigationBar
        title={title}
        subtitle={allItems ? `${formatCount(allItems.length)} · ${server.name}` : server.name}
      >
        <IconButton
          variant="plain"
          icon={Search}
          label={t("common.search")}
          onPress={() => setQuery(query === null ? "" : null)}
        />
      </NavigationBar>
      <ContentColumn className="flex-1 gap-2">
        {query !== null && (
          <SearchField
            label={searchLabel}
            value={query}
            className="px-4"
            onChangeText={setQuery}
            onClose={() => setQuery(null)}
          />
        )}
        <View className="flex-row">
          <ChipRow>{chips}</ChipRow>
        </View>
        {renderContent()}
      </ContentColumn>
    </>
  );
}
