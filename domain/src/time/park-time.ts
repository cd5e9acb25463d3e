import moment from "moment-timezone";
import type { ClockTime, ParkDate } from "./time-schema";

const DATE_FORMAT = "YYYY-MM-DD";

/** What the park's own calendar and clocks show, wherever the phone or the server is. */
export interface ParkMoment {
  date: ParkDate;
  time: ClockTime;
}

export function toParkMoment(epochMs: number, timeZone: string): ParkMoment {
  const local = moment.tz(epochMs, timeZone);
  return { date: local.format(DATE_FORMAT), time: local.format("HH:mm") };
}

export function toEpochMs({ date, time }: ParkMoment, timeZone: string): number {
  return moment.tz(`${date}T${time}`, timeZone).valueOf();
}

export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

export function addDays(date: ParkDate, days: number): ParkDate {
  return moment.utc(date, DATE_FORMAT).add(days, "days").format(DATE_FORMAT);
}

export function toMinutesOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function toClockTime(minutesOfDay: number): ClockTime {
  return moment.utc(Math.round(minutesOfDay) * 60_000).format("HH:mm");
}
