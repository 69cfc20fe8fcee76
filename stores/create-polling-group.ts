import type { Unsubscribe } from "~/lib/adapters";
import { allowsPolling } from "./app-status-store";
import { subscribeToAccountChange } from "./create-command-services";
import type { CoreServices } from "./create-connection-services";

interface Poller {
  serverId: string;
  updatePolling(): void;
  /** Stops polling, and discards the data. */
  resetState(): void;
}

export type PollingGroup = ReturnType<typeof createPollingGroup>;

/** Pauses its pollers while the app is inactive, and resets them when their account changes. */
export function createPollingGroup({ addDisposer, appStatusStore, serverStore }: CoreServices) {
  const pollers = new Set<Poller>();
  let isDisposed = false;

  function restartPoller(poller: Poller): void {
    poller.resetState();
    // The pool closes the previous login's connection after the account listener returns.
    void Promise.resolve().then(poller.updatePolling);
  }

  addDisposer(appStatusStore.subscribe(() => pollers.forEach((poller) => poller.updatePolling())));
  addDisposer(
    subscribeToAccountChange(serverStore, (serverId) =>
      [...pollers].filter((poller) => poller.serverId === serverId).forEach(restartPoller)
    )
  );
  addDisposer(() => {
    isDisposed = true;
    pollers.forEach((poller) => poller.resetState());
  });

  return {
    addPoller(poller: Poller): Unsubscribe {
      pollers.add(poller);
      return () => void pollers.delete(poller);
    },

    /** Returns null while the server must not be polled. */
    getPollIntervalMs(serverId: string): number | null {
      const server = serverStore.getState().serversById.get(serverId);
      const isEnabled = allowsPolling(appStatusStore.getState()) && !isDisposed;
      return server && isEnabled ? server.pollSec * 1000 : null;
    },
  };
}
