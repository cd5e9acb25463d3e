import type { ParkDate } from "../time/time-schema";
import type { ParkEvent } from "./content-schema";

export function runsOn({ startDate, endDate }: ParkEvent, date: ParkDate): boolean {
  return startDate <= date && date <= endDate;
}

/** The events that have not ended before this day, by their first day. */
export function eventsFrom(events: readonly ParkEvent[], date: ParkDate): ParkEvent[] {
  return events
    .filter((event) => event.endDate >= date)
    .sort((a, b) => (`${a.startDate}${a.id}` < `${b.startDate}${b.id}` ? -1 : 1));
}
