import { type Container, isActiveState, SIGKILL_EXIT_CODE } from "~/lib/docker/container";
import type { DockerClient } from "~/lib/docker/docker-client";
import type { DockerHostStore } from "./docker-host-store";

const MAX_INSPECTED_COUNT = 50;

/** Loads what `docker ps` does not report. A failure only leaves those values out. */
export function createDockerDetailLoader(
  dockerClient: DockerClient,
  store: DockerHostStore,
  serverId: string
) {
  const target = { serverId, isInteractive: false };
  let statsController: AbortController | null = null;
  let inspectedIds = "";

  async function loadStats(containers: Container[]): Promise<void> {
    if (statsController || !containers.some(({ state }) => isActiveState(state))) return;

    statsController = new AbortController();
    const { signal } = statsController;
    const [result] = await Promise.allSettled([dockerClient.readStats(target, signal)]);
    statsController = null;
    if (signal.aborted) return;
    store.setState({ statsById: result.status === "fulfilled" ? result.value : new Map() });
  }

  async function loadOomKilledIds(containers: Container[]): Promise<void> {
    const killedIds = containers
      .filter(({ exitCode }) => exitCode === SIGKILL_EXIT_CODE)
      .slice(0, MAX_INSPECTED_COUNT)
      .map(({ id }) => id);
    if (killedIds.join() === inspectedIds) return;

    inspectedIds = killedIds.join();
    const request = killedIds.length > 0 ? dockerClient.inspectContainers(target, killedIds) : [];
    const [result] = await Promise.allSettled([request]);
    const inspections = result.status === "fulfilled" ? result.value : [];
    const oomKilledIds = inspections.filter(({ isOomKilled }) => isOomKilled).map(({ id }) => id);
    store.setState({ oomKilledIds });
  }

  return {
    /** At most one `docker stats` is outstanding. */
    loadDetails(containers: Container[]): void {
      void loadOomKilledIds(containers);
      void loadStats(containers);
    },

    stopLoading(): void {
      statsController?.abort();
      inspectedIds = "";
    },
  };
}
