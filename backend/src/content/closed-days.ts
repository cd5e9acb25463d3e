import type { DayHours } from "@park/domain/time/opening-hours";
import type { ParkDate } from "@park/domain/time/time-schema";
import { gte, inArray, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { closedDays, publishedPark } from "./content-tables";
import { expandHours, isYearly, recursOn } from "./park-calendar";
import type { ParkSource } from "./park-source";

/** From today on, the record follows the hours, so a day that reopens is forgotten. A day that has passed is kept. */
export async function recordClosedDays(db: Database, hours: ParkSource["hours"], today: ParkDate): Promise<void> {
  const rows = expandHours(hours, today).flatMap(({ date, open }) => (open ? [] : { date }));
  await db.delete(closedDays).where(gte(closedDays.date, today));
  if (rows.length > 0) await db.insert(closedDays).values(rows).onConflictDoNothing();
}

/**
 * A storm may be written down the morning after. Only a row that names its dates in full counts, because a new weekly
 * or yearly rule says nothing about what happened before it was published.
 */
function isClosedByItsOwnRow(hours: ParkSource["hours"], date: ParkDate): boolean {
  const row = hours.findLast((each) => recursOn(each, date));
  return Boolean(row?.from && row.to && !isYearly(row.from) && row.weekdays.length === 0 && !row.openTime);
}

/** Those of `dates` on which the park is or was closed. It asks the database only about days outside the `calendar`. */
export async function findClosedDays(db: Database, calendar: DayHours[], dates: ParkDate[]): Promise<ParkDate[]> {
  const listed = calendar.filter(({ date }) => dates.includes(date));
  const unlisted = dates.filter((date) => !listed.some((day) => day.date === date));
  const closed = listed.flatMap(({ date, open }) => (open ? [] : date));
  if (unlisted.length === 0) return closed;

  const recorded = await db.select().from(closedDays).where(inArray(closedDays.date, unlisted));
  // A closure written afterwards is read and not recorded, so that correcting a mistyped row undoes it.
  const [park] = await db
    .select({ hours: sql<ParkSource["hours"]>`${publishedPark.source} -> 'hours'` })
    .from(publishedPark);
  const writtenAfterwards = unlisted.filter((date) => isClosedByItsOwnRow(park?.hours ?? [], date));
  return [...closed, ...recorded.map(({ date }) => date), ...writtenAfterwards];
}
