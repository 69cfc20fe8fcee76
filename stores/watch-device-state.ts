import { allowsPolling } from "./app-status-store";
import type { CoreServices } from "./create-connection-services";

/** Mirrors the device's state in `appStatusStore`, and applies it to connections and polling. */
export function watchDeviceState(services: CoreServices): void {
  const { adapters, addDisposer, appStatusStore, connectionPool, metricsPoller } = services;

  function updatePolling(): void {
    metricsPoller.setEnabled(allowsPolling(appStatusStore.getState()));
  }

  function applyDeviceState(changes: { isForeground: boolean } | { hasNetwork: boolean }): void {
    appStatusStore.setState(changes);
    // The OS can end a socket in the background, or on a network change, without any event.
    if (appStatusStore.getState().isForeground) void connectionPool.probeAllServers();
    else services.serverStore.getState().flushChanges();
  }

  updatePolling();
  addDisposer(appStatusStore.subscribe(updatePolling));
  addDisposer(
    adapters.appStateMonitor.subscribe((isForeground) => applyDeviceState({ isForeground }))
  );
  addDisposer(adapters.networkMonitor.subscribe((hasNetwork) => applyDeviceState({ hasNetwork })));
}
