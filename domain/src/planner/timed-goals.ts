import { findById, scheduleOn } from "../content/content-lookup";
import type { ScheduleItem } from "../content/content-schema";
import { findWalkTarget } from "../paths/places";
import { toMinutesOfDay } from "../time/park-time";
import type { DayChoices, MeetingPoint } from "./day-request";
import { positionOf, type Candidate, type Goal } from "./goal";
import type { Want } from "./itinerary-schema";
import { byId, resolveWishes } from "./wishes";

const MEETING_MINUTES = 5;

/** Stars, meeting points and wanted shows, less the wants that are `settled` already. */
export function listTimedGoals(choices: DayChoices, settled: Set<string>): Goal[] {
  const { park, date, stars, meetings } = choices;
  const isOpen = (want: Want) => !settled.has(want.id);
  const items = scheduleOn(park.schedule, date);
  const running = items.filter((item) => !item.cancelled);
  const starred = running.filter((item) => stars.includes(item.id) && isOpen(appointment(item)));
  const showWishes = resolveWishes(choices).filter(({ kind, want }) => kind === "show" && isOpen(want));
  const starOfShow = (showId: string) => starred.find((item) => item.showId === showId);
  const performancesOf = ({ id, want }: (typeof showWishes)[number]) =>
    running
      .filter((item) => item.showId === id && !stars.includes(item.id))
      .map((item): Candidate => ({ ...toCandidate(item, park), kind: "show", covers: [want] }));

  // A starred show also satisfies a wish for that show. Its other times remain options, in case the starred one cannot
  // be kept.
  const starGoals = starred.map((item): Goal => {
    const granted = showWishes.filter(({ id }) => starOfShow(id) === item);
    const wants = [appointment(item), ...granted.map(({ want }) => want)];
    const star: Candidate = { ...toCandidate(item, park), kind: "starred", covers: wants };
    return { wants, candidates: [star, ...granted.flatMap(performancesOf)] };
  });
  const meetingGoals = meetings
    .filter((meeting) => isOpen(appointment(meeting)))
    .sort(byId)
    .map((meeting) => toMeetingGoal(meeting, park));
  const showGoals = showWishes
    .filter(({ id }) => !starOfShow(id))
    .map((wish): Goal => {
      const wasCancelled = items.some((item) => item.showId === wish.id && item.cancelled);
      const obstacle = wasCancelled ? "cancelled" : "notShowing";
      return { wants: [wish.want], candidates: performancesOf(wish), obstacle };
    });
  return [...starGoals, ...meetingGoals, ...showGoals];
}

function appointment({ id, title }: { id: string; title: string }): Want {
  return { id: `appointment:${id}`, kind: "appointment", name: title };
}

/** When and where a schedule item is. One that names no place is held where its show is. */
export function toCandidate(item: ScheduleItem, park: DayChoices["park"]): Omit<Candidate, "kind" | "covers"> {
  const placeId = item.mapPointId ?? findById(park.shows, item.showId)?.mapPointId;
  const place = findById(park.mapPoints, placeId);
  const opens = toMinutesOfDay(item.start);
  return {
    id: item.id,
    title: item.title,
    placeId,
    position: place && positionOf(findWalkTarget(place, park.mapPoints)),
    opens,
    minutes: toMinutesOfDay(item.end) - opens,
  };
}

function toMeetingGoal(meeting: MeetingPoint, { mapPoints }: DayChoices["park"]): Goal {
  const { id, title, mapPointId: placeId, time } = meeting;
  const place = findById(mapPoints, placeId);
  const position = positionOf(place ? findWalkTarget(place, mapPoints) : meeting);
  const wants = [appointment(meeting)];
  const timing = { opens: toMinutesOfDay(time), minutes: MEETING_MINUTES };
  return { wants, candidates: [{ id, kind: "meeting", title, placeId, position, covers: wants, ...timing }] };
}
