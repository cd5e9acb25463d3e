import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";

// Keeps the splash screen up. Otherwise a blank frame shows while the fonts and the stored content load.
void preventAutoHideAsync();

export function hideSplash(): void {
  void hideAsync();
}

/** What shows behind the app during transitions and around the keyboard. */
export function paintWindow(color: string): void {
  void setBackgroundColorAsync(color);
}
