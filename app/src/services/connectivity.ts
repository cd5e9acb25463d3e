import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

/** Reports whether there is a network, now and whenever that changes. Returns how to stop. */
export function watchConnectivity(onChange: (online: boolean) => void): () => void {
  // Not `isInternetReachable`: Android clears it on a network that reaches only the park's own server.
  const report = ({ isConnected }: NetworkState) => onChange(isConnected !== false);
  void getNetworkStateAsync().then(report);
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
}
