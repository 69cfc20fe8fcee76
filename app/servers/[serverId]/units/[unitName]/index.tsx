import { useLocalSearchParams } from "expo-router";
import { ServerScreen } from "~/components/servers/ServerScreen";
import { UnitDetail } from "~/components/systemd/UnitDetail";

export default function UnitDetailRoute() {
  const { unitName } = useLocalSearchParams<{ unitName: string }>();
  return (
    <ServerScreen>{(server) => <UnitDetail server={server} unitName={unitName} />}</ServerScreen>
  );
}
