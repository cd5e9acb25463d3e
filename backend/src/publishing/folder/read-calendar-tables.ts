import { scheduleTypeSchema } from "@park/domain/content/content-schema";
import { z } from "zod";
import { changedTimes, isYearly, recursOn } from "../park-calendar";
import type { ParkSource, Recurrence } from "../park-source";
import { calendarDay, time, weekdays } from "./calendar-cells";
import { id, oneOf, reference, text, yesOrNo, type KnownIds } from "./cells";
import type { ParkFolder } from "./park-folder";
import { mapRows, readTable, type Table } from "./read-table";
import { addProblem, bothOrNeither, datesInOrder, timesInOrder } from "./row-rules";

/** Each row can become 366 items that every phone stores. */
const MAX_TIMETABLE_ROWS = 500;

const recurrence = { from: calendarDay.optional(), to: calendarDay.optional(), weekdays };

function checkSeason(row: Recurrence, context: z.RefinementCtx): void {
  const { from, to } = row;
  if (![from, to].some((day) => day && isYearly(day))) datesInOrder("from", "to")(row, context);
  else if (!from || !to) bothOrNeither("from", "to")(row, context);
  else if (isYearly(from) !== isYearly(to))
    addProblem(context, "to", "is not written as from is. Give both a year, or neither.");
}

export function readHours(folder: ParkFolder) {
  const schema = z
    .object({ ...recurrence, openTime: time.optional(), closeTime: time.optional() })
    .superRefine(checkSeason)
    .superRefine(bothOrNeither("openTime", "closeTime"))
    .superRefine(timesInOrder("openTime", "closeTime"));
  return readTable(folder, "hours.csv", schema);
}

export async function readTimetable(folder: ParkFolder, places: KnownIds, shows: Table<ParkSource["shows"][number]>) {
  const schema = z
    .object({
      id,
      title: text,
      type: oneOf(scheduleTypeSchema.options),
      start: time,
      end: time,
      ...recurrence,
      showId: reference(shows).optional(),
      mapPointId: reference(places).optional(),
    })
    .superRefine(checkSeason)
    .superRefine(timesInOrder("start", "end"));
  const table = await readTable(folder, "timetable.csv", schema, MAX_TIMETABLE_ROWS);
  const stages = new Map<string | undefined, string>(shows.rows.map((show) => [show.id, show.mapPointId]));
  return mapRows(table, (row) => ({ ...row, mapPointId: row.mapPointId ?? stages.get(row.showId) }));
}

export async function readChanges(folder: ParkFolder, timetable: Table<ParkSource["timetable"][number]>) {
  const seen = new Set<string>();
  const schema = z
    .object({
      timetableId: reference(timetable),
      date: calendarDay,
      cancelled: yesOrNo.optional(),
      start: time.optional(),
      end: time.optional(),
    })
    .superRefine((change, context) => {
      const { timetableId, date } = change;
      if (change.cancelled === undefined && !change.start && !change.end) {
        addProblem(context, "cancelled", "is empty, and there is no new time. Write true, or a new start.");
      }
      const usual = timetable.rows.find((row) => row.id === timetableId);
      if (!usual) return;
      timesInOrder("start", "end")(changedTimes(usual, change), context);
      if (seen.has(`${timetableId} ${date}`)) {
        addProblem(context, "date", `has two changes to ${timetableId}. Keep one of them.`);
      } else if (!isYearly(date) && !recursOn(usual, date)) {
        folder.problems.warn(
          { file: "changes.csv", column: "date", value: date },
          `is not a day on which ${timetableId} runs.`,
        );
      }
      seen.add(`${timetableId} ${date}`);
    });
  return mapRows(await readTable(folder, "changes.csv", schema), (row) => ({
    ...row,
    cancelled: row.cancelled ?? false,
  }));
}
