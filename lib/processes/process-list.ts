import { matchesQuery } from "~/lib/text/match-query";
import type { RemoteProcess } from "./parse-processes";

export const PROCESS_ORDERS = ["cpu", "memory"] as const;
export type ProcessOrder = (typeof PROCESS_ORDERS)[number];

const STATE_NAMES = [
  ["R", "running"],
  ["D", "blocked"],
  ["Z", "zombie"],
  ["T", "stopped"],
] as const;

export function getProcessStateName({ state }: RemoteProcess) {
  return STATE_NAMES.find(([letter]) => letter === state.toUpperCase())?.[1] ?? "sleeping";
}

/** Returns the processes that match `query`, highest usage first. */
export function selectProcesses(
  processes: RemoteProcess[],
  order: ProcessOrder,
  query: string
): RemoteProcess[] {
  return processes
    .filter(
      ({ name, user, pid, commandLine }) =>
        !query || matchesQuery(query, [name, user, String(pid), commandLine])
    )
    .sort((first, second) => {
      const cpuDifference = order === "cpu" ? second.cpuPct - first.cpuPct : 0;
      return cpuDifference || second.memoryBytes - first.memoryBytes || first.pid - second.pid;
    });
}
