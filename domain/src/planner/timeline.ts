import { toMinutesOfDay } from "../time/park-time";
import type { Itinerary, Stop } from "./itinerary-schema";
import { exactWalkMinutes } from "./pace";

export interface Walk {
  meters: number;
  minutes: number;
  /** The last moment to leave the stop before. */
  setsOff: number;
}

export interface TimedStop {
  stop: Stop;
  /** As shown on the map. The count goes on from the stops done before a replan. */
  number: number;
  /** Time to spare before the walk. */
  freeMinutes: number;
  walk: Walk;
  begins: number;
  ends: number;
  /** How far a longer stay somewhere has pushed it past its start, or past its closing time. */
  lateMinutes: number;
}

interface Timeline {
  /** Without those that were skipped. */
  stops: TimedStop[];
  walkOut: Walk;
  ends: number;
  /** From the end of the walk out to the chosen leaving time; negative if the day overruns. */
  spareMinutes: number;
  meters: number;
}

export const isTimed = (stop: Stop) => stop.endsBy === undefined;

export const stayMinutes = (stop: Stop) => stop.minutes + stop.extraMinutes;

export function latestStart(stop: Stop): number {
  return stop.endsBy === undefined ? stop.opens : stop.endsBy - stayMinutes(stop);
}

/** Walks through the itinerary in its stored order. Skips and longer stays move times, but never the order. */
export function toTimeline(itinerary: Itinerary): Timeline {
  const { options, earlier, meters } = itinerary;
  let last = { index: 0, ends: itinerary.start.time };
  function walkTo(index: number) {
    const length = meters[last.index]?.[index] ?? 0;
    return { meters: length, minutes: Math.ceil(exactWalkMinutes(length, options.pace)) };
  }

  const stops: TimedStop[] = [];
  const doneEarlier = earlier.filter(({ status }) => status === "done").length;
  itinerary.stops.forEach((stop, index) => {
    if (stop.status === "skipped") return;
    const walk = walkTo(index + 1);
    const arrives = last.ends + walk.minutes;
    const freeMinutes = Math.max(0, stop.opens - arrives);
    const begins = isTimed(stop) ? stop.opens : arrives + freeMinutes;
    const ends = Math.max(arrives, begins + stayMinutes(stop));
    const lateMinutes = Math.max(0, arrives + freeMinutes - latestStart(stop));
    const number = doneEarlier + stops.length + 1;
    stops.push({
      stop,
      number,
      freeMinutes,
      walk: { ...walk, setsOff: begins - walk.minutes },
      begins,
      ends,
      lateMinutes,
    });
    last = { index: index + 1, ends };
  });

  const walkOut = { ...walkTo(itinerary.stops.length + 1), setsOff: last.ends };
  const ends = last.ends + walkOut.minutes;
  return {
    stops,
    walkOut,
    ends,
    spareMinutes: toMinutesOfDay(options.leave) - ends,
    meters: stops.reduce((sum, { walk }) => sum + walk.meters, itinerary.earlierMeters + walkOut.meters),
  };
}

/**
 * The stop to be at, or on the way to, at this minute of the day. It follows the ticks of a visitor who makes them,
 * however far behind, and otherwise the clock. A show that is over is never next.
 */
export function findNextStop({ stops }: Timeline, now: number): TimedStop | undefined {
  const ticksOff = stops.some(({ stop }) => stop.status === "done");
  return stops.find(({ stop, ends }) => stop.status === "pending" && (now < ends || (ticksOff && !isTimed(stop))));
}
