import type { Fix } from "@park/domain/geo/whereabouts";
import { findMainEntrance } from "@park/domain/paths/places";
import { useAtomValue } from "jotai";
import { trialVisitAtom } from "@/atoms/clock-atoms";
import { useContent } from "../content/use-content";

/** Where the visitor stands during the stand-in's "Try a visit", and otherwise nothing. */
export function useTrialFix(): Fix | undefined {
  const places = useContent()?.mapPoints;
  const isTrying = useAtomValue(trialVisitAtom) !== undefined;
  const entrance = isTrying && places ? findMainEntrance(places) : undefined;
  return entrance && { lat: entrance.lat, lng: entrance.lng, accuracyM: 8 };
}
