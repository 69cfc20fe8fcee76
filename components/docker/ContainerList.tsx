import { View } from "react-native";
import { RefreshIndicator } from "~/components/ui/RefreshIndicator";
import { VirtualList } from "~/components/ui/VirtualList";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { useServices } from "~/hooks/useServices";
import type { ContainerListItem } from "~/lib/docker/container-list";
import type { Server } from "~/lib/servers/server";
import { ContainerGroupHeader } from "./ContainerGroupHeader";
import { ContainerRow } from "./ContainerRow";
import { StaleListNotice } from "./StaleListNotice";
import { SudoToggleButton } from "./SudoToggleButton";

interface ContainerListProps {
  server: Server;
  items: ContainerListItem[];
  isStale: boolean;
}

export function ContainerList({ server, items, isStale }: ContainerListProps) {
  const { dockerHosts } = useServices();
  const refresh = useAsyncAction(() => dockerHosts.getHost(server.id).refreshList(true));

  function renderItem({ item }: { item: ContainerListItem }) {
    if (item.type === "header") {
      return <ContainerGroupHeader serverId={server.id} group={item.group} />;
    }
    return (
      <ContainerRow
        serverId={server.id}
        container={item.container}
        isFirst={item.isFirst}
        isLast={item.isLast}
        isStale={isStale}
      />
    );
  }

  const staleNotice = (
    <View className="pb-2">
      <StaleListNotice server={server} />
    </View>
  );

  return (
    <VirtualList
      testID="container-list"
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={isStale ? staleNotice : null}
      ListFooterComponent={
        server.usesSudoForDocker ? <SudoToggleButton server={server} variant="link" /> : null
      }
      refreshControl={<RefreshIndicator refreshing={refresh.isRunning} onRefresh={refresh.run} />}
    />
  );
}
