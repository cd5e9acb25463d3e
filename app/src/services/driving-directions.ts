import type { LatLng } from "@park/domain/geo/lat-lng";
import { Platform } from "react-native";

export function drivingDirectionsUrl({ lat, lng }: LatLng): string {
  return Platform.OS === "ios"
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=driving`;
}
