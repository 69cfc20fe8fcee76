import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import type { BiometricKind } from "~/lib/adapters";
import {
  DEFAULT_LOCK_SETTINGS,
  LOCK_SECRET_KEY,
  type LockSettings,
  lockSettingsSchema,
} from "~/lib/lock/lock-settings";
import type { SecretStorage } from "~/lib/storage/secret-storage";

interface LockState {
  settings: LockSettings;
  /** Null when the device has no enrolled biometrics that the app may use. */
  biometricKind: BiometricKind | null;
  loadSettings(): Promise<void>;
  /** Applies `changes` only once they are stored. */
  saveSettings(changes: Partial<LockSettings>): Promise<void>;
}

export type LockStore = ReturnType<typeof createLockStore>;

/** The lock's settings, in the secure store. `appLock` enforces the rules for changing them. */
export function createLockStore(secretStorage: SecretStorage) {
  const runExclusively = pLimit(1);

  return createStore<LockState>((set, get) => ({
    settings: DEFAULT_LOCK_SETTINGS,
    biometricKind: null,

    async loadSettings() {
      const settings = await secretStorage.loadSecret(LOCK_SECRET_KEY, lockSettingsSchema);
      set({ settings: settings ?? DEFAULT_LOCK_SETTINGS });
    },

    saveSettings: (changes) =>
      runExclusively(async () => {
        await secretStorage.saveSecret(LOCK_SECRET_KEY, { ...get().settings, ...changes });
        set({ settings: { ...get().settings, ...changes } });
      }),
  }));
}
