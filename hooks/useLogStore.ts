import { useFocusEffect } from "expo-router";
import { useCallback, useMemo, useRef } from "react";
import { useStore } from "zustand";
import type { LogSource } from "~/lib/logs/log-source";
import { createLogStore, type LogStore } from "~/stores/log-store";
import { useAppStatus } from "./useAppStatus";
import { useServices } from "./useServices";

/** Loads `source`, which must be memoized. Its command runs only while the screen is visible. */
export function useLogStore(source: LogSource) {
  const { commandRunner } = useServices();
  const { isForeground, isLocked } = useAppStatus();
  const store = useMemo(() => createLogStore(commandRunner, source), [commandRunner, source]);
  const loadedStoreRef = useRef<LogStore>(null);

  useFocusEffect(
    useCallback(() => {
      if (!isForeground || isLocked) return undefined;

      const { lines, options, loadLines, stopLoading } = store.getState();
      const isFirstLoad = loadedStoreRef.current !== store;
      loadedStoreRef.current = store;
      if (lines === null || options.isFollowing) void loadLines(isFirstLoad);
      return stopLoading;
    }, [store, isForeground, isLocked])
  );

  return useStore(store);
}
