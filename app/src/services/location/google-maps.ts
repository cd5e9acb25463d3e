import Constants from "expo-constants";
import { Platform } from "react-native";

/** Android crashes when a Google map mounts without a key, so the app's config says which platforms have one. */
export function hasGoogleMapsKey(): boolean {
  return Constants.expoConfig?.extra?.googleMaps?.[Platform.OS] === true;
}
