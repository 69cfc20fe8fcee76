import { StaleContentNotice } from "~/components/polling/StaleContentNotice";
import { useDockerState } from "~/hooks/useDockerHost";
import { useServices } from "~/hooks/useServices";
import type { Server } from "~/lib/servers/server";

/** Says why the containers below it are not current. */
export function StaleListNotice({ server }: { server: Server }) {
  const { refreshList } = useServices().dockerHosts.getHost(server.id);
  const state = useDockerState(server.id, ({ error, updatedAt }) => ({ error, updatedAt }));
  return <StaleContentNotice server={server} resource={{ ...state, refreshData: refreshList }} />;
}
