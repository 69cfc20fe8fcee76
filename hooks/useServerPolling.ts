import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useServices } from "./useServices";

/** Polls the servers while the calling screen is focused. `serverIds` must be memoized. */
export function useServerPolling(serverIds: string[]): void {
  const { metricsPoller } = useServices();

  useFocusEffect(
    useCallback(() => {
      const subscriptions = serverIds.map(metricsPoller.watchServer);
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [metricsPoller, serverIds])
  );
}
