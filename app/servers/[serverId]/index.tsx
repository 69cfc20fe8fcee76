import { ServerDetail } from "~/components/server-detail/ServerDetail";
import { ServerScreen } from "~/components/servers/ServerScreen";

export default function ServerDetailRoute() {
  return (
    <ServerScreen>
      {(server) => <ServerDetail server={server} presentation="screen" />}
    </ServerScreen>
  );
}
