import { byStartTime } from "../content/content-lookup";
import type { ScheduleItem } from "../content/content-schema";
import { findOverlaps, type PlanEntry } from "../plan/plan-entries";
import type { ParkMoment } from "../time/park-time";

export interface OfferedItem {
  item: ScheduleItem;
  /** Only an `open` item can be added. */
  status: "open" | "planned" | "cancelled" | "over";
  /** What the friend has already planned at the same time. */
  clashes: PlanEntry[];
}

interface Receiver {
  schedule: readonly ScheduleItem[];
  plan: readonly PlanEntry[];
  now: ParkMoment;
}

/** A shared plan as its receiver sees it, in time order, and how many of its items their schedule lacks. */
export function reviewPlan(itemIds: readonly string[], { schedule, plan, now }: Receiver) {
  const offeredIds = new Set(itemIds);
  const plannedIds = new Set(plan.map(({ id }) => id));

  function statusOf({ id, cancelled, date, end }: ScheduleItem): OfferedItem["status"] {
    if (cancelled) return "cancelled";
    if (plannedIds.has(id)) return "planned";
    return date + end <= now.date + now.time ? "over" : "open";
  }

  const items = schedule
    .filter(({ id }) => offeredIds.has(id))
    .sort(byStartTime)
    .map((item): OfferedItem => {
      const status = statusOf(item);
      return { item, status, clashes: status === "open" ? findOverlaps(item, plan) : [] };
    });
  return { items, missingCount: offeredIds.size - items.length };
}
