import { useFocusEffect, useRouter } from "expo-router";
import { useCallback } from "react";
import { useServices } from "./useServices";

/** Leaves the focused screen when an action on the container ends and the container no longer exists. */
export function useBackAfterRemoval(serverId: string, containerId: string): void {
  const router = useRouter();
  const { store } = useServices().dockerHosts.getHost(serverId);

  useFocusEffect(
    useCallback(
      () =>
        store.subscribe(({ containers, pendingActionsById }, previousState) => {
          const hasActionEnded =
            previousState.pendingActionsById.has(containerId) &&
            !pendingActionsById.has(containerId);
          if (hasActionEnded && containers?.every(({ id }) => id !== containerId)) router.back();
        }),
      [containerId, router, store]
    )
  );
}
