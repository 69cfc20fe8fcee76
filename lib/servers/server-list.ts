import { matchesQuery } from "~/lib/text/match-query";
import { sortByName } from "~/lib/text/sort-key";
import { formatLogin, type Server } from "./server";
import { getServerState, type ServerCheck } from "./server-state";

export const SERVER_SORT_ORDERS = ["name", "urgency"] as const;

type ServerChecks = Partial<Record<string, ServerCheck>>;

const URGENCY = { normal: 0, warning: 1, critical: 2, unreachable: 3, hostKeyMismatch: 4 };

function calculateUrgency(server: Server, checks: ServerChecks, currentTime: number): number {
  const check = checks[server.id];
  switch (getServerState(server, check, currentTime)) {
    case "unchecked":
    case "metricsUnavailable":
      return URGENCY.normal;
    case "online":
      return URGENCY[check?.usageLevel ?? "normal"];
    case "hostKeyMismatch":
      return URGENCY.hostKeyMismatch;
    default:
      return URGENCY.unreachable;
  }
}

export function sortServersByName(servers: Server[]): Server[] {
  return sortByName(servers, (server) => server.name);
}

/** Uses each server's last result, however old, so that cards do not move when a result expires. */
export function sortServersByUrgency(servers: Server[], checks: ServerChecks): Server[] {
  const getUrgency = (server: Server) =>
    calculateUrgency(server, checks, checks[server.id]?.checkedAt ?? 0);
  return [...servers].sort((first, second) => getUrgency(second) - getUrgency(first));
}

export function filterServers(servers: Server[], query: string, tag: string | null): Server[] {
  return servers
    .filter((server) => tag === null || server.tags.includes(tag))
    .filter((server) => matchesQuery(query, [server.name, formatLogin(server), ...server.tags]));
}

export function listTags(servers: Server[]): string[] {
  return sortByName([...new Set(servers.flatMap((server) => server.tags))], (tag) => tag);
}

export function summarizeServers(servers: Server[], checks: ServerChecks, currentTime: number) {
  const states = servers.map((server) => getServerState(server, checks[server.id], currentTime));
  const needsAttention = (server: Server) =>
    calculateUrgency(server, checks, currentTime) > URGENCY.normal;

  return {
    totalCount: servers.length,
    onlineCount: states.filter((state) => state === "online" || state === "metricsUnavailable")
      .length,
    uncheckedCount: states.filter((state) => state === "unchecked").length,
    attentionCount: servers.filter(needsAttention).length,
  };
}
