import type { OpenDay } from "../time/opening-hours";
import { toMinutesOfDay, type ParkMoment } from "../time/park-time";
import type { ClockTime } from "../time/time-schema";
import type { DayOptions } from "./itinerary-schema";
import { LUNCH } from "./place-goals";

/** Opening time, or the time now on a day that has begun. */
export function earliestArrival(day: OpenDay, now: ParkMoment): ClockTime {
  return day.date === now.date && now.time > day.openTime ? now.time : day.openTime;
}

/** The rest of the park's hours, with lunch unless it is too late for that. */
export function defaultOptions(day: OpenDay, now: ParkMoment): DayOptions {
  const arrive = earliestArrival(day, now);
  const lunch = toMinutesOfDay(arrive) + LUNCH.minutes < LUNCH.endsBy;
  return { arrive, leave: day.closeTime, pace: "steady", stepFree: false, lunch };
}

export function keepToHours(options: DayOptions, { openTime, closeTime }: OpenDay): DayOptions {
  const clamp = (time: ClockTime) => (time < openTime ? openTime : time > closeTime ? closeTime : time);
  return { ...options, arrive: clamp(options.arrive), leave: clamp(options.leave) };
}

export function fitsHours({ arrive, leave }: DayOptions, day: OpenDay): boolean {
  return day.openTime <= arrive && leave <= day.closeTime;
}
