import type { Steps } from "./steps";
import { createCall, findGap, rateTour, timeTour, type Call, type Tour, type TourProblem, type Visit } from "./tour";

/**
 * The annealing rounds: three start afresh, then a cold one improves the best. A temperature of 1 is a typical visit's
 * score.
 */
const EXPLORE = { from: 1.5, to: 0.15, fresh: true };
const ROUNDS = [EXPLORE, EXPLORE, EXPLORE, { from: 0.2, to: 0.005, fresh: false }];
/** How much the time spent traveling counts against a tour, next to what that time could score. */
const TRAVEL_WEIGHT = 0.3;
const ALL_FIT_COOLING = 0.05;
const MAX_CUTS = 3;
const MAX_CUT_LENGTH = 5;
/** The chance of skipping a stop when refilling, which lets in stops that a greedy choice would always crowd out. */
const SKIP_CHANCE = 0.15;
const PRIORITY_NOISE = 3;

/**
 * Looks for the tour with the highest score and, among those, the least travel, by ruin and recreate under simulated
 * annealing. It yields after every iteration, and the same arguments always give the same visits.
 */
export function* searchTour<V extends Visit>(problem: TourProblem<V>, iterations: number): Steps<V[]> {
  const { visits, travel, start, end } = problem;
  const terminal = (place: number, closes: number) =>
    createCall({ place, score: 0, duration: 0, opens: start.time, closes }, travel);
  const emptyTour = [terminal(start.place, start.time), terminal(end.place, end.time)];
  const groups: Call["group"][] = [];
  const calls = visits.map((visit) => {
    const call = createCall(visit, travel);
    call.group = groups[visit.group] ??= call.group;
    return call;
  });

  const random = createRandom();
  const scores = [...new Map(visits.map(({ group, score }) => [group, score])).values()].sort((a, b) => a - b);
  const typicalScore = scores[scores.length >> 1] ?? 0;
  const steps = Math.ceil(iterations / ROUNDS.length);
  timeTour(emptyTour);
  let best = rateTour(emptyTour);

  for (const { from, to, fresh } of ROUNDS) {
    let current = fresh ? { tour: emptyTour, score: -Infinity, length: 0 } : best;
    for (let step = 0; step < steps; step++) {
      // Once everything fits, only the length is left to improve, and that takes finer steps.
      const allFit = best.tour.length - emptyTour.length === scores.length;
      const tour = recreate(ruin(current.tour, random), calls, allFit ? 0 : SKIP_CHANCE, random);
      const candidate = rateTour(tour);
      const { score, length } = candidate;
      if (score > best.score || (score === best.score && length < best.length)) best = candidate;

      const scorePerTime = (typicalScore * best.tour.length) / (end.time - start.time);
      const gain = score - current.score - TRAVEL_WEIGHT * scorePerTime * (length - current.length);
      const temperature = typicalScore * (allFit ? ALL_FIT_COOLING : 1) * from * (to / from) ** (step / steps);
      if (gain > temperature * Math.log(random())) current = candidate;
      yield;
    }
  }
  return best.tour.flatMap((call) => visits[calls.indexOf(call)] ?? []);
}

/** A copy of the tour with a few runs of calls cut out. */
function ruin(whole: Tour, random: () => number): Tour {
  const tour = whole.slice();
  const upTo = (most: number) => 1 + Math.floor(random() * most);
  for (let cuts = upTo(MAX_CUTS); cuts > 0 && tour.length > 2; cuts--) {
    const length = upTo(Math.min(MAX_CUT_LENGTH, tour.length - 2));
    tour.splice(upTo(tour.length - 1 - length), length);
  }
  return tour;
}

/** Fills the tour with whatever fits, favoring high scores that take little time. */
function recreate(tour: Tour, calls: Call[], skipChance: number, random: () => number): Tour {
  for (const call of calls) call.group.taken = false;
  for (const call of tour) call.group.taken = true;
  timeTour(tour);

  const waiting = calls.filter((call) => !call.group.taken && random() >= skipChance && findGap(tour, call, random));
  for (const call of waiting) {
    call.priority = (call.score ** 2 / (call.detour + call.duration + 1)) * (1 + PRIORITY_NOISE * random());
  }
  for (const call of waiting.sort((a, b) => b.priority - a.priority)) {
    if (call.group.taken || !findGap(tour, call, random)) continue;
    tour.splice(call.gap, 0, call);
    call.group.taken = true;
    timeTour(tour, call.gap);
  }
  return tour;
}

/** A linear congruential generator with a fixed seed, where `Math.random` would give another plan each time. */
function createRandom(): () => number {
  let state = 1;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return (state >>> 8) / 2 ** 24;
  };
}
