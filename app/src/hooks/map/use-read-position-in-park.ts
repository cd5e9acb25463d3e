import type { LatLng } from "@park/domain/geo/lat-lng";
import { isOutsidePark } from "@park/domain/geo/whereabouts";
import { isLocationAllowed, locateQuietly } from "@/services/location/location";
import { useParkContent } from "../content/use-content";
import { useTrialFix } from "./use-trial-fix";

/** Reads where in the park the visitor is, without ever prompting. Null when that is unknown or they are elsewhere. */
export function useReadPositionInPark(): () => Promise<LatLng | null> {
  const { parkInfo } = useParkContent();
  const trialFix = useTrialFix();

  return async () => {
    if (trialFix) return trialFix;
    if (!(await isLocationAllowed())) return null;
    const result = await locateQuietly();
    return result.status === "found" && !isOutsidePark(result.fix, parkInfo) ? result.fix : null;
  };
}
