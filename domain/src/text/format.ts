import moment from "moment-timezone";
import { addDays, type ParkMoment, toMinutesOfDay } from "../time/park-time";
import type { ClockTime, ParkDate } from "../time/time-schema";
import { type DateStyle, ENGLISH, type FormatLanguage } from "./format-language";

export interface FormatSettings {
  language?: FormatLanguage;
  uses24HourClock?: boolean;
  usesMeters?: boolean;
  /** The park's date. Without it, every date names its year and none is called "Today". */
  today?: ParkDate;
  /** Joins "2:30" to "PM" and "350" to "ft" with no-break spaces, for text that wraps. */
  keepsTogether?: boolean;
}

/** "HH:mm", or the planner's minutes since midnight. */
type TimeOfDay = ClockTime | number;

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;

const SCALES = {
  us: { near: "feet", nearMeters: METERS_PER_FOOT, far: "miles", farMeters: METERS_PER_MILE, fine: 10, coarse: 50 },
  metric: { near: "meters", nearMeters: 1, far: "kilometers", farMeters: 1000, fine: 5, coarse: 10 },
} as const;
/** Within this, a walker can see the place and notices the finer step. */
const FINE_WITHIN_METERS = 90;

export type Format = ReturnType<typeof createFormat>;

/** Writes times, dates and distances for people. Data stays "HH:mm", "YYYY-MM-DD" and meters. */
export function createFormat(settings: FormatSettings) {
  const { language = ENGLISH, uses24HourClock, usesMeters, today, keepsTogether } = settings;
  const { units } = language;
  const tomorrow = today && addDays(today, 1);

  // Park dates and times carry no time zone, so they read the same wherever the reader is.
  const write = (epochMs: number, pattern: string) => moment.utc(epochMs).locale(language.locale).format(pattern);
  const writeClock = (at: TimeOfDay, pattern: string) =>
    write(Math.round(typeof at === "number" ? at : toMinutesOfDay(at)) * 60_000, pattern);
  const unbroken = (text: string) => (keepsTogether ? text.replaceAll(" ", "\u00a0") : text);

  /** "2:30 PM" or "14:30" */
  function time(at: TimeOfDay): string {
    return unbroken(writeClock(at, uses24HourClock ? "HH:mm" : "h:mm A"));
  }

  /** "2:30–3:00 PM", "9:00 AM–5:00 PM" or "14:30–15:00". One that ends as it starts is a single time. */
  function timeRange(start: TimeOfDay, end: TimeOfDay): string {
    if (time(start) === time(end)) return time(start);
    const sharesHalfOfDay = !uses24HourClock && writeClock(start, "A") === writeClock(end, "A");
    return `${sharesHalfOfDay ? writeClock(start, "h:mm") : time(start)}–${time(end)}`;
  }

  /** "Saturday, March 13", with the year when it is not this one. */
  function date(on: ParkDate, style: DateStyle = "long"): string {
    const [thisYear, otherYear = thisYear] = language.dates[style];
    return write(Date.parse(on), on.slice(0, 4) === today?.slice(0, 4) ? thisYear : otherYear);
  }

  /** "Sat, Mar 13 – Sun, Mar 21", or the one day. */
  function dateRange(first: ParkDate, last: ParkDate): string {
    // In large text a date with its year is wider than a row, so the year may take the next line.
    const wrapping = (on: ParkDate) => unbroken(date(on, "short")).replace(/\u00a0(?=\d{4})/, " ");
    return [...new Set([first, last])].map(wrapping).join(" – ");
  }

  /** "Mar 13, 2:05 PM" */
  function dateTime(at: ParkMoment): string {
    return `${date(at.date, "monthDay")}, ${time(at.time)}`;
  }

  /** "Today", "Tomorrow" or the date. */
  function day(on: ParkDate, style?: DateStyle): string {
    if (on === today) return language.today;
    return on === tomorrow ? language.tomorrow : date(on, style);
  }

  /** "tomorrow" or the date, for a day ahead that is named within a sentence. */
  function dayInSentence(on: ParkDate): string {
    return on === tomorrow ? language.tomorrowInSentence : date(on);
  }

  /** "Sun" to "Sat" */
  function weekdays(): string[] {
    return moment.localeData(language.locale).weekdaysShort();
  }

  /** "25 min", "2 hr" or "1 hr 5 min" */
  function duration(totalMinutes: number): string {
    const hours = unbroken(`${Math.floor(totalMinutes / 60)} ${units.hours}`);
    const minutes = unbroken(`${totalMinutes % 60} ${units.minutes}`);
    if (totalMinutes < 60) return minutes;
    return totalMinutes % 60 === 0 ? hours : `${hours} ${minutes}`;
  }

  /** As a walker would say it, and never zero: "40 ft", "650 ft", "0.3 mi", "12 mi", or "35 m", "420 m", "1.3 km". */
  function distance(meters: number): string {
    const scale = SCALES[usesMeters ? "metric" : "us"];
    const step = meters < FINE_WITHIN_METERS ? scale.fine : scale.coarse;
    const near = Math.max(1, Math.round(meters / scale.nearMeters / step)) * step;
    if (near < 1000) return unbroken(`${near} ${units[scale.near]}`);
    const far = meters / scale.farMeters;
    return unbroken(`${far < 10 ? Math.round(far * 10) / 10 : Math.round(far)} ${units[scale.far]}`);
  }

  return { time, timeRange, date, dateRange, dateTime, day, dayInSentence, weekdays, duration, distance };
}

/** For receipts and the staff's commands: English, AM and PM, and the year in every date. */
export const PLAIN_FORMAT = createFormat({});
