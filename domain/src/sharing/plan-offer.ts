import type { ScheduleItem } from "../content/content-schema";
import type { ParkMoment } from "../time/park-time";

export interface OfferedItem {
  item: ScheduleItem;
  /** Only an `open` item can be added. */
  status: "open" | "planned" | "cancelled" | "over";
  /** What the friend has already planned at the same time. */
  clashes: ScheduleItem[];
}

interface Receiver {
  schedule: readonly ScheduleItem[];
  plannedIds: ReadonlySet<string>;
  now: ParkMoment;
}

/** A shared plan as its receiver sees it, in time order, and how many of its items their schedule lacks. */
export function reviewPlan(itemIds: readonly string[], { schedule, plannedIds, now }: Receiver) {
  const offeredIds = new Set(itemIds);
  const planned = schedule.filter(({ id, cancelled }) => plannedIds.has(id) && !cancelled);

  function statusOf({ id, cancelled, date, end }: ScheduleItem): OfferedItem["status"] {
    if (cancelled) return "cancelled";
    if (plannedIds.has(id)) return "planned";
    return date + end <= now.date + now.time ? "over" : "open";
  }

  const items = schedule
    .filter(({ id }) => offeredIds.has(id))
    .sort((a, b) => (a.date + a.start).localeCompare(b.date + b.start))
    .map((item): OfferedItem => {
      const status = statusOf(item);
      const overlaps = (own: ScheduleItem) => own.date === item.date && own.start < item.end && item.start < own.end;
      return { item, status, clashes: status === "open" ? planned.filter(overlaps) : [] };
    });
  return { items, missingCount: offeredIds.size - items.length };
}
