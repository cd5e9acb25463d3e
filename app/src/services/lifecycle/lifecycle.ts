import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";

/** Reports whether there is a network, now and whenever that changes. Returns how to stop. */
export function watchConnectivity(onChange: (online: boolean) => void): () => void {
  // Not `isInternetReachable`: Android clears it on a network that reaches only the park's own server.
  const report = ({ isConnected }: NetworkState) => onChange(isConnected !== false);
  void getNetworkStateAsync().then(report);
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
}

/** Reports the app coming to the front and leaving it. Returns how to stop. */
export function watchForeground(onChange: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => onChange(state === "active"));
  return () => subscription.remove();
}
