import type { EntryFrom } from "@park/domain/content/content-schema";
import moment from "moment";
import { z } from "zod";
import { cell, list, refuse, text } from "./cells";

// These match text after `words` has tidied it: one space between the parts, and no leading zeros.
const withYear = (...formats: string[]) => formats.flatMap((format) => [`${format} YYYY`, `${format} YY`]);
const NAMED_DAYS = ["MMM D", "MMMM D", "D MMM", "D MMMM"];
const DATE_FORMATS = ["YYYY M D", ...withYear("M D", ...NAMED_DAYS, "ddd MMM D", "dddd MMMM D")];
const DAY_FIRST_FORMATS = withYear("D M");
const TIME_FORMATS = ["H:mm", "HH:mm", "H:mm:[00]", "HH:mm:[00]", "h:mmA", "hh:mmA", "h:mm:[00]A", "hh:mm:[00]A", "hA"];
const MIDNIGHT_SUFFIX = /[T ]0?0:00(:00(\.0+)?)?Z?$/;
const LEAP_YEAR = 2000;
const NAMED_RANGES = new Map([
  ["daily", "Sun-Sat"],
  ["weekdays", "Mon-Fri"],
  ["weekends", "Sat-Sun"],
]);

const words = (written: string) => (written.match(/[^\s,./-]+/g) ?? []).join(" ").replace(/\b0(?=\d\b)/g, "");

/** Every date that the text could mean. */
function readings(written: string, formats: string[]): string[] {
  const dates = formats.map((format) => moment.utc(words(written), format, true)).filter((date) => date.isValid());
  return [...new Set(dates.map((date) => date.format("YYYY-MM-DD")))];
}

function readDate(written: string, context: z.RefinementCtx, example: string): string {
  if (/^\d{5}$/.test(written)) return refuse(context, written, "is a plain number. Format the cell as a date.");
  const day = written.replace(MIDNIGHT_SUFFIX, "");
  // With slashes or dashes the month comes first, as everywhere in the US. With dots it could be either way.
  const dotted = /^\d\d?\.\d/.test(day);
  const [date, otherDate] = readings(day, dotted ? [...DATE_FORMATS, ...DAY_FIRST_FORMATS] : DATE_FORMATS);
  if (otherDate) return refuse(context, written, `could be two days. Write either ${date} or ${otherDate}.`);
  if (date?.startsWith("2")) return date;

  const [dayFirst] = readings(day, DAY_FIRST_FORMATS);
  return dayFirst && !date
    ? refuse(context, written, "has its day before its month. Write every date in the file as month/day/year.")
    : refuse(context, written, `is not a date. Write it like ${example}.`);
}

export const date = text.transform((written, context) => readDate(written, context, "2027-06-30 or 6/30/2027"));

/** A date, or "MM-DD" for that day in every year. "Every June 1" is the form that spreadsheets leave as typed. */
export const calendarDay = text.transform((written, context) => {
  const formats = (/^\d\d-\d\d$/.test(written) ? ["M D"] : NAMED_DAYS).map((format) => `${format} YYYY`);
  const [yearly] = readings(`${written.replace(/^every /i, "")} ${LEAP_YEAR}`, formats);
  return yearly?.slice("YYYY-".length) ?? readDate(written, context, '2027-06-30, 6/30/2027 or "every June 30"');
});

function readTime(written: string, context: z.RefinementCtx, example: string): string {
  if (/^[1-6]:\d\d(:00)?$/.test(written))
    return refuse(context, written, "could be morning or afternoon. Add AM or PM.");
  if (/^0\.\d{3,}$/.test(written)) return refuse(context, written, "is a plain number. Format the cell as a time.");
  if (written.startsWith("24:")) return refuse(context, written, "is in the next day. Write 23:59 for midnight.");
  const clock = moment.utc(written.replace(/\s*([ap])\.?m\.?$/i, "$1m"), TIME_FORMATS, true);
  return clock.isValid() ? clock.format("HH:mm") : refuse(context, written, `is not a time. Write it like ${example}.`);
}

export const time = text.transform((written, context) => readTime(written, context, "14:30 or 2:30 PM"));

const BEFORE_CLOSING = /\s*before\s+clos(?:e|ing)(?:\s+time)?\.?$/i;
const HOURS_AND_MINUTES =
  /^(?:(\d*\.?\d+)\s*(?:h|hrs?|hours?)\.?)?\s*(?:and\s+)?(?:(\d+)\s*(?:m|mins?|minutes?)\.?)?$/i;

/** A time of day, or a length of time before closing. */
export const entryFrom = text.transform((written, context): EntryFrom => {
  const example = '3:00 PM or "3 hours before closing"';
  if (!BEFORE_CLOSING.test(written)) return { time: readTime(written, context, example) };

  const [, hours, minutes] = HOURS_AND_MINUTES.exec(written.replace(BEFORE_CLOSING, "")) ?? [];
  if (!hours && !minutes) {
    return refuse(context, written, `does not give hours or minutes in digits. Write it like ${example}.`);
  }
  const minutesBeforeClosing = Math.round(Number(hours ?? 0) * 60) + Number(minutes ?? 0);
  return minutesBeforeClosing >= 1 && minutesBeforeClosing < 24 * 60
    ? { minutesBeforeClosing }
    : refuse(context, written, "is not within the day. Give at least 1 minute, and less than 24 hours.");
});

function weekdayNumber(written: string): number {
  const name = written.toLowerCase().replace(/\.$/, "");
  return name.length < 2 ? -1 : moment.weekdays().findIndex((day) => day.toLowerCase().startsWith(name));
}

const weekdayRange = cell((written) => {
  const range = NAMED_RANGES.get(written.toLowerCase()) ?? written;
  const [first = -1, last = first, ...extra] = range.split(/\s*[-–]\s*| to /).map(weekdayNumber);
  if (first < 0 || last < 0 || extra.length > 0) return undefined;
  return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, offset) => (first + offset) % 7);
}, "is not a weekday. Write them like Sat|Sun or Mon-Fri, or leave the cell blank for every day.");

export const weekdays = list(weekdayRange, /[|,;/&]/).transform((ranges) => {
  // Sorted, so that rewriting the same days in another way does not count as a change.
  const days = [...new Set(ranges.flat())].sort();
  return days.length === 7 ? [] : days;
});
