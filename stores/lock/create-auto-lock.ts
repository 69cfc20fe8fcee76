import { isLockEnabled } from "~/lib/lock/lock-settings";
import { type ClockTimes, hasTimeoutElapsed, readClocks } from "~/lib/lock/lock-timeout";
import type { BaseServices } from "~/stores/create-base-services";
import type { LockStore } from "./lock-store";

const MS_PER_MINUTE = 60_000;
/** Android moves the app to the background while it asks for the device's passcode. */
const SYSTEM_PROMPT_TIMEOUT_MS = 30_000;

/** Locks the app once it has been in the background for the lock timeout. */
export function createAutoLock(base: BaseServices, lockStore: LockStore) {
  let backgroundPeriod: { start: ClockTimes; timeoutMs: number } | null = null;
  let isSystemPromptOpen = false;

  function lockIfTimeoutElapsed(): void {
    if (!backgroundPeriod || !isLockEnabled(lockStore.getState().settings)) return;

    const { start, timeoutMs } = backgroundPeriod;
    if (hasTimeoutElapsed(start, readClocks(), timeoutMs)) {
      base.appStatusStore.setState({ isLocked: true });
    }
  }

  function handleBackground(): void {
    const timeoutMs = Math.max(
      lockStore.getState().settings.lockTimeoutMin * MS_PER_MINUTE,
      isSystemPromptOpen ? SYSTEM_PROMPT_TIMEOUT_MS : 0
    );
    backgroundPeriod ??= { start: readClocks(), timeoutMs };
    lockIfTimeoutElapsed();
  }

  function handleForeground(): void {
    lockIfTimeoutElapsed();
    backgroundPeriod = null;
  }

  base.addDisposer(
    base.adapters.appStateMonitor.subscribe((isForeground) =>
      isForeground ? handleForeground() : handleBackground()
    )
  );

  return {
    /** Runs the system's authentication prompt, so that the prompt itself does not lock the app. */
    async runSystemPrompt(authenticate: () => Promise<boolean>): Promise<boolean> {
      isSystemPromptOpen = true;
      try {
        const isAuthenticated = await authenticate();
        if (isAuthenticated) backgroundPeriod &&= { ...backgroundPeriod, start: readClocks() };
        return isAuthenticated;
      } finally {
        isSystemPromptOpen = false;
      }
    },
  };
}
