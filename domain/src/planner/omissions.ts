import type { Goal } from "./goal";
import type { Omission, Stop, Want } from "./itinerary-schema";
import { isTimed } from "./timeline";
import type { TourProblem, Visit } from "./tour";

export interface StopVisit extends Visit {
  stop: Stop;
}

/** Every want that the tour does not cover, with the first obstacle that stands in its way. */
export function listOmissions(goals: Goal[], problem: TourProblem<StopVisit>, tour: StopVisit[]): Omission[] {
  const covers = ({ stop }: StopVisit, want: Want) => stop.covers.some(({ id }) => id === want.id);
  const { start, end } = problem;
  const walk = (from: { place: number }, to: { place: number }) =>
    Math.ceil(problem.travel[from.place]?.[to.place] ?? Infinity);

  function fitsAlone(visit: StopVisit): boolean {
    const begins = Math.max(start.time + walk(start, visit), visit.opens);
    return begins <= visit.closes && begins + visit.duration + walk(visit, end) <= end.time;
  }

  function findClash(want: Want, visit: StopVisit): Omission | undefined {
    const gapTo = (rival: StopVisit) =>
      Math.max(rival.opens - visit.opens - visit.duration, visit.opens - rival.opens - rival.duration);
    const rival = tour
      .filter(({ stop }) => stop.covers.some(({ kind }) => kind === "appointment"))
      .find((kept) => gapTo(kept) < walk(visit, kept));
    if (!rival) return undefined;
    return {
      want,
      reason: "clash",
      rival: rival.stop.title,
      walkMinutes: walk(visit, rival),
      gapMinutes: gapTo(rival),
    };
  }

  function explain(want: Want, { obstacle = "notOnMap" }: Goal): Omission {
    const chances = problem.visits.filter((visit) => covers(visit, want));
    if (chances.length === 0) return { want, reason: obstacle };
    const reachable = chances.filter((visit) => walk(start, visit) < Infinity);
    if (reachable.length === 0) return { want, reason: "noRoute" };
    const possible = reachable.filter(fitsAlone);
    if (possible.length === 0) return { want, reason: "outsideVisit" };

    const clashes = possible.map((visit) => (isTimed(visit.stop) ? findClash(want, visit) : undefined));
    return (clashes.every(Boolean) && clashes[0]) || { want, reason: "noTime" };
  }

  return goals.flatMap((goal) =>
    goal.wants.filter((want) => !tour.some((visit) => covers(visit, want))).map((want) => explain(want, goal)),
  );
}
