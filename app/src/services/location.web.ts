// expo-location's web build accepts a cached fix of any age and has no compass, so this talks to the browser directly.
import type { Fix } from "@park/domain/geo/whereabouts";
import { settleInTime, toFix, type LocateResult } from "./location-result";

const PRECISE = { enableHighAccuracy: true, maximumAge: 5000 };

/** Safari goes on answering "prompt" after the visitor has agreed. */
let hasAnswered = false;

export async function isLocationAllowed(): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return state === "granted" || (state === "prompt" && hasAnswered);
}

/** A browser asks for permission as part of the request. */
export function locate(): Promise<LocateResult> {
  return settleInTime(
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        (position) => {
          hasAnswered = true;
          resolve({ status: "found", fix: toFix(position) });
        },
        (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? "denied" : "unavailable" }),
        PRECISE,
      );
    }),
  );
}

export const locateQuietly = locate;

export function watchFix(onFix: (fix: Fix) => void): () => void {
  const watch = navigator.geolocation.watchPosition((position) => onFix(toFix(position)), null, PRECISE);
  return () => navigator.geolocation.clearWatch(watch);
}

export function watchHeading(onHeading: (degrees: number) => void): () => void {
  const listener = ({ alpha }: DeviceOrientationEvent) => alpha !== null && onHeading(360 - alpha);
  window.addEventListener("deviceorientationabsolute", listener);
  return () => window.removeEventListener("deviceorientationabsolute", listener);
}
