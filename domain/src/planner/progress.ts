import type { LatLng } from "../geo/lat-lng";
import { createPlane, distanceBetween } from "../geo/plane";
import { findScheduleChanges } from "./changes";
import type { DayChoices } from "./day-request";
import type { Itinerary, Stop } from "./itinerary-schema";
import { listWanted } from "./list-goals";
import { isTimed, toTimeline } from "./timeline";

/** This close to a show that is running, the visitor is taken to be watching it. */
const AUDIENCE_METERS = 75;

/** What the visitor has done so far and where they are, which is where a replan starts. */
export interface Progress {
  position: LatLng;
  time: number;
  earlier: Stop[];
  earlierMeters: number;
  /** A show that the visitor is at. It began at `time`, and stays the first stop. */
  underWay?: Stop;
  /** Longer stays that were asked for, by stop id. */
  extraMinutes: Map<string, number>;
}

/** Ticks a stop off, skips it or takes either back. One from before a replan is then free to be planned again. */
export function setStopStatus(itinerary: Itinerary, id: string, status: Stop["status"]): Itinerary {
  const update = (stops: Stop[]) => stops.map((stop) => (stop.id === id ? { ...stop, status } : stop));
  const earlier = update(itinerary.earlier).filter((stop) => stop.status !== "pending");
  return { ...itinerary, earlier, stops: update(itinerary.stops) };
}

export function setExtraMinutes(itinerary: Itinerary, id: string, extraMinutes: number): Itinerary {
  return { ...itinerary, stops: itinerary.stops.map((stop) => (stop.id === id ? { ...stop, extraMinutes } : stop)) };
}

/** The stops whose time has passed, for a visitor who has ticked none of them off. */
export function listUntickedPast(itinerary: Itinerary, now: number): Stop[] {
  const { stops } = toTimeline(itinerary);
  if (stops.some(({ stop }) => stop.status === "done")) return [];
  return stops.filter(({ ends }) => ends <= now).map(({ stop }) => stop);
}

/** With no position from the phone, the visitor is taken to be at the last stop that they ticked off. */
export function measureProgress(
  itinerary: Itinerary,
  choices: DayChoices,
  now: { time: number; position: LatLng | null },
): Progress {
  const { stops } = toTimeline(itinerary);
  const done = stops.filter(({ stop }) => stop.status === "done");
  const changed = findScheduleChanges(itinerary, choices.park).map(({ stop }) => stop);
  const wanted = listWanted({ ...choices, options: itinerary.options });
  const stillStands = (stop: Stop) =>
    stop.status === "pending" && !changed.includes(stop) && stop.covers.every(({ id }) => wanted.includes(id));
  const underWay = stops.find(({ stop, begins, ends }) => {
    const isRunning = isTimed(stop) && begins <= now.time && now.time < ends;
    return isRunning && stillStands(stop) && (!now.position || isNear(now.position, stop.position));
  })?.stop;
  const past = [...itinerary.earlier, ...itinerary.stops.filter(({ status }) => status !== "pending")];

  return {
    position: underWay?.position ?? now.position ?? done.at(-1)?.stop.position ?? itinerary.start.position,
    time: underWay?.opens ?? now.time,
    // New ids, because a later wish may bring the visitor back to the same place.
    earlier: past.map((stop, index) => ({ ...stop, id: `earlier:${index}` })),
    earlierMeters: done.reduce((sum, { walk }) => sum + walk.meters, itinerary.earlierMeters),
    underWay,
    extraMinutes: new Map(itinerary.stops.map(({ id, extraMinutes }) => [id, extraMinutes])),
  };
}

function isNear(a: LatLng, b: LatLng): boolean {
  return distanceBetween(createPlane(a).toPoint(b), { x: 0, y: 0 }) <= AUDIENCE_METERS;
}
