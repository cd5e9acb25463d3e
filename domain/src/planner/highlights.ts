import { scheduleOn } from "../content/content-lookup";
import { conservationStatusSchema, type Species } from "../content/content-schema";
import type { WalkingNetwork } from "../paths/walking-network";
import { toMinutesOfDay } from "../time/park-time";
import type { DayRequest } from "./day-request";
import type { Itinerary, Wish } from "./itinerary-schema";
import { listCovered } from "./list-goals";
import { planDay } from "./plan-day";
import type { Progress } from "./progress";
import type { Steps } from "./steps";
import { byId, wishKey } from "./wishes";

/** How many highlights to pick for each hour of the visit, which leaves time to rest. */
const PER_HOUR = { species: 1.5, show: 0.4 };
const RARITY = conservationStatusSchema.extract(["NT", "VU", "EN", "CR", "EW"]).options;

/** A day for a visitor who has chosen nothing. The highlights that fit come back as wishes, to keep and to edit. */
export function* planHighlights(
  request: DayRequest,
  network: WalkingNetwork,
  progress?: Progress,
): Steps<{ itinerary: Itinerary; wishes: Wish[] }> {
  const highlights = pickHighlights(request);
  const itinerary = yield* planDay({ ...request, wishes: highlights }, network, progress);
  const covered = listCovered(itinerary.stops);
  return {
    itinerary: { ...itinerary, leftOut: itinerary.leftOut.filter(({ want }) => want.kind !== "wish") },
    wishes: highlights.filter((wish) => covered.includes(wishKey(wish))),
  };
}

/** Parks publish no ranking, so highlights are inferred from the program: drives, shows, and talks about an animal. */
function pickHighlights({ park, date, options }: DayRequest): Wish[] {
  const hours = (toMinutesOfDay(options.leave) - toMinutesOfDay(options.arrive)) / 60;
  const program = scheduleOn(park.schedule, date).filter(
    (item) => !item.cancelled && item.start > options.arrive && item.end < options.leave,
  );
  const top = <Row extends { id: string }>(rows: Row[], perHour: number, appeal: (row: Row) => number) =>
    rows.sort((a, b) => appeal(b) - appeal(a) || byId(a, b)).slice(0, Math.round(hours * perHour));

  const viewpoints = new Set(park.mapPoints.map(({ seenFrom }) => seenFrom));
  const drives = park.attractions.filter(({ mapPointId }) => viewpoints.has(mapPointId));
  const minutesOnStage = (showId: string, minutes: number) =>
    program.filter((item) => item.showId === showId).length * minutes;
  const shows = top(
    park.shows.filter(({ id }) => program.some(({ showId }) => showId === id)),
    PER_HOUR.show,
    ({ id, durationMin }) => minutesOnStage(id, durationMin),
  );

  const featuredPlaces = new Set(program.map(({ mapPointId }) => mapPointId));
  const appealOf = ({ mapPointIds, group, conservationStatus }: Species) =>
    10 * Number(mapPointIds.some((id) => featuredPlaces.has(id))) +
    3 * Number(group === "mammal") +
    RARITY.findIndex((status) => status === conservationStatus);
  const onView = park.species.filter(({ mapPointIds }) => mapPointIds.length > 0);

  return [
    ...drives.map(({ id }): Wish => ({ kind: "attraction", id })),
    ...shows.map(({ id }): Wish => ({ kind: "show", id })),
    ...top(onView, PER_HOUR.species, appealOf).map(({ id }): Wish => ({ kind: "species", id })),
  ];
}
