import { createStore } from "zustand/vanilla";

export type ServerSegment = "overview" | "docker" | "files" | "terminal";

interface ServerSelection {
  serverId: string | null;
  segment: ServerSegment;
}

/** The server and segment that Server detail shows. It outlives a change of layout. */
export function createServerSelectionStore() {
  return createStore<ServerSelection>(() => ({ serverId: null, segment: "overview" }));
}
