import { createStore } from "zustand/vanilla";
import { type AppError, convertToAppError } from "~/lib/errors/app-error";
import type { LockServices } from "~/stores/lock/create-lock-services";
import type { BaseServices } from "./create-base-services";
import { eraseDeviceData } from "./erase-device-data";

interface StartupState {
  status: "idle" | "starting" | "ready" | "failed";
  /** The failure of the last attempt. */
  error: AppError | null;
  /** Does nothing while it runs or once it has succeeded. It never rejects. */
  startApp(): Promise<void>;
}

/** The asynchronous work that must finish before the first screen. The root layout starts it. */
export function createStartupStore(services: BaseServices & LockServices) {
  const { adapters, appLock } = services;

  async function prepareApp(): Promise<void> {
    appLock.lockApp();
    // iOS keeps keychain items when an app is deleted. This also completes an interrupted erase.
    if (adapters.keyValueStore.isEmpty()) await eraseDeviceData(services);
    // A leftover file that cannot be deleted must not keep the app from starting.
    await Promise.allSettled([adapters.localFiles.deleteTemporaryFiles()]);
    await appLock.loadLock();
  }

  return createStore<StartupState>((set, get) => ({
    status: "idle",
    error: null,

    async startApp() {
      if (get().status === "starting" || get().status === "ready") return;

      set({ status: "starting" });
      try {
        await prepareApp();
        set({ status: "ready", error: null });
      } catch (error) {
        set({ status: "failed", error: convertToAppError(error) });
      }
    },
  }));
}
