import pLimit from "p-limit";
import type { PinCrypto } from "~/lib/adapters";
import { calculateLockoutSec, matchesPin } from "~/lib/lock/pin";
import type { LockStore } from "./lock-store";

const TICK_INTERVAL_MS = 1000;
/** A restart repeats at most about this much of a lockout. */
const SAVE_INTERVAL_SEC = 10;

/** Checks PINs, counts the wrong ones, and counts the lockout down. */
export function createPinVerifier(lockStore: LockStore, pinCrypto: PinCrypto) {
  const { saveSettings } = lockStore.getState();
  const runExclusively = pLimit(1);
  let countdownTimer: ReturnType<typeof setInterval> | undefined;

  function stopCountdown(): void {
    clearInterval(countdownTimer);
  }

  function updateCountdown(endTime: number): void {
    const lockoutRemainingSec = Math.max(0, Math.round((endTime - performance.now()) / 1000));
    lockStore.setState(({ settings }) => ({ settings: { ...settings, lockoutRemainingSec } }));

    if (lockoutRemainingSec === 0) stopCountdown();
    // A failed save leaves a longer stored lockout, which is safe.
    if (lockoutRemainingSec % SAVE_INTERVAL_SEC === 0) void Promise.allSettled([saveSettings({})]);
  }

  function startCountdown(): void {
    stopCountdown();
    const { lockoutRemainingSec } = lockStore.getState().settings;
    if (lockoutRemainingSec === 0) return;

    const endTime = performance.now() + lockoutRemainingSec * 1000;
    countdownTimer = setInterval(() => updateCountdown(endTime), TICK_INTERVAL_MS);
  }

  async function checkPin(pin: string): Promise<boolean> {
    const { settings } = lockStore.getState();
    if (!settings.pin || settings.lockoutRemainingSec > 0) return false;

    // The result is stored before it is shown, so closing the app never gives a free attempt.
    const isCorrect = await matchesPin(pinCrypto, pin, settings.pin);
    const failedPinCount = isCorrect ? 0 : settings.failedPinCount + 1;
    await saveSettings({
      failedPinCount,
      lockoutRemainingSec: calculateLockoutSec(failedPinCount),
    });
    startCountdown();
    return isCorrect;
  }

  return {
    startCountdown,
    stopCountdown,
    /** Resolves to false for a wrong PIN, and for any PIN during a lockout. */
    verifyPin: (pin: string) => runExclusively(() => checkPin(pin)),

    async clearFailures(): Promise<void> {
      if (lockStore.getState().settings.failedPinCount === 0) return;
      await saveSettings({ failedPinCount: 0, lockoutRemainingSec: 0 });
      stopCountdown();
    },
  };
}
