import type { Fix } from "@park/domain/geo/whereabouts";
import * as Location from "expo-location";
import { settleInTime, toFix, type LocateResult } from "./location-result";

/** Never prompts. */
export async function isLocationAllowed(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

/**
 * Prompts if need be, so call it only from a tap: Android's prompt sends the app to the background, and anything that
 * asked on returning to the foreground would ask for ever.
 */
export async function locate(): Promise<LocateResult> {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return { status: "denied" };
  return locateQuietly();
}

/** For when location is already allowed. It does not offer to switch the phone's location on. */
export function locateQuietly(): Promise<LocateResult> {
  const request = Location.getCurrentPositionAsync(QUIETLY);
  return settleInTime(request.then((position) => ({ status: "found", fix: toFix(position) })));
}

const QUIETLY = { accuracy: Location.Accuracy.Highest, mayShowUserSettingsDialog: false };

/** Returns the function that stops the watch. */
export function watchFix(onFix: (fix: Fix) => void): () => void {
  const options = { ...QUIETLY, timeInterval: 1000, distanceInterval: 2 };
  return stopper(Location.watchPositionAsync(options, (position) => onFix(toFix(position))));
}

/** Degrees clockwise from north. Returns the function that stops the watch. */
export function watchHeading(onHeading: (degrees: number) => void): () => void {
  // True north is -1 until the phone has a position.
  return stopper(
    Location.watchHeadingAsync(({ trueHeading, magHeading }) => onHeading(trueHeading < 0 ? magHeading : trueHeading)),
  );
}

/** A watch that cannot start, as with location switched off or no compass, simply reports nothing. */
function stopper(starting: Promise<Location.LocationSubscription>): () => void {
  const subscription = starting.catch(() => null);
  return () => void subscription.then((started) => started?.remove());
}
