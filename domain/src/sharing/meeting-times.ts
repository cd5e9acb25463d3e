import { findOpenDay, type DayHours } from "../time/opening-hours";
import { addDays, toClockTime, type ParkMoment } from "../time/park-time";
import type { ClockTime, ParkDate } from "../time/time-schema";

const DAYS_OFFERED = 14;
const STEP_MINUTES = 15;
const STEPS = Array.from({ length: (24 * 60) / STEP_MINUTES }, (_, step) => toClockTime(step * STEP_MINUTES));

interface MeetingDay {
  date: ParkDate;
  times: ClockTime[];
}

/** The quarter hours still to come on the next open days. A park with no open days ahead offers any time. */
export function meetingDays(openDays: readonly DayHours[], now: ParkMoment): MeetingDay[] {
  const dates = Array.from({ length: DAYS_OFFERED }, (_, days) => addDays(now.date, days));
  const list = (isOffered: (date: ParkDate, time: ClockTime) => boolean) =>
    dates
      .map((date) => ({
        date,
        times: STEPS.filter((time) => date + time > now.date + now.time && isOffered(date, time)),
      }))
      .filter(({ times }) => times.length > 0);

  const hours = new Map(dates.map((date) => [date, findOpenDay(openDays, date)]));
  const whileOpen = list((date, time) => {
    const day = hours.get(date);
    return day !== undefined && day.openTime <= time && time <= day.closeTime;
  });
  return whileOpen.length > 0 ? whileOpen : list(() => true);
}
