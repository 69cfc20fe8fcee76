import { useFocusEffect } from "expo-router";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { DockerHostState } from "~/stores/docker/docker-host-store";
import { useServices } from "./useServices";

/** Selects from a server's Docker state. The result is compared shallowly. */
export function useDockerState<Selection>(
  serverId: string,
  selector: (state: DockerHostState) => Selection
): Selection {
  return useStore(useServices().dockerHosts.getHost(serverId).store, useShallow(selector));
}

/** Returns the container list, and refreshes it while the calling screen is focused. */
export function useContainerList(serverId: string) {
  const { appStatusStore, dockerHosts } = useServices();
  const hasNetwork = useStore(appStatusStore, (status) => status.hasNetwork);
  const { containers, error } = useDockerState(serverId, (state) => ({
    containers: state.containers,
    error: state.error,
  }));
  useFocusEffect(dockerHosts.getHost(serverId).watchList);

  return { containers, isStale: error !== null || !hasNetwork };
}

/** Returns what is known about one container beyond its `docker ps` row. */
export function useContainerActivity(serverId: string, containerId: string) {
  return useDockerState(serverId, (state) => ({
    stats: state.statsById.get(containerId),
    pendingAction: state.pendingActionsById.get(containerId),
    isOomKilled: state.oomKilledIds.includes(containerId),
  }));
}
