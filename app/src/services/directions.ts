import type { LatLng } from "@park/domain/geo/lat-lng";
import * as Linking from "expo-linking";
import { Platform } from "react-native";

/** Hands a walk to the system's maps app, which starts it from wherever the phone is. */
export async function openWalkingDirections({ lat, lng }: LatLng): Promise<void> {
  await Linking.openURL(
    Platform.OS === "ios"
      ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=w`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=walking`,
  );
}
