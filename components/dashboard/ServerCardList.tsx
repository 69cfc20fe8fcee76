import type { ViewToken } from "@shopify/flash-list";
import { useCallback, useMemo, useState } from "react";
import { RefreshIndicator } from "~/components/ui/RefreshIndicator";
import { VirtualList } from "~/components/ui/VirtualList";
import { useServerPolling } from "~/hooks/useServerPolling";
import type { Server } from "~/lib/servers/server";
import { ServerCard } from "./ServerCard";

/** A card that only passes by during a fast scroll opens no connection. */
const VIEWABILITY_CONFIG = { minimumViewTime: 100, itemVisiblePercentThreshold: 1 };

interface ServerCardListProps {
  servers: Server[];
  selectedServerId: string | undefined;
  isRefreshing: boolean;
  onRefresh(): void;
}

/** The cards. It polls the servers whose card is on screen. */
export function ServerCardList({
  servers,
  selectedServerId,
  isRefreshing,
  onRefresh,
}: ServerCardListProps) {
  // FlashList reports a change of the visible indexes, but no change of the items at those indexes.
  const [visibleIndexes, setVisibleIndexes] = useState<number[]>([]);
  useServerPolling(
    useMemo(
      () => visibleIndexes.flatMap((index) => servers[index]?.id ?? []),
      [servers, visibleIndexes]
    )
  );

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Server>[] }) => {
      setVisibleIndexes(viewableItems.flatMap(({ index }) => index ?? []));
    },
    []
  );

  return (
    <VirtualList
      data={servers}
      keyExtractor={(server) => server.id}
      renderItem={({ item }) => (
        <ServerCard server={item} isSelected={item.id === selectedServerId} />
      )}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChanged}
      refreshControl={<RefreshIndicator refreshing={isRefreshing} onRefresh={onRefresh} />}
    />
  );
}
