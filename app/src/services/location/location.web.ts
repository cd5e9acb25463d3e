// expo-location's web build accepts a cached fix of any age and has no compass, so this talks to the browser directly.
import type { Fix } from "@park/domain/geo/whereabouts";
import { settleInTime, toFix, type LocateResult } from "./location-result";

const PRECISE = { enableHighAccuracy: true, maximumAge: 5000 };

/** Safari goes on answering "prompt" after the visitor has agreed. */
let hasAnswered = false;

/** While a watch runs, a browser reports only movement, so a request from someone standing still would never end. */
let watchedFix: Fix | undefined;

export async function isLocationAllowed(): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return state === "granted" || (state === "prompt" && hasAnswered);
}

/** A browser asks for permission as part of the request. */
export function locate(): Promise<LocateResult> {
  if (watchedFix) return Promise.resolve({ status: "found", fix: watchedFix });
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
  const forget = () => (watchedFix = undefined);
  const report = (position: GeolocationPosition) => {
    watchedFix = toFix(position);
    onFix(watchedFix);
  };
  const watch = navigator.geolocation.watchPosition(report, forget, PRECISE);
  return () => {
    navigator.geolocation.clearWatch(watch);
    forget();
  };
}

export function watchHeading(onHeading: (degrees: number) => void): () => void {
  const listener = ({ alpha }: DeviceOrientationEvent) => alpha !== null && onHeading(360 - alpha);
  window.addEventListener("deviceorientationabsolute", listener);
  return () => window.removeEventListener("deviceorientationabsolute", listener);
}
