import { addDays } from "@park/domain/time/park-time";
import type { ParkDate } from "@park/domain/time/time-schema";
import moment from "moment";
import { t } from "@/i18n/i18n";

const FORMATS = {
  /** Saturday, March 13 */
  long: "dddd, MMMM D",
  /** Saturday, March 13, 2027 */
  full: "dddd, MMMM D, YYYY",
  /** Sat, Mar 13 */
  short: "ddd, MMM D",
  monthDay: "MMM D",
  monthYear: "MMMM YYYY",
  weekday: "ddd",
};

/** A park date has no time zone, so it reads the same wherever the phone is. */
export function formatDate(date: ParkDate, format: keyof typeof FORMATS = "long"): string {
  return moment.utc(Date.parse(date)).format(FORMATS[format]);
}

/** "Today", "Tomorrow" or the date. */
export function formatDay(date: ParkDate, today: ParkDate, format: keyof typeof FORMATS = "long"): string {
  if (date === today) return t("common.today");
  if (date === addDays(today, 1)) return t("common.tomorrow");
  return formatDate(date, format);
}

/** "tomorrow" or the date, for a day ahead that is named within a sentence. */
export function formatDayInSentence(date: ParkDate, today: ParkDate): string {
  return date === addDays(today, 1) ? t("common.tomorrow").toLowerCase() : formatDate(date);
}

/** Something that happened on this phone, by this phone's clock: "Mar 13, 14:05". */
export function formatInstant(instant: number | string): string {
  return moment(instant).format("MMM D, HH:mm");
}

/** "Sat, Mar 13 – Sun, Mar 21", or the one day. A line breaks only between the two. */
export function formatDateRange(first: ParkDate, last: ParkDate): string {
  return [...new Set([first, last])].map((date) => formatDate(date, "short").replaceAll(" ", "\u00a0")).join(" – ");
}
