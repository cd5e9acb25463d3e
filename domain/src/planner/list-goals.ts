import type { DayRequest } from "./day-request";
import type { Goal } from "./goal";
import type { Stop } from "./itinerary-schema";
import { listLunchGoals, listPlaceGoals } from "./place-goals";
import { listTimedGoals } from "./timed-goals";

/** The ids of the wants that these stops satisfy. */
export function listCovered(stops: Stop[]): string[] {
  return stops.flatMap(({ covers }) => covers.map(({ id }) => id));
}

/** All that is asked of the day, less what the `past` stops have dealt with. */
export function listGoals(request: DayRequest, past: Stop[] = []): Goal[] {
  const settled = new Set(listCovered(past));
  return [listTimedGoals, listPlaceGoals, listLunchGoals].flatMap((list) => list(request, settled));
}

/** The ids of all that is asked of the day. */
export function listWanted(request: DayRequest): string[] {
  return listGoals(request).flatMap(({ wants }) => wants.map(({ id }) => id));
}
