import { matchesQuery } from "~/lib/text/match-query";
import type { ColorName } from "~/lib/theme";
import {
  ACTIONS_BY_STATE,
  type Container,
  isFailureExitCode,
  type LifecycleAction,
} from "./container";

export interface ContainerFilter {
  isRunningOnly: boolean;
  query: string;
}

export interface ContainerGroup {
  /** Null for the containers outside any Compose project. */
  composeProject: string | null;
  /** Every member, whatever the filter, newest first. */
  containers: Container[];
}

export type ContainerListItem =
  | { type: "header"; key: string; group: ContainerGroup }
  | { type: "container"; key: string; container: Container; isFirst: boolean; isLast: boolean };

export const NO_CONTAINER_FILTER: ContainerFilter = { isRunningOnly: false, query: "" };

/** Container and project names are ASCII, so they need no collator, which is slow on Hermes. */
function compareNames(first: string, second: string): number {
  return first.toLowerCase() < second.toLowerCase() ? -1 : 1;
}

export function countRunning(containers: Container[]): number {
  return containers.filter(({ state }) => state === "running").length;
}

function matchesFilter(container: Container, { isRunningOnly, query }: ContainerFilter): boolean {
  if (isRunningOnly && container.state !== "running") return false;
  const isIdPrefix = query.length >= 4 && container.id.startsWith(query);
  const fields = [container.name, container.image, container.composeProject ?? ""];
  return isIdPrefix || matchesQuery(query, fields);
}

/** Returns the Compose projects by name, and then the other containers. */
function groupContainers(containers: Container[]): ContainerGroup[] {
  const membersByProject = new Map<string | null, Container[]>();
  for (const container of containers) {
    const members = membersByProject.get(container.composeProject) ?? [];
    members.push(container);
    membersByProject.set(container.composeProject, members);
  }

  const projects = [...membersByProject.keys()].filter((project) => project !== null);
  return [...projects.sort(compareNames), null].map((composeProject) => ({
    composeProject,
    containers: membersByProject.get(composeProject) ?? [],
  }));
}

/** Flattens the groups for a virtualized list. A host without Compose projects has no header. */
export function buildListItems(
  containers: Container[],
  filter: ContainerFilter
): ContainerListItem[] {
  const groups = groupContainers(containers);
  return groups.flatMap((group): ContainerListItem[] => {
    const rows = group.containers
      .filter((container) => matchesFilter(container, filter))
      .sort((first, second) => compareNames(first.name, second.name))
      .map((container, index, { length }) => ({
        type: "container" as const,
        key: container.id,
        container,
        isFirst: index === 0,
        isLast: index === length - 1,
      }));
    if (rows.length === 0 || groups.length === 1) return rows;
    return [{ type: "header", key: `project:${group.composeProject ?? ""}`, group }, ...rows];
  });
}

/** Returns the members that accept `action`, oldest first: Compose creates dependencies first. */
export function selectGroupTargets(group: ContainerGroup, action: LifecycleAction): Container[] {
  return group.containers
    .filter(({ state }) => ACTIONS_BY_STATE[state].includes(action))
    .filter(({ isOneOff }) => !isOneOff || action === "stop")
    .reverse();
}

export function getContainerColor({ state, health, exitCode }: Container): ColorName {
  switch (state) {
    case "running":
      return health === "unhealthy" ? "warning" : "success";
    case "paused":
      return "warning";
    case "restarting":
    case "dead":
      return "destructive";
    default:
      return isFailureExitCode(exitCode) ? "destructive" : "muted-foreground";
  }
}
