import moment from "moment-timezone";
import type { ClockTime, ParkDate } from "./time-schema";

// These run on every order and every clock tick, so they keep to ISO text: moment's own formats cost far more.

/** What the park's own calendar and clocks show, wherever the phone or the server is. */
export interface ParkMoment {
  date: ParkDate;
  time: ClockTime;
}

export function toParkMoment(epochMs: number, timeZone: string): ParkMoment {
  return readClocks(moment.tz(epochMs, timeZone));
}

/** The same by this device's own clocks, for what happened on it and for when the park's time zone is not known yet. */
export function toDeviceMoment(epochMs: number): ParkMoment {
  return readClocks(moment(epochMs));
}

function readClocks(at: moment.Moment): ParkMoment {
  const local = at.toISOString(true);
  return { date: local.slice(0, 10), time: local.slice(11, 16) };
}

export function toEpochMs({ date, time }: ParkMoment, timeZone: string): number {
  return moment.tz(`${date}T${time}`, timeZone).valueOf();
}

export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

export function addDays(date: ParkDate, days: number): ParkDate {
  return moment.utc(Date.parse(date)).add(days, "days").toISOString().slice(0, 10);
}

export function toMinutesOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function toClockTime(minutesOfDay: number): ClockTime {
  return moment.utc(Math.round(minutesOfDay) * 60_000).format("HH:mm");
}
