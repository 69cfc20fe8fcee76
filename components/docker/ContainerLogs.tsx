import { useMemo } from "react";
import { LogViewer } from "~/components/logs/LogViewer";
import { createContainerLogSource } from "~/lib/docker/docker-client";
import type { Server } from "~/lib/servers/server";

interface ContainerLogsProps {
  server: Server;
  containerId: string;
  containerName: string;
}

export function ContainerLogs({ server, containerId, containerName }: ContainerLogsProps) {
  const source = useMemo(
    () => createContainerLogSource(server.id, containerId, server.usesSudoForDocker),
    [server.id, containerId, server.usesSudoForDocker]
  );
  return <LogViewer server={server} title={containerName} source={source} />;
}
