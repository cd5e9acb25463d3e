import { findById, scheduleOn } from "../content/content-lookup";
import type { DayChoices } from "./day-request";
import type { Itinerary, Stop } from "./itinerary-schema";
import { listCovered, listWanted } from "./list-goals";
import { toCandidate } from "./timed-goals";

export type ScheduleChange =
  { stop: Stop; kind: "cancelled" | "relocated" } | { stop: Stop; kind: "moved"; begins: number; ends: number };

/** The stops still to come whose show is no longer when or where the itinerary has it. */
export function findScheduleChanges({ date, stops }: Itinerary, park: DayChoices["park"]): ScheduleChange[] {
  return stops
    .filter(({ kind, status }) => (kind === "show" || kind === "starred") && status === "pending")
    .flatMap((stop): ScheduleChange[] => {
      const item = findById(scheduleOn(park.schedule, date), stop.id);
      if (!item || item.cancelled) return [{ stop, kind: "cancelled" }];
      const { opens, minutes, placeId } = toCandidate(item, park);
      if (opens !== stop.opens || minutes !== stop.minutes) {
        return [{ stop, kind: "moved", begins: opens, ends: opens + minutes }];
      }
      return placeId === stop.placeId ? [] : [{ stop, kind: "relocated" }];
    });
}

/** Whether the visitor has added a star, meeting point or wish since planning, or removed one that is still to come. */
export function haveChoicesChanged(itinerary: Itinerary, choices: DayChoices): boolean {
  const { options, earlier, stops, leftOut } = itinerary;
  const wanted = listWanted({ ...choices, options });
  const considered = [...listCovered([...earlier, ...stops]), ...leftOut.map(({ want }) => want.id)];
  // A starred item that the park cancelled also drops out of the choices, but must not count as the visitor's change.
  const upset = findScheduleChanges(itinerary, choices.park).map(({ stop }) => stop);
  const toCome = listCovered(stops.filter((stop) => stop.status === "pending" && !upset.includes(stop)));
  return wanted.some((id) => !considered.includes(id)) || toCome.some((id) => !wanted.includes(id));
}
