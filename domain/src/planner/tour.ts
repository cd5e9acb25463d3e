/* eslint-disable @typescript-eslint/no-non-null-assertion -- the loops bound every index, and run millions of times */

/** A possible stop at one place, within a time window. Times are whole numbers in any one unit. */
export interface Visit {
  /** Its row and column in the table of travel times. */
  place: number;
  /** A tour takes at most one visit from each group, such as the performances of one show. */
  group: number;
  score: number;
  duration: number;
  /** The visit must begin between these two times. Whoever comes early waits. */
  opens: number;
  closes: number;
}

/** The orienteering problem with time windows. */
export interface TourProblem<V extends Visit = Visit> {
  visits: V[];
  /**
   * Travel times, the same in both directions and Infinity where there is no way. They may have fractions: the clock
   * rounds each leg up, while a tour's length is their exact sum.
   */
  travel: number[][];
  start: { place: number; time: number };
  end: { place: number; time: number };
}

/** A visit with the solver's working values. The times are those of the tour that was last given to `timeTour`. */
export interface Call extends Omit<Visit, "group"> {
  /** To each place: the exact travel time, and that time as the clock counts it. */
  lengths: number[];
  legs: number[];
  group: { taken: boolean };
  leaves: number;
  /** Beginning any later than this would make the rest of the tour miss a window. */
  latest: number;
  /** Where `findGap` last found room for it, and the time that this would add. */
  gap: number;
  detour: number;
  priority: number;
}

/** The calls in order, between two that stand for the start and the end. */
export type Tour = Call[];

interface RatedTour {
  tour: Tour;
  score: number;
  length: number;
}

/** Waiting counts half: it is lost only if no other visit comes to fill it. */
const WAIT_WEIGHT = 0.5;
/** The chance of ignoring a gap, because in some best tours a stop is not at its cheapest position. */
const BLINK_CHANCE = 0.1;

export function createCall({ place, score, duration, opens, closes }: Omit<Visit, "group">, travel: number[][]): Call {
  const times = { leaves: opens, latest: closes, gap: 0, detour: 0, priority: 0 };
  const lengths = travel[place] ?? [];
  const legs = lengths.map(Math.ceil);
  return { place, score, duration, opens, closes, lengths, legs, group: { taken: false }, ...times };
}

/** Works out the calls' times: all of them, or only those that a call just inserted at that index can have moved. */
export function timeTour(tour: Tour, inserted?: number): void {
  const last = tour.length - 1;
  for (let index = inserted ?? 1, previous = tour[index - 1]!; index <= last; previous = tour[index++]!) {
    const call = tour[index]!;
    const arrives = previous.leaves + previous.legs[call.place]!;
    call.leaves = (arrives > call.opens ? arrives : call.opens) + call.duration;
  }
  for (let index = inserted ?? last - 1, next = tour[index + 1]!; index > 0; next = tour[index--]!) {
    const call = tour[index]!;
    const latest = next.latest - call.legs[next.place]! - call.duration;
    call.latest = latest < call.closes ? latest : call.closes;
  }
}

/** Sums up a tour that has been timed. One that misses a window scores -Infinity. */
export function rateTour(tour: Tour): RatedTour {
  let score = 0;
  let length = 0;
  for (let index = 1; index < tour.length; index++) {
    const call = tour[index]!;
    score += call.leaves - call.duration > call.closes ? -Infinity : call.score;
    length += tour[index - 1]!.lengths[call.place]!;
  }
  return { tour, score, length };
}

/** Notes on the call the cheapest gap in which it fits, if there is one. Nearly all of a search is spent here. */
export function findGap(tour: Tour, call: Call, random: () => number): boolean {
  const { lengths, legs, duration, opens, closes } = call;
  call.detour = Infinity;
  let previous = tour[0]!;
  for (let gap = 1; gap < tour.length && previous.leaves <= closes; previous = tour[gap++]!) {
    const next = tour[gap]!;
    if (next.latest - previous.leaves < duration) continue;
    const arrives = previous.leaves + legs[previous.place]!;
    const begins = arrives > opens ? arrives : opens;
    if (begins > closes || begins + duration + legs[next.place]! > next.latest) continue;

    const extraLength = lengths[previous.place]! + lengths[next.place]! - previous.lengths[next.place]!;
    const detour = extraLength + WAIT_WEIGHT * (begins - arrives);
    if (detour < call.detour && random() > BLINK_CHANCE) {
      call.detour = detour;
      call.gap = gap;
    }
  }
  return call.detour < Infinity;
}
