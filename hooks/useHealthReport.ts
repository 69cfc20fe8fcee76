import type { HealthReport } from "~/lib/health/findings";
import { type PolledResource, usePolledResource } from "./usePolledResource";
import { useServices } from "./useServices";

const HEALTH_INTERVAL_MS = 60_000;

export function useHealthReport(serverId: string): PolledResource<HealthReport> {
  const { readHealthReport } = useServices();
  return usePolledResource({
    serverId,
    readValue: readHealthReport,
    intervalMs: HEALTH_INTERVAL_MS,
  });
}
