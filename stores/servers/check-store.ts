import { createStore } from "zustand/vanilla";
import type { AppError } from "~/lib/errors/app-error";
import type { UsageLevel } from "~/lib/metrics/usage-level";
import type { ServerCheck } from "~/lib/servers/server-state";
import { getStatusChanges, isBlockingStatus } from "~/lib/servers/stored-status";
import type { ServerStore } from "./server-store";

/** An unchanged result is recorded at most this often, so that a sample re-renders only its card. */
const CHECK_REFRESH_INTERVAL_MS = 45_000;

interface CheckState {
  checks: Partial<Record<string, ServerCheck>>;
  /** Records the result of a login or a poll, and stores the status that follows from it. */
  recordCheck(serverId: string, error: AppError | null, usageLevel?: UsageLevel): void;
  clearCheck(serverId: string): void;
}

function isRedundantCheck(previous: ServerCheck | undefined, current: ServerCheck): boolean {
  return (
    previous !== undefined &&
    previous.error?.code === current.error?.code &&
    previous.usageLevel === current.usageLevel &&
    Math.abs(current.checkedAt - previous.checkedAt) < CHECK_REFRESH_INTERVAL_MS
  );
}

export function createCheckStore(serverStore: ServerStore) {
  function storeStatus(serverId: string, check: ServerCheck, previousCheck?: ServerCheck): void {
    const { getServer, updateServer, updateServerDeferred } = serverStore.getState();
    const server = getServer(serverId);
    const changes = getStatusChanges(server, check, previousCheck);
    if (!changes) return;

    // Saving writes the whole list, so only a change that blocks or unblocks logins is saved at once.
    const affectsLogins = isBlockingStatus(server.status) || isBlockingStatus(changes.status);
    if (affectsLogins) updateServer(serverId, changes);
    else updateServerDeferred(serverId, changes);
  }

  return createStore<CheckState>((set, get) => ({
    checks: {},

    recordCheck(serverId, error, usageLevel) {
      const previousCheck = get().checks[serverId];
      const check = {
        checkedAt: Date.now(),
        error,
        usageLevel: usageLevel ?? previousCheck?.usageLevel ?? "normal",
      };
      storeStatus(serverId, check, previousCheck);
      if (!isRedundantCheck(previousCheck, check)) {
        set({ checks: { ...get().checks, [serverId]: check } });
      }
    },

    clearCheck(serverId) {
      set({ checks: { ...get().checks, [serverId]: undefined } });
    },
  }));
}
