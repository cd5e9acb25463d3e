import type { ParkSource } from "../../content/park-source";
import { count } from "../shared/order-text";

/** Counts that let the content team see at a glance that nothing was left out. */
export function summarize(source: ParkSource): string {
  return [
    count(source.mapPoints.length, "place"),
    count(source.info.paths.length, "path"),
    count(source.species.length, "species", "species"),
    count(source.attractions.length, "attraction"),
    count(source.shows.length, "show"),
    count(source.timetable.length, "timetable row"),
    count(source.events.length, "event"),
    count(source.ticketTypes.length, "ticket type"),
    count(source.guide.length, "guide page"),
    count(source.boothFrames.length, "booth frame"),
  ].join(", ");
}
