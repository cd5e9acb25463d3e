import { z } from "zod";
import { addDays, type ParkMoment } from "./park-time";
import { clockTimeSchema, type ParkDate, parkDateSchema } from "./time-schema";

const openDaySchema = z.object({
  date: parkDateSchema,
  open: z.literal(true),
  openTime: clockTimeSchema,
  closeTime: clockTimeSchema,
});
export type OpenDay = z.infer<typeof openDaySchema>;

export const dayHoursSchema = z.discriminatedUnion("open", [
  openDaySchema,
  z.object({ date: parkDateSchema, open: z.literal(false), openTime: z.null(), closeTime: z.null() }),
]);
export type DayHours = z.infer<typeof dayHoursSchema>;

/** How far ahead open days and the schedule are published, and tickets sold. */
export const DAYS_AHEAD = 365;

export type OpeningStatus =
  | { state: "open" | "notYetOpen"; today: OpenDay }
  | { state: "closedToday" | "closedForTheDay" | "unknown"; next: OpenDay | undefined };

export function findOpenDay(days: readonly DayHours[], date: ParkDate): OpenDay | undefined {
  const day = days.find((candidate) => candidate.date === date);
  return day?.open ? day : undefined;
}

/** The days on which a visit can still be made, in order. Today counts until closing time. */
export function visitableDays(days: readonly DayHours[], now: ParkMoment): OpenDay[] {
  const lastDate = addDays(now.date, DAYS_AHEAD);
  return days
    .filter((day) => day.open)
    .filter((day) => day.date <= lastDate && (day.date === now.date ? now.time < day.closeTime : day.date > now.date));
}

export function openingStatus(days: readonly DayHours[], now: ParkMoment): OpeningStatus {
  const [next] = visitableDays(days, now);
  if (next?.date === now.date) return { state: now.time < next.openTime ? "notYetOpen" : "open", today: next };

  const today = days.find((day) => day.date === now.date);
  if (!today) return { state: "unknown", next };
  return { state: today.open ? "closedForTheDay" : "closedToday", next };
}
