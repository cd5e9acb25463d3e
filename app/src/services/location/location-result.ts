import type { Fix } from "@park/domain/geo/whereabouts";

export type LocateResult = { status: "found"; fix: Fix } | { status: "denied" } | { status: "unavailable" };

/** Under trees or a roof, a request for a fix may never be answered at all. */
const FIX_TIMEOUT_MS = 10_000;

/** Turns a request that fails or takes too long into `unavailable`. */
export function settleInTime(request: Promise<LocateResult>): Promise<LocateResult> {
  return new Promise((resolve) => {
    const giveUp = () => resolve({ status: "unavailable" });
    const timer = setTimeout(giveUp, FIX_TIMEOUT_MS);
    void request.then(resolve, giveUp).finally(() => clearTimeout(timer));
  });
}

/** A fix that does not state its accuracy is taken to be a poor one. */
const UNSTATED_ACCURACY_METERS = 100;

export function toFix({ coords }: { coords: { latitude: number; longitude: number; accuracy: number | null } }): Fix {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy ?? UNSTATED_ACCURACY_METERS };
}
