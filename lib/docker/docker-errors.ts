import { isSudoError } from "~/lib/commands/sudo-errors";
import { AppError, type ErrorCode } from "~/lib/errors/app-error";
import { isBlockingError } from "~/lib/servers/server-state";

const UNAVAILABLE_CODES = [
  "dockerMissing",
  "dockerPermissionDenied",
  "dockerDaemonStopped",
] as const;

/** A state in which no Docker command can succeed until the user changes the server. */
export type UnavailableCode = (typeof UNAVAILABLE_CODES)[number];

const ERROR_PATTERNS: [RegExp, ErrorCode][] = [
  [/\bdocker: (command )?not found/, "dockerMissing"],
  [/permission denied while trying to connect to the docker/i, "dockerPermissionDenied"],
  [/(cannot|failed to) connect to (the docker|podman)/i, "dockerDaemonStopped"],
  [/no such (container|object)/i, "containerNotFound"],
  [/container name .* is already in use/, "containerNameInUse"],
  [/port is already allocated|address already in use/, "containerPortInUse"],
  [/cannot remove .*(running|paused|restarting)/, "containerStillRunning"],
  [
    /no such image|pull access denied|manifest unknown|manifest for .* not found|image not known|failed to resolve reference .*: not found/i,
    "imageNotFound",
  ],
];

/** Explains the output of a Docker or Podman command that failed. */
export function parseDockerError(output: string): AppError {
  const [, code = "dockerFailed"] = ERROR_PATTERNS.find(([pattern]) => pattern.test(output)) ?? [];
  return new AppError(code, output.trim());
}

export function getUnavailableCode(error: AppError): UnavailableCode | undefined {
  return UNAVAILABLE_CODES.find((code) => code === error.code);
}

/** Returns true when repeating the command cannot succeed before the user acts. */
export function requiresUserAction(error: AppError): boolean {
  return getUnavailableCode(error) !== undefined || isSudoError(error) || isBlockingError(error);
}
