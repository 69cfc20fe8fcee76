import { Buffer } from "buffer";
import type { ProcessOrder } from "~/lib/processes/process-list";

/** expo-router decodes a parameter more than once, which would change a path such as `/a%20b`. */
export function getDiskUsageRoute(
  serverId: string,
  directoryPath: string,
  usesSudo = false
): string {
  const hexPath = Buffer.from(directoryPath).toString("hex");
  return `/servers/${serverId}/disk-usage?hexPath=${hexPath}&usesSudo=${usesSudo}`;
}

export function decodeHexPath(hexPath: string): string {
  return Buffer.from(hexPath, "hex").toString();
}

export function getProcessesRoute(serverId: string, order: ProcessOrder = "cpu"): string {
  return `/servers/${serverId}/processes?order=${order}`;
}

/** Without `unitName`, this is the route of the list. */
export function getUnitRoute(serverId: string, unitName?: string): string {
  const listRoute = `/servers/${serverId}/units`;
  return unitName ? `${listRoute}/${encodeURIComponent(unitName)}` : listRoute;
}
