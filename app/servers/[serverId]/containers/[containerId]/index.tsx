import { useLocalSearchParams } from "expo-router";
import { ContainerDetail } from "~/components/container-detail/ContainerDetail";
import { ServerScreen } from "~/components/servers/ServerScreen";

export default function ContainerDetailRoute() {
  const { containerId } = useLocalSearchParams<{ containerId: string }>();
  return (
    <ServerScreen>
      {(server) => <ContainerDetail server={server} containerId={containerId} />}
    </ServerScreen>
  );
}
