import { createDockerDetailLoader } from "./create-docker-detail-loader";
import { createDockerHostStore, type DockerHostState } from "./docker-host-store";
import type { Unsubscribe } from "~/lib/adapters";
import type { ContainerAction } from "~/lib/docker/container";
import type { DockerClient } from "~/lib/docker/docker-client";
import { getUnavailableCode, requiresUserAction } from "~/lib/docker/docker-errors";
import { convertToAppError } from "~/lib/errors/app-error";

/** An older list is discarded when it becomes visible again, so that it is never shown as current. */
const MAX_HIDDEN_AGE_MS = 90_000;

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
  let watcherCount = 0;
  let isPolling = false;
  let startedReadCount = 0;
  let appliedReadNumber = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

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

  function scheduleNextRead(): void {
    const { error } = store.getState();
    const intervalMs = getPollIntervalMs(serverId);
    if (!isPolling || intervalMs === null || (error && requiresUserAction(error))) return;
    timer = setTimeout(() => refreshList(false), intervalMs);
  }

  /** Resolves when `docker ps` has answered. It never rejects. */
  async function refreshList(isInteractive: boolean): Promise<void> {
    clearTimeout(timer);
    startedReadCount += 1;
    const readNumber = startedReadCount;
    const changes = await readList(isInteractive);
    if (readNumber <= appliedReadNumber) return;

    appliedReadNumber = readNumber;
    store.setState(changes);
    if (isPolling && changes.containers) detailLoader.loadDetails(changes.containers);
    if (readNumber === startedReadCount) scheduleNextRead();
  }

  function stopPolling(): void {
    isPolling = false;
    clearTimeout(timer);
    detailLoader.stopLoading();
  }

  function updatePolling(): void {
    if (watcherCount === 0 || getPollIntervalMs(serverId) === null) return stopPolling();
    if (isPolling) return;

    isPolling = true;
    if (Date.now() - (store.getState().updatedAt ?? Infinity) > MAX_HIDDEN_AGE_MS) {
      store.setState({ containers: null, error: null, statsById: new Map() });
    }
    void refreshList(false);
  }

  function setPendingAction(containerIds: string[], action: ContainerAction | null): void {
    const pendingActionsById = new Map(store.getState().pendingActionsById);
    containerIds.forEach((id) =>
      action ? pendingActionsById.set(id, action) : pendingActionsById.delete(id)
    );
    store.setState({ pendingActionsById });
  }

  return {
    store,
    refreshList,
    updatePolling,

    watchList(): Unsubscribe {
      watcherCount += 1;
      updatePolling();
      return () => {
        watcherCount -= 1;
        // A navigation removes one watcher before it adds the next, which must not restart `stats`.
        void Promise.resolve().then(updatePolling);
      };
    },

    /** Stops polling, and discards the list and the results of outstanding reads. */
    resetHost(): void {
      stopPolling();
      appliedReadNumber = startedReadCount;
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
        if (getPollIntervalMs(serverId) !== null) await refreshList(false);
        setPendingAction(idleIds, null);
      }
    },
  };
}
