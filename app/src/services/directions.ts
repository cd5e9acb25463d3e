import type { LatLng } from "@park/domain/geo/lat-lng";
import { Platform } from "react-native";

/** The link that opens the system's maps app on a walk from wherever the phone is. */
export function walkingDirectionsUrl({ lat, lng }: LatLng): string {
  return Platform.OS === "ios"
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=w`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=walking`;
}
