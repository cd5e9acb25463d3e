import { AppState } from "react-native";

/** Reports the app coming to the front and leaving it. Returns how to stop. */
export function watchForeground(onChange: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => onChange(state === "active"));
  return () => subscription.remove();
}
