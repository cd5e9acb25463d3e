import type { ParkDate } from "../time/time-schema";
import type { ScheduleItem } from "./content-schema";

// Keyed by the collection itself: a sync replaces only the collections that changed, so the rest keep their index.
const rowsById = new WeakMap<readonly object[], Map<string, object>>();
const itemsByDate = new WeakMap<readonly ScheduleItem[], Map<ParkDate, ScheduleItem[]>>();

export function findById<Row extends { id: string }>(rows: readonly Row[], id: string | undefined): Row | undefined {
  const index = rowsById.get(rows) ?? new Map(rows.map((row) => [row.id, row]));
  rowsById.set(rows, index);
  return id === undefined ? undefined : (index.get(id) as Row | undefined);
}

/** One day's items by start time, cancelled ones included. */
export function scheduleOn(schedule: readonly ScheduleItem[], date: ParkDate): ScheduleItem[] {
  const days = itemsByDate.get(schedule) ?? new Map<ParkDate, ScheduleItem[]>();
  itemsByDate.set(schedule, days);
  const items = days.get(date) ?? schedule.filter((item) => item.date === date).sort(byStartTime);
  days.set(date, items);
  return items;
}

export function byStartTime(a: Timed, b: Timed): number {
  return `${a.date}${a.start}${a.id}` < `${b.date}${b.start}${b.id}` ? -1 : 1;
}

type Timed = Pick<ScheduleItem, "id" | "date" | "start">;
