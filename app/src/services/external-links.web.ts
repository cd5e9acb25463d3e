export async function openExternalLink(url: string): Promise<void> {
  // expo-linking would replace the app's own tab.
  window.open(url, "_blank", "noopener");
}

/** A page cannot open the browser's site settings. */
export const openAppSettings = undefined;
