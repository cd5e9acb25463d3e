import { findById } from "../content/content-lookup";
import type { MapPoint } from "../content/content-schema";
import { findWalkTarget } from "../paths/places";
import { toMinutesOfDay } from "../time/park-time";
import type { DayRequest } from "./day-request";
import { positionOf, type Candidate, type Goal } from "./goal";
import type { Want } from "./itinerary-schema";
import { PACES } from "./pace";
import { byId, resolveWishes } from "./wishes";

const END_OF_DAY = 24 * 60;
export const LUNCH = { opens: 11 * 60 + 30, endsBy: 14 * 60, minutes: 40 };
const LUNCH_WANT: Want = { id: "lunch", kind: "lunch", name: "" };

/** Wanted species, attractions and pins. Those seen from one place, as on the safari drive, share one stop. */
export function listPlaceGoals(request: DayRequest, settled: Set<string>): Goal[] {
  const { mapPoints } = request.park;
  const wishes = resolveWishes(request)
    .filter(({ kind, want }) => kind !== "show" && !settled.has(want.id))
    .map(({ want, placeIds }) => {
      const places = placeIds.flatMap((id) => findById(mapPoints, id) ?? []).sort(byId);
      return { want, targets: [...new Set(places.map((place) => findWalkTarget(place, mapPoints)))] };
    });

  // Wishes with one possible place go first, so that a species with several can join a stop that is made anyway.
  const groups: { wants: Want[]; targets: MapPoint[] }[] = [];
  for (const { want, targets } of wishes.sort((a, b) => a.targets.length - b.targets.length)) {
    const host = groups.find((group) => group.targets.some((target) => targets.includes(target)));
    if (host) {
      host.wants.push(want);
      host.targets = host.targets.filter((target) => targets.includes(target));
    } else groups.push({ wants: [want], targets });
  }

  return groups.map(({ wants, targets }) => ({
    wants,
    candidates: targets.map((place) => toCandidate(place, wants, request)),
    obstacle: "notOnMap",
  }));
}

function toCandidate(place: MapPoint, covers: Want[], { park, options }: DayRequest): Candidate {
  const attraction = park.attractions.find(({ mapPointId }) => mapPointId === place.id);
  return {
    id: `place:${place.id}`,
    kind: place.category === "animal" || place.category === "attraction" ? place.category : "place",
    title: place.name,
    placeId: place.id,
    position: positionOf(place),
    covers,
    opens: attraction?.openTime ? toMinutesOfDay(attraction.openTime) : 0,
    endsBy: attraction?.closeTime ? toMinutesOfDay(attraction.closeTime) : END_OF_DAY,
    minutes: attraction?.durationMin ?? PACES[options.pace].stayMinutes,
  };
}

/** Lunch is at whichever place to eat suits the route, or a picnic in a park that has none. */
export function listLunchGoals({ park, options }: DayRequest, settled: Set<string>): Goal[] {
  if (!options.lunch || settled.has(LUNCH_WANT.id)) return [];
  const wants = [LUNCH_WANT];
  const picnic: Candidate = { id: "lunch", kind: "lunch", title: "", position: undefined, covers: wants, ...LUNCH };
  const eateries = park.mapPoints
    .filter(({ category }) => category === "food")
    .sort(byId)
    .map((place) => ({ ...picnic, placeId: place.id, position: positionOf(place) }));
  return [{ wants, candidates: eateries.length > 0 ? eateries : [picnic] }];
}
