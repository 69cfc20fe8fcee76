import { matchesQuery } from "~/lib/text/match-query";

/** In the order of the list. "finished": the unit is active, and its process has exited. */
const UNIT_STATES = [
  "failed",
  "restarting",
  "starting",
  "stopping",
  "running",
  "finished",
  "stopped",
] as const;

const REMOTE_ACCESS_UNIT_PATTERN =
  /^(sshd?|dropbear|network(ing)?|NetworkManager|systemd-networkd|tailscaled|wg-quick|openvpn)[.@]/;

export type UnitState = (typeof UNIT_STATES)[number];
export type UnitAction = "start" | "reload" | "restart" | "stop";

export interface Unit {
  name: string;
  description: string;
  state: UnitState;
}

export function getUnitState(activeState: string, subState: string): UnitState {
  if (activeState === "failed") return "failed";
  if (activeState === "activating") {
    return subState.startsWith("auto-restart") ? "restarting" : "starting";
  }
  if (activeState === "deactivating") return "stopping";
  if (activeState === "inactive" || activeState === "maintenance") return "stopped";
  return subState === "exited" ? "finished" : "running";
}

/** Stopping such a unit can make the server unreachable. */
export function isRemoteAccessUnit(unitName: string): boolean {
  return REMOTE_ACCESS_UNIT_PATTERN.test(unitName);
}

export function formatUnitName(unitName: string): string {
  return unitName.replace(/\.service$/, "");
}

/** Returns the units that match `query` and `state`, failed units first. */
export function selectUnits(units: Unit[], state: UnitState | null, query: string): Unit[] {
  const getRank = (unit: Unit) => UNIT_STATES.indexOf(unit.state);
  return units
    .filter(
      (unit) =>
        (!state || unit.state === state) && matchesQuery(query, [unit.name, unit.description])
    )
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) ||
        (first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1)
    );
}
