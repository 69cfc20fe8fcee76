import type { AppError } from "~/lib/errors/app-error";
import type { Server } from "./server";
import { getErrorState, type ServerCheck } from "./server-state";

export function isBlockingStatus(status: Server["status"]): boolean {
  return status === "authFailed" || status === "hostKeyMismatch";
}

/** Returns the status to store after a login or a poll that ended with `error`. */
function getStoredStatus(error: AppError | null): Server["status"] {
  // A jump host's rejected login or changed key must not block the servers behind it for good.
  if (error?.options.jumpHost) return "offline";

  const state = getErrorState(error);
  switch (state) {
    case "online":
    case "offline":
    case "authFailed":
    case "hostKeyMismatch":
      return state;
    case "metricsUnavailable":
      return "online";
    default:
      return "unknown";
  }
}

/** Returns null when `check` changes nothing on the server's record. */
export function getStatusChanges(
  server: Server,
  check: ServerCheck,
  previousCheck: ServerCheck | undefined
): Pick<Server, "status" | "lastSeenAt"> | null {
  const status = getStoredStatus(check.error);
  if (previousCheck && status === server.status) return null;
  // Only accepting the new key, or a login with the trusted one, ends a mismatch.
  if (server.status === "hostKeyMismatch" && (status === "offline" || status === "unknown")) {
    return null;
  }

  const onlineCheck = [check, previousCheck].find(
    (candidate) => candidate && getStoredStatus(candidate.error) === "online"
  );
  const lastSeenAt = onlineCheck
    ? new Date(onlineCheck.checkedAt).toISOString()
    : server.lastSeenAt;
  return { status, lastSeenAt };
}
