import type { Itinerary } from "@park/domain/planner/itinerary-schema";
import { visitableDays, type OpenDay } from "@park/domain/time/opening-hours";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useAtomValue } from "jotai";
import { itineraries } from "@/atoms/planner-atoms";
import { useParkContent } from "../content/use-content";
import { useParkNow } from "../shell/use-park-now";

export function useItinerary(date: ParkDate): Itinerary | undefined {
  return useAtomValue(itineraries.allAtom).find((itinerary) => itinerary.date === date);
}

/** The open days still to come. There are none in a park whose map has no places. */
export function usePlannableDays(): OpenDay[] {
  const { parkInfo, mapPoints } = useParkContent();
  const now = useParkNow();
  return mapPoints.length > 0 ? visitableDays(parkInfo.openDays, now) : [];
}
