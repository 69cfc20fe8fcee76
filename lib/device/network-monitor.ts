import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import type { NetworkMonitor } from "~/lib/adapters";

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // `isInternetReachable` is ignored: a LAN without internet access still reaches its servers.
    const reportState = (state: NetworkState) => listener(state.isConnected !== false);

    // Android sends no initial event while it has no network.
    getNetworkStateAsync().then(reportState, () => listener(true));
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
