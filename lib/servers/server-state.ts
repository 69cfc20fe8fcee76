import { type AppError, type ErrorCode, hasErrorCode } from "~/lib/errors/app-error";
import type { UsageLevel } from "~/lib/metrics/usage-level";
import type { Server } from "./server";

/** A result older than this no longer counts as online or offline. It exceeds any poll interval. */
const MAX_CHECK_AGE_MS = 120_000;

/** The latest result of a login or a poll. It is not stored. */
export interface ServerCheck {
  checkedAt: number;
  error: AppError | null;
  /** The highest level among CPU, memory and the main disk. */
  usageLevel: UsageLevel;
}

/** States that last until the user acts. Polling stops in each of them. */
type BlockedState =
  "authFailed" | "hostKeyMismatch" | "hostKeyUntrusted" | "credentialsMissing" | "signInRequired";

export type ServerState = "unchecked" | "online" | "offline" | "metricsUnavailable" | BlockedState;

const BLOCKED_STATES: Partial<Record<ErrorCode, BlockedState>> = {
  authFailed: "authFailed",
  authMethodDenied: "authFailed",
  passwordExpired: "authFailed",
  hostKeyMismatch: "hostKeyMismatch",
  hostKeyUntrusted: "hostKeyUntrusted",
  credentialsMissing: "credentialsMissing",
  privateKeyMissing: "credentialsMissing",
  signInRequired: "signInRequired",
  codeRejected: "signInRequired",
};

/** Failures of a poll on a server that did answer. */
const METRICS_ERROR_CODES: ErrorCode[] = [
  "metricsUnavailable",
  "noShell",
  "channelRefused",
  "requestDenied",
  "outputTooLarge",
];

export function isBlockingError(error: AppError): boolean {
  return error.code in BLOCKED_STATES;
}

/** Returns true when a login that may open prompts can get past `error`. */
export function isResolvedByPrompt(error: unknown): boolean {
  return hasErrorCode(
    error,
    "hostKeyMismatch",
    "hostKeyUntrusted",
    "credentialsMissing",
    "signInRequired"
  );
}

export function getErrorState(error: AppError | null): ServerState {
  if (!error) return "online";
  if (METRICS_ERROR_CODES.includes(error.code)) return "metricsUnavailable";
  return BLOCKED_STATES[error.code] ?? "offline";
}

export function getServerState(
  server: Server,
  check: ServerCheck | undefined,
  currentTime: number
): ServerState {
  if (server.status === "authFailed" || server.status === "hostKeyMismatch") return server.status;
  if (!check) return "unchecked";

  const isBlocked = check.error !== null && isBlockingError(check.error);
  const isExpired = currentTime - check.checkedAt > MAX_CHECK_AGE_MS;
  return isExpired && !isBlocked ? "unchecked" : getErrorState(check.error);
}
