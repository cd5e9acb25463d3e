import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { searchTour } from "../search-tour";
import { runToEnd } from "../steps";
import type { TourProblem, Visit } from "../tour";
import { DAY_ITERATIONS } from "../plan-day";

const between = (min: number, max: number) => fc.integer({ min, max });

function problems(maxVisits: number): fc.Arbitrary<TourProblem> {
  const stop = fc.record({
    x: between(0, 30),
    y: between(0, 30),
    score: fc.oneof(fc.constant(1), between(1, 20), fc.constant(10_000)),
    duration: between(1, 40),
    opens: fc.oneof(fc.constant(0), between(0, 200)),
    width: fc.oneof(fc.constant(0), between(0, 60), fc.constant(400)),
    joinsPrevious: between(0, 4).map((roll) => roll === 0),
  });
  const stops = between(0, maxVisits).chain((short) => {
    const length = maxVisits - Math.floor(short ** 2 / maxVisits);
    return fc.array(fc.noBias(stop), { minLength: length, maxLength: length });
  });
  return fc.noBias(fc.tuple(stops, between(60, 400))).map(([stops, budget]) => {
    const places = [{ x: 0, y: 0 }, { x: 20, y: 5 }, ...stops];
    return {
      visits: stops.map(({ score, duration, opens, width, joinsPrevious }, index) => {
        const group = joinsPrevious ? index : index + 1;
        return { place: index + 2, group, score, duration, opens, closes: opens + width };
      }),
      travel: places.map((a) => places.map((b) => Math.hypot(a.x - b.x, a.y - b.y))),
      start: { place: 0, time: 0 },
      end: { place: 1, time: budget },
    };
  });
}

/** Follows a tour from the problem's own definition. Null if it breaks a rule. */
function follow({ travel, start, end }: TourProblem, tour: Visit[]) {
  if (new Set(tour.map(({ group }) => group)).size < tour.length) return null;
  let { place, time } = start;
  let length = 0;
  for (const visit of [...tour, { place: end.place, opens: 0, closes: end.time, duration: 0 }]) {
    const leg = travel[place][visit.place];
    time = Math.max(time + Math.ceil(leg), visit.opens);
    if (time > visit.closes) return null;
    [time, place, length] = [time + visit.duration, visit.place, length + leg];
  }
  return { score: tour.reduce((sum, { score }) => sum + score, 0), length };
}

function bruteForce(problem: TourProblem, tour: Visit[] = []) {
  let best = follow(problem, tour);
  if (!best) return null;
  for (const visit of problem.visits.filter((candidate) => !tour.includes(candidate))) {
    const found = bruteForce(problem, [...tour, visit]);
    if (found && (found.score - best.score || best.length - found.length) > 0) best = found;
  }
  return best;
}

describe("searchTour", () => {
  it("keeps every window, group and the time budget", () => {
    fc.assert(
      fc.property(problems(40), (problem) => {
        expect(follow(problem, runToEnd(searchTour(problem, 100)))).not.toBeNull();
      }),
      { seed: 7, numRuns: 150 },
    );
  });

  it("scores as much as brute force on up to eight stops, and travels as little", () => {
    fc.assert(
      fc.property(problems(8), (problem) => {
        const found = follow(problem, runToEnd(searchTour(problem, DAY_ITERATIONS)));
        const best = bruteForce(problem);
        expect(found.score).toBe(best.score);
        expect(found.length).toBeCloseTo(best.length, 6);
      }),
      { seed: 7, numRuns: 200 },
    );
  });

  it("pauses after every iteration, so that a caller can share the thread", () => {
    const [problem] = fc.sample(problems(8), { seed: 7, numRuns: 1 });
    expect([...searchTour(problem, 400)]).toHaveLength(400);
  });
});
