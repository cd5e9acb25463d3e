import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from "expo-brightness";
import { Platform } from "react-native";

/** Turns the screen to full brightness. Resolves with how to put it back. */
export async function brightenScreen(): Promise<() => Promise<void>> {
  const before = await getBrightnessAsync();
  await setBrightnessAsync(1);
  // Android overrides only this app's window; iOS changes the phone's own setting.
  return Platform.OS === "android" ? restoreSystemBrightnessAsync : () => setBrightnessAsync(before);
}
