import type { Unsubscribe } from "~/lib/adapters";

const MAX_HIDDEN_AGE_MS = 90_000;

interface RefreshLoopOptions<Result> {
  /** Must not reject. */
  readResult(isInteractive: boolean): Promise<Result>;
  /** Not called for a read that a later read has overtaken. */
  applyResult(result: Result): void;
  /** Returns null while the server must not be polled. */
  getIntervalMs(): number | null;
  /** While this is true, only `refreshData` starts a read. */
  isBlocked?(): boolean;
  onStart(): void;
  onStop?(): void;
}

/** Expired data is discarded when it becomes visible again, so that it is never shown as current. */
export function isExpired(updatedAt: number | null): boolean {
  return updatedAt !== null && Date.now() - updatedAt > MAX_HIDDEN_AGE_MS;
}

/** Repeats a read while at least one screen watches its result. */
export function createRefreshLoop<Result>(options: RefreshLoopOptions<Result>) {
  let watcherCount = 0;
  let isPolling = false;
  let startedReadCount = 0;
  let appliedReadNumber = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleNextRead(): void {
    const intervalMs = options.getIntervalMs();
    if (!isPolling || intervalMs === null || options.isBlocked?.()) return;
    timer = setTimeout(() => refreshData(false), intervalMs);
  }

  async function refreshData(isInteractive: boolean): Promise<void> {
    clearTimeout(timer);
    startedReadCount += 1;
    const readNumber = startedReadCount;
    const result = await options.readResult(isInteractive);
    if (readNumber <= appliedReadNumber) return;

    appliedReadNumber = readNumber;
    options.applyResult(result);
    if (readNumber === startedReadCount) scheduleNextRead();
  }

  function stopPolling(): void {
    isPolling = false;
    clearTimeout(timer);
    options.onStop?.();
  }

  function updatePolling(): void {
    if (watcherCount === 0 || options.getIntervalMs() === null) return stopPolling();
    if (isPolling) return;

    isPolling = true;
    options.onStart();
    void refreshData(false);
  }

  return {
    refreshData,
    updatePolling,
    isPolling: () => isPolling,

    /** Reads again after an action on the server, unless polling is disabled. */
    async refreshAfterChange(): Promise<void> {
      if (options.getIntervalMs() !== null) await refreshData(false);
    },

    addWatcher(): Unsubscribe {
      watcherCount += 1;
      updatePolling();
      return () => {
        watcherCount -= 1;
        // A navigation removes one watcher before it adds the next, which must not restart the loop.
        void Promise.resolve().then(updatePolling);
      };
    },

    /** Stops polling, and discards the results of outstanding reads. */
    resetLoop(): void {
      stopPolling();
      appliedReadNumber = startedReadCount;
    },
  };
}
