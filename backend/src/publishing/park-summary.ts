import type { ParkSource } from "./park-source";

/** Counts that let the content team see at a glance that nothing was left out. */
export function summarize(source: ParkSource): string {
  const counts: [rows: unknown[], one: string, many?: string][] = [
    [source.mapPoints, "place"],
    [source.info.paths, "path"],
    [source.species, "species", "species"],
    [source.attractions, "attraction"],
    [source.shows, "show"],
    [source.timetable, "timetable row"],
    [source.events, "event"],
    [source.ticketTypes, "ticket type"],
    [source.guide, "guide page"],
    [source.boothFrames, "booth frame"],
  ];
  return counts.map(([{ length }, one, many = `${one}s`]) => `${length} ${length === 1 ? one : many}`).join(", ");
}
