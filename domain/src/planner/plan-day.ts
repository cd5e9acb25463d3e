import type { LatLng } from "../geo/lat-lng";
import { findMainEntrance } from "../paths/places";
import { createDistanceFinder } from "../paths/walking-distances";
import type { WalkingNetwork } from "../paths/walking-network";
import { toMinutesOfDay } from "../time/park-time";
import type { DayRequest } from "./day-request";
import { positionOf } from "./goal";
import type { Itinerary, Stop, Want } from "./itinerary-schema";
import { listGoals } from "./list-goals";
import { listOmissions, type StopVisit } from "./omissions";
import { exactWalkMinutes } from "./pace";
import type { Progress } from "./progress";
import { searchTour } from "./search-tour";
import type { Steps } from "./steps";
import { latestStart, stayMinutes } from "./timeline";

export const DAY_ITERATIONS = 800;
/** No number of wishes outweighs lunch, and nothing outweighs a star or a meeting point. */
const SCORES: Record<Want["kind"], number> = { wish: 1, lunch: 1_000, appointment: 10_000 };

/**
 * Fits as much as it can into the day, then walks as little as it can. The day starts at the entrance, or carries on
 * from `progress`, and ends at the entrance. The network must honor the step-free option.
 */
export function* planDay(request: DayRequest, network: WalkingNetwork, progress?: Progress): Steps<Itinerary> {
  const { date, options, park } = request;
  const entrance = findMainEntrance(park.mapPoints);
  if (!entrance) throw new Error("A day cannot be planned in a park with no places");

  const earlier = progress?.earlier ?? [];
  const underWay = progress?.underWay ? [progress.underWay] : [];
  const goals = listGoals(request, [...earlier, ...underWay]);
  yield;

  const exit = positionOf(entrance);
  const here = progress?.position ?? exit;
  const positions = goals.flatMap(({ candidates }) => candidates.flatMap(({ position }) => position ?? []));
  const { spots, placeOf, meters } = yield* measureWalks(network, [exit, here, ...positions]);
  // From somewhere with no way back, such as a far parking lot, the day starts again at the entrance.
  const origin = meters(placeOf(here), placeOf(exit)) < Infinity ? here : exit;
  const time = progress?.time ?? toMinutesOfDay(options.arrive);

  const visits = goals.flatMap(({ candidates }, group) =>
    candidates.flatMap((candidate) =>
      (candidate.position ? [candidate.position] : spots).map((position) => {
        const extraMinutes = progress?.extraMinutes.get(candidate.id) ?? 0;
        return toVisit({ ...candidate, position, extraMinutes, status: "pending" }, group, placeOf(position));
      }),
    ),
  );
  const problem = {
    visits,
    travel: spots.map((_, from) => spots.map((_, to) => exactWalkMinutes(meters(from, to), options.pace))),
    start: { place: placeOf(origin), time: time + (progress?.underWay ? stayMinutes(progress.underWay) : 0) },
    end: { place: placeOf(exit), time: toMinutesOfDay(options.leave) },
  };
  const tour = yield* searchTour(problem, DAY_ITERATIONS);

  const stops = [...underWay, ...tour.map(({ stop }) => stop)];
  const route = [origin, ...stops.map(({ position }) => position), exit].map(placeOf);
  return {
    date,
    options,
    earlier,
    earlierMeters: progress?.earlierMeters ?? 0,
    start: { position: origin, time, atEntrance: placeOf(origin) === placeOf(exit) },
    stops,
    exit,
    meters: route.map((from) => route.map((to) => meters(from, to))),
    leftOut: listOmissions(goals, problem, tour),
  };
}

function toVisit(stop: Stop, group: number, place: number): StopVisit {
  const score = stop.covers.reduce((sum, { kind }) => sum + SCORES[kind], 0);
  return { stop, group, place, score, duration: stayMinutes(stop), opens: stop.opens, closes: latestStart(stop) };
}

/** Numbers the distinct positions, and measures the walks between them in whole meters. */
function* measureWalks(network: WalkingNetwork, positions: LatLng[]) {
  const keyOf = ({ lat, lng }: LatLng) => `${lat},${lng}`;
  const distinct = new Map(positions.map((position) => [keyOf(position), position]));
  const keys = [...distinct.keys()];
  const spots = [...distinct.values()];

  const measureFrom = createDistanceFinder(network, spots);
  const rows: number[][] = [];
  for (const spot of spots) {
    yield;
    rows.push(measureFrom(spot));
  }
  return {
    spots,
    placeOf: (position: LatLng) => keys.indexOf(keyOf(position)),
    meters: (from: number, to: number) => (from === to ? 0 : Math.round(rows[from]?.[to] ?? Infinity)),
  };
}
