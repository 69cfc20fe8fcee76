import { useLocalSearchParams } from "expo-router";
import { ContainerLogs } from "~/components/docker/ContainerLogs";
import { ServerScreen } from "~/components/servers/ServerScreen";

export default function ContainerLogsRoute() {
  const { containerId, containerName = containerId } = useLocalSearchParams<{
    containerId: string;
    containerName?: string;
  }>();

  return (
    <ServerScreen>
      {(server) => (
        <ContainerLogs server={server} containerId={containerId} containerName={containerName} />
      )}
    </ServerScreen>
  );
}
