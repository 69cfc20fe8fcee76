import { useStore } from "zustand";
import type { Server } from "~/lib/servers/server";
import { useServices } from "./useServices";

/** Returns all saved servers, sorted by name. */
export function useServers(): Server[] {
  return useStore(useServices().serverStore, (state) => state.servers);
}

/** Returns undefined once the server is deleted. */
export function useServer(serverId: string | null | undefined): Server | undefined {
  return useStore(useServices().serverStore, (state) => state.serversById.get(serverId ?? ""));
}
