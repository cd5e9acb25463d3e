import { openSettings, openURL } from "expo-linking";
import { Platform } from "react-native";

export async function openExternalLink(url: string): Promise<void> {
  await openURL(url);
}

/** Absent in a browser, where a page cannot open its site's settings. */
export const openAppSettings = Platform.OS === "web" ? undefined : openSettings;
