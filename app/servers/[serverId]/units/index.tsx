import { ServerScreen } from "~/components/servers/ServerScreen";
import { UnitListScreen } from "~/components/systemd/UnitListScreen";

export default function UnitListRoute() {
  return <ServerScreen>{(server) => <UnitListScreen server={server} />}</ServerScreen>;
}
