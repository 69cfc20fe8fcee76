import { useStore } from "zustand";
import type { ServerMetrics } from "~/stores/servers/metrics-stores";
import { useServices } from "./useServices";

export function useServerMetrics(serverId: string): ServerMetrics {
  return useStore(useServices().metricsStores.getStore(serverId));
}
