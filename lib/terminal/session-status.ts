import type { AppError } from "~/lib/errors/app-error";
import { isBlockingError } from "~/lib/servers/server-state";

export const RECONNECT_DELAYS_MS = [2_000, 4_000, 8_000];

export type SessionState = "connecting" | "open" | "reconnecting" | "closed" | "failed";

export interface TerminalSize {
  cols: number;
  rows: number;
}

export interface SessionStatus extends TerminalSize {
  state: SessionState;
  /** A shell has opened at least once. */
  hasOpened: boolean;
  /** An attempt to open a shell is in progress. */
  isOpening: boolean;
  /** The number of retries that have failed since the connection was lost. */
  retries: number;
  /** Set in the state "failed". */
  error: AppError | null;
  /** Set in the state "closed", when the server sent an exit status. */
  exitCode: number | null;
}

/** Returns the status after an attempt to open a shell has failed. Only a lost shell is retried. */
export function applyConnectFailure(status: SessionStatus, error: AppError): SessionStatus {
  if (status.state !== "reconnecting") return { ...status, state: "failed", error };

  const retries = status.retries + 1;
  const canRetry = retries < RECONNECT_DELAYS_MS.length && !isBlockingError(error);
  return canRetry ? { ...status, retries } : { ...status, state: "failed", retries, error };
}
