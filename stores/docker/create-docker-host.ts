import { createRefreshLoop, isExpired } from "~/lib/async/refresh-loop";
import type { ContainerAction } from "~/lib/docker/container";
import type { DockerClient } from "~/lib/docker/docker-client";
import { getUnavailableCode, requiresUserAction } from "~/lib/docker/docker-errors";
import { convertToAppError } from "~/lib/errors/app-error";
import { createDockerDetailLoader } from "./create-docker-detail-loader";
import { createDockerHostStore, type DockerHostState } from "./docker-host-store";

interface DockerHostDependencies {
  dockerClient: DockerClient;
  /** Returns null while the server must not be polled. */
  getPollIntervalMs(serverId: string): number | null;
}

export type DockerHost = ReturnType<typeof createDockerHost>;

/** Keeps one server's container list current while a screen watches it, and runs its actions. */
export function createDockerHost(
  { dockerClient, getPollIntervalMs }: DockerHostDependencies,
  serverId: string
) {
  const store = createDockerHostStore();
  const detailLoader = createDockerDetailLoader(dockerClient, store, serverId);

  async function readList(isInteractive: boolean): Promise<Partial<DockerHostState>> {
    try {
      const containers = await dockerClient.listContainers({ serverId, isInteractive });
      return { containers, updatedAt: Date.now(), error: null };
    } catch (cause) {
      const error = convertToAppError(cause);
      if (error.code === "cancelled") return {};
      return {
        error,
        statsById: new Map(),
        ...(getUnavailableCode(error) && { containers: null }),
      };
    }
  }

  const loop = createRefreshLoop({
    readResult: readList,
    getIntervalMs: () => getPollIntervalMs(serverId),
    applyResult(changes): void {
      store.setState(changes);
      if (loop.isPolling() && changes.containers) detailLoader.loadDetails(changes.containers);
    },
    isBlocked() {
      const { error } = store.getState();
      return error !== null && requiresUserAction(error);
    },
    onStart() {
      if (!isExpired(store.getState().updatedAt)) return;
      store.setState({ containers: null, error: null, statsById: new Map() });
    },
    onStop: detailLoader.stopLoading,
  });

  function setPendingAction(containerIds: string[], action: ContainerAction | null): void {
    const pendingActionsById = new Map(store.getState().pendingActionsById);
    containerIds.forEach((id) =>
      action ? pendingActionsById.set(id, action) : pendingActionsById.delete(id)
    );
    store.setState({ pendingActionsById });
  }

  return {
    store,
    serverId,
    /** Resolves when `docker ps` has answered. It never rejects. */
    refreshList: loop.refreshData,
    updatePolling: loop.updatePolling,
    watchList: loop.addWatcher,

    resetState(): void {
      loop.resetLoop();
      store.setState(store.getInitialState());
    },

    /** Skips a container that has a pending action. A row stays pending until the list has refreshed. */
    async runAction(action: ContainerAction, containerIds: string[]): Promise<void> {
      const idleIds = containerIds.filter((id) => !store.getState().pendingActionsById.has(id));
      if (idleIds.length === 0) return;

      setPendingAction(idleIds, action);
      try {
        await dockerClient.runAction({ serverId, isInteractive: true }, action, idleIds);
      } finally {
        await loop.refreshAfterChange();
        setPendingAction(idleIds, null);
      }
    },
  };
}
