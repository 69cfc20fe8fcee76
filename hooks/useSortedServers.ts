import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { Server } from "~/lib/servers/server";
import { sortServersByUrgency } from "~/lib/servers/server-list";
import { useServers } from "./useServers";
import { useServices } from "./useServices";
import { useSettings } from "./useSettings";

/** Returns the servers in the Dashboard's sort order. It re-renders only when that order changes. */
export function useSortedServers(): Server[] {
  const servers = useServers();
  const { serverSortOrder } = useSettings().settings;

  return useStore(
    useServices().checkStore,
    useShallow(({ checks }) =>
      serverSortOrder === "urgency" ? sortServersByUrgency(servers, checks) : servers
    )
  );
}
