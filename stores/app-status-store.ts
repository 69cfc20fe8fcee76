import { createStore } from "zustand/vanilla";
import type { AppError } from "~/lib/errors/app-error";

interface AppStatus {
  isForeground: boolean;
  isLocked: boolean;
  hasNetwork: boolean;
  /** One error for each stored document that failed to load. */
  storageErrors: AppError[];
}

export function createAppStatusStore() {
  return createStore<AppStatus>(() => ({
    isForeground: true,
    isLocked: false,
    hasNetwork: true,
    storageErrors: [],
  }));
}

export function allowsPolling({ isForeground, isLocked, hasNetwork }: AppStatus): boolean {
  return isForeground && hasNetwork && !isLocked;
}
