import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useStore } from "zustand";
import { AppError } from "~/lib/errors/app-error";
import type { DirectoryState } from "~/stores/files/directory-store";
import type { FileBrowser } from "~/stores/files/file-browser";
import { useAppStatus } from "./useAppStatus";

const NO_NETWORK_ERROR = new AppError("networkUnreachable", "");

/** Returns the browser's directory, and refreshes it each time the calling screen becomes visible. */
export function useDirectory(browser: FileBrowser): DirectoryState {
  const { isForeground, isLocked, hasNetwork } = useAppStatus();
  const isActive = useIsFocused() && isForeground && !isLocked && hasNetwork;
  const directory = useStore(browser.store);

  useEffect(() => {
    if (isActive) void browser.refreshDirectory(false);
  }, [browser, isActive]);

  return hasNetwork ? directory : { ...directory, error: NO_NETWORK_ERROR };
}
