import { openSettings, openURL } from "expo-linking";

export async function openExternalLink(url: string): Promise<void> {
  await openURL(url);
}

/** Absent where an app cannot open its own settings. */
export const openAppSettings: (() => Promise<void>) | undefined = openSettings;
