import type { Fix } from "@park/domain/geo/whereabouts";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { MINUTE_MS } from "@/constants/timing";
import { watchForeground } from "@/services/lifecycle/lifecycle";
import { isLocationAllowed, locate, watchFix } from "@/services/location/location";
import type { LocateResult } from "@/services/location/location-result";
import { useTrialFix } from "./use-trial-fix";

/** The last fix is kept this long after the screen is left. An older one may be far from the visitor. */
const FIX_LIFETIME_MS = MINUTE_MS;

/** The visitor's position. It is watched only while the screen is in sight, and only `requestFix` ever prompts. */
export function usePositionWatch() {
  const trialFix = useTrialFix();
  const isFocused = useIsFocused();
  const [isInFront, setIsInFront] = useState(true);
  const [isAllowed, setIsAllowed] = useState(false);
  const [isLocating, setIsLocating] = useState(false);
  const [fix, setFix] = useState<Fix | null>(null);
  const hiddenAt = useRef(Infinity);
  const isInSight = isFocused && isInFront;

  useEffect(() => watchForeground(setIsInFront), []);

  useEffect(() => {
    if (!isInSight) return;
    // Permission may have been given or taken in Settings meanwhile.
    void isLocationAllowed().then((allowed) => {
      setIsAllowed(allowed);
      if (!allowed || Date.now() - hiddenAt.current > FIX_LIFETIME_MS) setFix(null);
    });
    return () => void (hiddenAt.current = Date.now());
  }, [isInSight]);

  useEffect(() => (isInSight && isAllowed ? watchFix(setFix) : undefined), [isInSight, isAllowed]);

  async function requestFix(): Promise<LocateResult> {
    if (trialFix) return { status: "found", fix: trialFix };
    setIsLocating(true);
    const result = await locate();
    if (result.status === "found") setFix(result.fix);
    setIsAllowed(await isLocationAllowed());
    setIsLocating(false);
    return result;
  }

  return { fix: isInSight ? (trialFix ?? fix) : null, isLocating, requestFix };
}

export type PositionWatch = ReturnType<typeof usePositionWatch>;
