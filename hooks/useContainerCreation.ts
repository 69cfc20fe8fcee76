import { useRef, useState } from "react";
import { buildCreateCommand, type ContainerDraft } from "~/lib/docker/container-draft";
import { createLinePublisher } from "~/lib/logs/line-publisher";
import type { LogLine } from "~/lib/logs/log-buffer";
import { useServices } from "./useServices";

export interface CreationProgress {
  command: string;
  lines: LogLine[];
  isFinished: boolean;
}

/** Runs `docker run` or `docker create`. `progress` is null before a run and after a failure. */
export function useContainerCreation(serverId: string) {
  const { dockerClient, dockerHosts } = useServices();
  const [progress, setProgress] = useState<CreationProgress | null>(null);
  const controllerRef = useRef<AbortController>(null);

  async function createContainer(draft: ContainerDraft): Promise<void> {
    const command = buildCreateCommand(draft);
    const showLines = (lines: LogLine[], isFinished = false) =>
      setProgress({ command, lines, isFinished });
    const publisher = createLinePublisher(false, showLines);
    controllerRef.current = new AbortController();
    const options = { signal: controllerRef.current.signal, onOutput: publisher.appendText };

    showLines([]);
    try {
      await dockerClient.createContainer({ serverId, isInteractive: true }, draft, options);
    } catch (error) {
      publisher.finishLines();
      setProgress(null);
      throw error;
    }
    showLines(publisher.finishLines(), true);
    void dockerHosts.getHost(serverId).refreshList(false);
  }

  return { progress, createContainer, cancelCreation: () => controllerRef.current?.abort() };
}
