import { at, path, steps } from "../../paths/__tests__/path-fixtures";
import { createWalkingNetwork } from "../../paths/walking-network";
import { toClockTime } from "../../time/park-time";
import type { DayRequest } from "../day-request";
import type { Itinerary, Wish } from "../itinerary-schema";
import { planDay } from "../plan-day";
import type { Progress } from "../progress";
import { runToEnd } from "../steps";
import { toTimeline } from "../timeline";

export const DATE = "2027-03-10";

/** A square loop of 650 m a side, ten minutes at a steady pace, with steps up to a lookout from one corner. */
export const PATHS = [path([0, 0], [650, 0], [650, 650], [0, 650], [0, 0]), steps([650, 0], [950, 0])];

const place = (id: string, category: string, x: number, y: number, more = {}) => ({
  id,
  name: id,
  category,
  ...at(x, y),
  ...more,
});
const species = (id: string, mapPointIds: string[]) => ({
  id,
  commonName: id,
  group: "mammal",
  conservationStatus: "LC",
  imageUrls: [],
  mapPointIds,
});
const item = (id: string, start: string, end: string, more = {}) => ({
  id,
  title: id,
  date: DATE,
  start,
  end,
  cancelled: false,
  ...more,
});

export const PARK = {
  mapPoints: [
    place("gate", "exit", 0, 0, { mainEntrance: true }),
    place("lions", "animal", 325, 0),
    place("arena", "show", 650, 0),
    place("lookout", "attraction", 950, 0),
    place("safari", "attraction", 650, 650),
    place("plains", "animal", 2000, 2000, { seenFrom: "safari" }),
    place("giraffe-deck", "animal", 0, 650),
    place("pool", "show", 0, 325),
    place("cafe", "food", 130, 0),
    place("grill", "food", 650, 520),
  ],
  species: [
    species("lion", ["lions"]),
    species("zebra", ["plains"]),
    species("giraffe", ["giraffe-deck", "plains"]),
    species("peacock", []),
  ],
  attractions: [
    { id: "safari", name: "safari", mapPointId: "safari", openTime: "10:00", closeTime: "15:00", durationMin: 40 },
    { id: "lookout", name: "lookout", mapPointId: "lookout" },
  ],
  shows: [
    { id: "birds", title: "birds", mapPointId: "arena", durationMin: 30 },
    { id: "seals", title: "seals", mapPointId: "pool", durationMin: 20 },
    { id: "puppets", title: "puppets", mapPointId: "pool", durationMin: 20 },
  ],
  schedule: [
    item("birds-am", "11:00", "11:30", { showId: "birds" }),
    item("birds-pm", "15:00", "15:30", { showId: "birds" }),
    item("seals-am", "11:35", "11:55", { showId: "seals" }),
    item("lion-talk", "11:10", "11:25", { mapPointId: "lions" }),
    item("parade", "14:00", "14:15"),
  ],
};

export function withItem(id: string, change: object) {
  return { ...PARK, schedule: PARK.schedule.map((row) => (row.id === id ? { ...row, ...change } : row)) };
}

export function wishes(...keys: string[]): Wish[] {
  return keys.map((key) => key.split(":")).map(([kind, id]) => ({ kind, id }));
}

export function request({ options, ...choices }: Partial<DayRequest> = {}): DayRequest {
  return {
    ...{ park: PARK, date: DATE, wishes: [], stars: [], meetings: [], ...choices },
    options: { arrive: "09:00", leave: "17:00", pace: "steady", stepFree: false, lunch: false, ...options },
  };
}

export const networkFor = ({ options }: DayRequest) => createWalkingNetwork(PATHS, options);

export const plan = (day: DayRequest, progress?: Progress) => runToEnd(planDay(day, networkFor(day), progress));

export function describeStops(itinerary: Itinerary): string[] {
  return toTimeline(itinerary).stops.map(({ stop, begins }) => `${toClockTime(begins)} ${stop.title || stop.kind}`);
}

export function describeLeftOut({ leftOut }: Itinerary): string[] {
  return leftOut.map(({ want, reason }) => `${want.name || want.kind}: ${reason}`);
}
