import { isLockEnabled, type LockSettings } from "~/lib/lock/lock-settings";
import { hashPin } from "~/lib/lock/pin";
import type { BaseServices } from "~/stores/create-base-services";
import { createAutoLock } from "./create-auto-lock";
import { createPinVerifier } from "./create-pin-verifier";
import { createLockStore } from "./lock-store";

export type LockServices = ReturnType<typeof createLockServices>;

/** The app lock. It alone sets `isLocked` in `appStatusStore`. */
export function createLockServices(base: BaseServices) {
  const { addDisposer, appStatusStore, i18n } = base;
  const { appStateMonitor, biometrics, pinCrypto } = base.adapters;
  const lockStore = createLockStore(base.secretStorage);
  const { loadSettings, saveSettings } = lockStore.getState();
  const pinVerifier = createPinVerifier(lockStore, pinCrypto);
  const autoLock = createAutoLock(base, lockStore);

  const getSettings = () => lockStore.getState().settings;

  async function refreshBiometricKind(): Promise<void> {
    // The PIN and the device's passcode still unlock the app when the sensor cannot be queried.
    lockStore.setState({ biometricKind: await biometrics.getEnrolledKind().catch(() => null) });
  }

  /**
   * Without a PIN, the lock depends on the device's passcode. Removing that passcode requires it,
   * and leaves nothing that could unlock the app, so the lock is then turned off.
   */
  async function disableUnusableLock(): Promise<void> {
    const { pin, biometrics: usesBiometrics } = getSettings();
    if (pin || !usesBiometrics || (await biometrics.hasDevicePasscode())) return;
    await saveSettings({ biometrics: false });
  }

  function authenticateOwner(): Promise<boolean> {
    return autoLock.runSystemPrompt(() =>
      biometrics.authenticate({
        promptMessage: i18n.t("lock.biometricPrompt"),
        cancelLabel: i18n.t("common.cancel"),
        allowsDevicePasscode: getSettings().pin === null,
      })
    );
  }

  addDisposer(pinVerifier.stopCountdown);
  addDisposer(appStateMonitor.subscribe((isForeground) => isForeground && refreshBiometricKind()));

  const appLock = {
    verifyPin: pinVerifier.verifyPin,

    /** Applies the stored settings. When they cannot be read, it rejects and the app stays locked. */
    async loadLock(): Promise<void> {
      await Promise.all([loadSettings(), refreshBiometricKind()]);
      await disableUnusableLock();
      pinVerifier.startCountdown();
      appStatusStore.setState({ isLocked: isLockEnabled(getSettings()) });
    },

    lockApp: () => appStatusStore.setState({ isLocked: true }),

    async unlockWithPin(pin: string): Promise<boolean> {
      const isCorrect = await pinVerifier.verifyPin(pin);
      if (isCorrect) appStatusStore.setState({ isLocked: false });
      return isCorrect;
    },

    async unlockWithBiometrics(): Promise<void> {
      if (!getSettings().biometrics) return;

      await disableUnusableLock();
      if (isLockEnabled(getSettings()) && !(await authenticateOwner())) return;
      await pinVerifier.clearFailures();
      appStatusStore.setState({ isLocked: false });
    },

    /** Null removes the PIN. The caller first checks the current one with `verifyPin`. */
    async setPin(pin: string | null): Promise<void> {
      await saveSettings({ pin: pin === null ? null : await hashPin(pinCrypto, pin) });
    },

    /** Asks for biometrics before it turns them on, and before it turns off the only lock. */
    async setBiometrics(isEnabled: boolean): Promise<void> {
      const needsAuthentication = isEnabled || getSettings().pin === null;
      if (needsAuthentication && !(await authenticateOwner())) return;
      await saveSettings({ biometrics: isEnabled });
    },

    setLockTimeout: (lockTimeoutMin: LockSettings["lockTimeoutMin"]) =>
      saveSettings({ lockTimeoutMin }),
  };

  return { appLock, lockStore };
}
