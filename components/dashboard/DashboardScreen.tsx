import { useStore } from "zustand";
import { ServerDetail } from "~/components/server-detail/ServerDetail";
import { Screen } from "~/components/ui/Screen";
import { SplitPanes } from "~/components/ui/SplitPanes";
import { useIsWideLayout } from "~/hooks/useIsWideLayout";
import { useServer, useServers } from "~/hooks/useServers";
import { useServices } from "~/hooks/useServices";
import { EmptyDashboard } from "./EmptyDashboard";
import { ServerListPane } from "./ServerListPane";

export function DashboardScreen() {
  const isWideLayout = useIsWideLayout();
  const [firstServer] = useServers();
  const selectedServerId = useStore(useServices().serverSelectionStore, (state) => state.serverId);
  const selectedServer = useServer(selectedServerId) ?? firstServer;

  return (
    <Screen>
      {selectedServer ? (
        <SplitPanes
          list={<ServerListPane selectedServerId={isWideLayout ? selectedServer.id : undefined} />}
          detail={
            <ServerDetail key={selectedServer.id} server={selectedServer} presentation="pane" />
          }
        />
      ) : (
        <EmptyDashboard />
      )}
    </Screen>
  );
}
