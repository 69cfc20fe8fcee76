import { useCallback } from "react";
import { StaleListNotice } from "~/components/docker/StaleListNotice";
import { ErrorNotice } from "~/components/ui/ErrorNotice";
import { ScrollContent } from "~/components/ui/ScrollContent";
import { Skeleton } from "~/components/ui/Skeleton";
import { useContainerActivity } from "~/hooks/useDockerHost";
import { useDockerRead } from "~/hooks/useDockerRead";
import type { Container } from "~/lib/docker/container";
import type { DockerClient } from "~/lib/docker/docker-client";
import type { Server } from "~/lib/servers/server";
import type { ConnectionTarget } from "~/lib/ssh/connection-pool";
import { ConfigurationSections } from "./ConfigurationSections";
import { ContainerActionButtons } from "./ContainerActionButtons";
import { DiagnosisNotice } from "./DiagnosisNotice";
import { EnvironmentSection } from "./EnvironmentSection";
import { LogTailSection } from "./LogTailSection";
import { UsageSection } from "./UsageSection";

interface ContainerSectionsProps {
  server: Server;
  container: Container;
  isStale: boolean;
}

export function ContainerSections({ server, container, isStale }: ContainerSectionsProps) {
  const { id, state } = container;
  const { stats, pendingAction } = useContainerActivity(server.id, id);
  const { value: [inspection] = [], error } = useDockerRead(
    server.id,
    useCallback(
      (client: DockerClient, target: ConnectionTarget) => client.inspectContainers(target, [id]),
      [id]
    )
  );
  const isLoading = !inspection && !error;
  const expectsDiagnosis = container.exitCode !== null || container.health === "unhealthy";

  return (
    <ScrollContent>
      {isStale && <StaleListNotice server={server} />}
      {error && !isStale && <ErrorNotice error={error} />}
      {inspection && <DiagnosisNotice inspection={inspection} />}
      {isLoading && expectsDiagnosis && <Skeleton className="h-24 rounded-2xl" />}
      <ContainerActionButtons
        serverId={server.id}
        container={container}
        pendingAction={pendingAction}
      />
      <LogTailSection serverId={server.id} containerId={id} />
      {(state === "running" || state === "paused") && (
        <UsageSection stats={isStale ? undefined : stats} />
      )}
      {isLoading && <Skeleton className="mt-7 h-48 rounded-2xl" />}
      {inspection && <ConfigurationSections inspection={inspection} />}
      {inspection && <EnvironmentSection variables={inspection.env} />}
    </ScrollContent>
  );
}
