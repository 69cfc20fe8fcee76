import { useFocusEffect } from "expo-router";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { createPolledResource, type ResourceOptions } from "~/stores/create-polled-resource";
import { useAppStatus } from "./useAppStatus";
import { useServices } from "./useServices";

export type PolledResource<Value> = ReturnType<typeof usePolledResource<Value>>;

/** Repeats `readValue`, which must be memoized, while the calling screen is focused. */
export function usePolledResource<Value>({
  serverId,
  readValue,
  intervalMs,
}: ResourceOptions<Value>) {
  const { pollingGroup } = useServices();
  const { hasNetwork } = useAppStatus();
  const resource = useMemo(
    () => createPolledResource(pollingGroup, { serverId, readValue, intervalMs }),
    [pollingGroup, serverId, readValue, intervalMs]
  );
  useEffect(() => pollingGroup.addPoller(resource), [pollingGroup, resource]);
  useFocusEffect(resource.addWatcher);
  const state = useStore(resource.store);

  return {
    ...state,
    isStale: state.error !== null || !hasNetwork,
    refreshData: resource.refreshData,
    refreshAfterChange: resource.refreshAfterChange,
  };
}
