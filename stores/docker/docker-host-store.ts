import { createStore } from "zustand/vanilla";
import type { Container, ContainerAction } from "~/lib/docker/container";
import type { ContainerStats } from "~/lib/docker/parse-stats";
import type { AppError } from "~/lib/errors/app-error";

export interface DockerHostState {
  /** Null before the first answer, and while Docker is unavailable. Stale while `error` is set. */
  containers: Container[] | null;
  /** `Date.now()` of the last successful `docker ps`. */
  updatedAt: number | null;
  error: AppError | null;
  statsById: Map<string, ContainerStats>;
  /** The exited containers that the kernel killed for lack of memory. */
  oomKilledIds: string[];
  pendingActionsById: Map<string, ContainerAction>;
}

export type DockerHostStore = ReturnType<typeof createDockerHostStore>;

/** What the app knows about the containers of one server. It is never stored. */
export function createDockerHostStore() {
  return createStore<DockerHostState>(() => ({
    containers: null,
    updatedAt: null,
    error: null,
    statsById: new Map(),
    oomKilledIds: [],
    pendingActionsById: new Map(),
  }));
}
