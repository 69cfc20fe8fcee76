import type { AppStateMonitor, NetworkMonitor, Unsubscribe } from "~/lib/adapters";

function subscribeToEvents(
  target: EventTarget,
  eventNames: string[],
  listener: () => void
): Unsubscribe {
  const controller = new AbortController();
  eventNames.forEach((name) =>
    target.addEventListener(name, listener, { signal: controller.signal })
  );
  return () => controller.abort();
}

export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // The demo servers are on loopback, so a computer that starts without a network reaches them.
    listener(true);
    return subscribeToEvents(window, ["online", "offline"], () => listener(navigator.onLine));
  },
};

export const browserAppStateMonitor: AppStateMonitor = {
  subscribe: (listener) =>
    subscribeToEvents(document, ["visibilitychange"], () => listener(!document.hidden)),
};
