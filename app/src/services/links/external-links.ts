import type { LatLng } from "@park/domain/geo/lat-lng";
import { openSettings, openURL } from "expo-linking";
import { Platform } from "react-native";

export async function openExternalLink(url: string): Promise<void> {
  await openURL(url);
}

/** Absent in a browser, where a page cannot open its site's settings. */
export const openAppSettings = Platform.OS === "web" ? undefined : openSettings;

/** The link that opens the system's maps app on a route from wherever the phone is. */
function directionsUrl({ lat, lng }: LatLng, mode: "walking" | "driving"): string {
  return Platform.OS === "ios"
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=${mode[0]}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=${mode}`;
}

export const walkingDirectionsUrl = (destination: LatLng) => directionsUrl(destination, "walking");
export const drivingDirectionsUrl = (destination: LatLng) => directionsUrl(destination, "driving");
