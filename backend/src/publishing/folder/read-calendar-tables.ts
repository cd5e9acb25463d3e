import { scheduleTypeSchema } from "@park/domain/content/content-schema";
import { z } from "zod";
import { changedTimes, isYearly } from "../../content/park-calendar";
import { MAX_TIMETABLE_ROWS, type ParkSource, type Recurrence } from "../../content/park-source";
import { calendarDay, time, weekdays } from "./calendar-cells";
import { capacity, id, oneOf, reference, text, yesOrNo, type KnownIds } from "./cells";
import type { ParkFolder } from "./park-folder";
import { mapRows, readTable, type Table } from "./read-table";
import { before, bothOrNeither, emptyUnlike, notAfter, rowRule, timesInOrder } from "./row-rules";

const recurrence = { from: calendarDay.optional(), to: calendarDay.optional(), weekdays };

/** Dates may leave either end open. A yearly season needs both, and may span New Year. */
const soundSeason = rowRule<Pick<Recurrence, "from" | "to">>(["from", "to"], ({ from, to }, complain) => {
  if (from && to) {
    if (isYearly(from) !== isYearly(to)) complain("to", "is not written as from is. Give both a year, or neither.");
    else if (!isYearly(from) && to < from) complain("to", before("from", from));
  } else if (from && isYearly(from)) complain("to", emptyUnlike("from"));
  else if (to && isYearly(to)) complain("from", emptyUnlike("to"));
});

/** Whoever writes such a row most likely wants to limit the day, and would close it. */
const noCapacityWhenClosed = rowRule<ParkSource["hours"][number]>(
  ["openTime", "closeTime", "capacity"],
  (row, complain) => {
    if (row.capacity === undefined || row.openTime || row.closeTime) return;
    complain("capacity", "is on a row with no times, which closes the park. Fill in the times, or clear the capacity.");
  },
);

export function readHours(folder: ParkFolder) {
  const schema = z
    .object({ ...recurrence, openTime: time.optional(), closeTime: time.optional(), capacity: capacity.optional() })
    .check(
      soundSeason,
      bothOrNeither("openTime", "closeTime"),
      timesInOrder("openTime", "closeTime"),
      noCapacityWhenClosed,
    );
  return readTable(folder, "hours", schema);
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
    .check(soundSeason, timesInOrder("start", "end"));
  const table = await readTable(folder, "timetable", schema, MAX_TIMETABLE_ROWS);
  const stages = new Map<string | undefined, string>(shows.rows.map((show) => [show.id, show.mapPointId]));
  return mapRows(table, (row) => ({ ...row, mapPointId: row.mapPointId ?? stages.get(row.showId) }));
}

export async function readChanges(folder: ParkFolder, timetable: Table<ParkSource["timetable"][number]>) {
  const cells = z.object({
    timetableId: reference(timetable),
    date: calendarDay,
    cancelled: yesOrNo.optional(),
    start: time.optional(),
    end: time.optional(),
  });
  type Change = z.output<typeof cells>;
  const usualById = new Map(timetable.rows.map((row) => [row.id, row]));
  const seen = new Set<string>();

  const schema = cells.check(
    rowRule<Change>(["cancelled", "start", "end"], ({ cancelled, start, end }, complain) => {
      if (cancelled !== undefined || start || end) return;
      complain("cancelled", "is empty, and there is no new time. Write true, or a new start.");
    }),
    rowRule<Change>(["timetableId", "start", "end"], (change, complain) => {
      const usual = usualById.get(change.timetableId);
      const times = usual && changedTimes(usual, change);
      if (times && times.end <= times.start) complain("end", notAfter("start", times.start));
    }),
    rowRule<Change>(["timetableId", "date"], ({ timetableId, date }, complain) => {
      if (seen.has(`${timetableId} ${date}`)) complain("date", `has two changes to ${timetableId}. Keep one of them.`);
      seen.add(`${timetableId} ${date}`);
    }),
  );
  return mapRows(await readTable(folder, "changes", schema), (row) => ({ ...row, cancelled: row.cancelled ?? false }));
}
