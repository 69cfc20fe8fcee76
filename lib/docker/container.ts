import { z } from "zod";

const CONTAINER_STATES = ["running", "exited", "paused", "created", "restarting", "dead"] as const;
const SHORT_ID_LENGTH = 12;

/** Docker's transient state, and Podman's own states. */
const STATE_ALIASES = new Map<string, ContainerState>([
  ["removing", "exited"],
  ["stopped", "exited"],
  ["stopping", "running"],
  ["configured", "created"],
  ["initialized", "created"],
  ["up", "running"],
]);

export const SIGKILL_EXIT_CODE = 137;

export type ContainerState = (typeof CONTAINER_STATES)[number];
export type ContainerAction = "start" | "stop" | "restart" | "resume" | "remove" | "forceRemove";

/** Docker's rounded duration, such as "3 weeks". */
export interface RoundedDuration {
  count: number;
  unit: "second" | "minute" | "hour" | "day" | "week" | "month" | "year";
}

/** One row of `docker ps`. */
export interface Container {
  id: string;
  name: string;
  image: string;
  state: ContainerState;
  /** Docker's English text, from which `health`, `exitCode` and `timeInState` are parsed. */
  status: string;
  health: "healthy" | "unhealthy" | "starting" | null;
  exitCode: number | null;
  timeInState: RoundedDuration | null;
  composeProject: string | null;
  /** Left by `docker compose run`. Starting its project must not repeat that command. */
  isOneOff: boolean;
}

/** Docker prints short ids and Podman full ones, so every id is shortened. */
export const containerIdSchema = z
  .string()
  .regex(/^[0-9a-f]+$/)
  .transform((id) => id.slice(0, SHORT_ID_LENGTH));

export function parseContainerState(stateName: string): ContainerState {
  const name = stateName.toLowerCase();
  return CONTAINER_STATES.find((state) => state === name) ?? STATE_ALIASES.get(name) ?? "dead";
}

/** Returns true in each state in which `docker rm` requires `-f`. */
export function isActiveState(state: ContainerState): boolean {
  return state === "running" || state === "paused" || state === "restarting";
}

export const LIFECYCLE_ACTIONS = ["start", "resume", "restart", "stop"] as const;
export type LifecycleAction = (typeof LIFECYCLE_ACTIONS)[number];

/** The first action of a state is its main one. */
export const ACTIONS_BY_STATE: Record<ContainerState, LifecycleAction[]> = {
  running: ["restart", "stop"],
  restarting: ["stop", "restart"],
  paused: ["resume", "stop"],
  exited: ["start"],
  created: ["start"],
  dead: [],
};

/** Exit code 0, SIGINT and SIGTERM all follow a normal request to stop. */
export function isFailureExitCode(exitCode: number | null): boolean {
  return exitCode !== null && ![0, 130, 143].includes(exitCode);
}
