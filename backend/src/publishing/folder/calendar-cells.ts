import moment from "moment";
import { z } from "zod";
import { cell, list, refuse, text } from "./cells";

// Formats as `words` leaves them: one space between the parts, and numbers without leading zeros.
const DATE_FORMATS = ["YYYY M D", "M D YYYY", "D M YYYY", "MMM D YYYY", "MMMM D YYYY", "D MMM YYYY", "D MMMM YYYY"];
// A spreadsheet turns 06-01 into 1-Jun.
const YEARLY_FORMATS = ["D MMM", "D MMMM", "MMM D", "MMMM D"];
const TIME_FORMATS = ["H:mm", "HH:mm", "H:mm:[00]", "HH:mm:[00]", "h:mmA", "hh:mmA", "h:mm:[00]A", "hh:mm:[00]A", "hA"];
const MIDNIGHT_SUFFIX = /[T ]0?0:00(:00(\.0+)?)?Z?$/;
const LEAP_YEAR = 2000;

const words = (written: string) => (written.match(/[^\s,./-]+/g) ?? []).join(" ").replace(/\b0(?=\d\b)/g, "");

/** Every date that the text could mean. */
function readings(written: string, formats: string[]): string[] {
  const dates = formats.map((format) => moment.utc(words(written), format, true)).filter((date) => date.isValid());
  return [...new Set(dates.map((date) => date.format("YYYY-MM-DD")))];
}

function readDate(written: string, context: z.RefinementCtx, example: string): string {
  const [date, otherDate] = readings(written.replace(MIDNIGHT_SUFFIX, ""), DATE_FORMATS);
  if (otherDate) return refuse(context, written, `could be two days. Write either ${date} or ${otherDate}.`);
  return date && /^2\d{3}/.test(date) ? date : refuse(context, written, `is not a date. Write it like ${example}.`);
}

export const date = text.transform((written, context) => readDate(written, context, "2027-06-30"));

/** A date, or "MM-DD" for that day in every year. */
export const calendarDay = text.transform((written, context) => {
  const formats = /^\d\d-\d\d$/.test(written) ? ["M D"] : YEARLY_FORMATS;
  const [yearly] = readings(
    `${written} ${LEAP_YEAR}`,
    formats.map((format) => `${format} YYYY`),
  );
  return yearly?.slice("YYYY-".length) ?? readDate(written, context, "2027-06-30, or 06-30 for every year");
});

export const time = text.transform((written, context) => {
  if (/^[1-6]:\d\d(:00)?$/.test(written))
    return refuse(context, written, "could be morning or afternoon. Add AM or PM.");
  if (written.startsWith("24:")) return refuse(context, written, "is in the next day. Write 23:59 for midnight.");
  const clock = moment.utc(written.replace(/\s*([ap])\.?m\.?$/i, "$1m"), TIME_FORMATS, true);
  return clock.isValid()
    ? clock.format("HH:mm")
    : refuse(context, written, "is not a time. Write it like 14:30 or 2:30 PM.");
});

function weekdayNumber(written: string): number {
  const name = written.toLowerCase().replace(/\.$/, "");
  return name.length < 2 ? -1 : moment.weekdays().findIndex((day) => day.toLowerCase().startsWith(name));
}

const weekdayRange = cell((written) => {
  const [first = -1, last = first, ...extra] = written.split(/\s*[-–]\s*/).map(weekdayNumber);
  if (first < 0 || last < 0 || extra.length > 0) return undefined;
  return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, offset) => (first + offset) % 7);
}, "is not a weekday. Write them like Sat|Sun or Mon-Fri, or leave the cell blank for every day.");

export const weekdays = list(weekdayRange, /[|,;]/).transform((ranges) => [...new Set(ranges.flat())]);
