import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from "expo-network";
import type { NetworkMonitor } from "~/lib/adapters";

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // `isInternetReachable` is ignored: a LAN without internet access still reaches its servers.
    // Android also sets `isConnected` to false for a transport of unknown type, such as USB.
    const reportState = ({ isConnected, type }: NetworkState) =>
      listener(isConnected !== false || type === NetworkStateType.UNKNOWN);

    // Android sends no initial event while it has no network.
    getNetworkStateAsync().then(reportState, () => listener(true));
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
