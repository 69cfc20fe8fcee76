import { useEffect, useState } from "react";
import type { DockerClient } from "~/lib/docker/docker-client";
import { type AppError, convertToAppError } from "~/lib/errors/app-error";
import type { ConnectionTarget } from "~/lib/ssh/connection-pool";
import { useServices } from "./useServices";

/** Runs `read`, which must be memoized, now and after each refresh of the list. It opens no prompt. */
export function useDockerRead<Value>(
  serverId: string,
  read: (dockerClient: DockerClient, target: ConnectionTarget) => Promise<Value>
) {
  const { dockerClient, dockerHosts } = useServices();
  const [result, setResult] = useState<{ value?: Value; error?: AppError }>({});

  useEffect(() => {
    let isMounted = true;
    let isReading = false;
    let isOutdated = false;

    async function readValue(): Promise<void> {
      isOutdated = isReading;
      if (isReading) return;

      isReading = true;
      const [outcome] = await Promise.allSettled([
        read(dockerClient, { serverId, isInteractive: false }),
      ]);
      isReading = false;
      if (!isMounted) return;

      if (outcome.status === "fulfilled") setResult({ value: outcome.value });
      else setResult(({ value }) => ({ value, error: convertToAppError(outcome.reason) }));
      if (isOutdated) await readValue();
    }

    void readValue();
    const unsubscribe = dockerHosts.getHost(serverId).store.subscribe((state, previousState) => {
      if (state.containers && state.containers !== previousState.containers) void readValue();
    });
    return () => {
      isMounted = false;
      unsubscribe();
    };
  }, [dockerClient, dockerHosts, read, serverId]);

  return result;
}
