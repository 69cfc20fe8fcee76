import { useStore } from "zustand";
import { useServices } from "./useServices";
import type { ServerMetrics } from "~/stores/metrics-stores";

export function useServerMetrics(serverId: string): ServerMetrics {
  return useStore(useServices().metricsStores.getStore(serverId));
}
