import { byStartTime } from "../content/content-lookup";
import type { ScheduleItem } from "../content/content-schema";
import { findOverlaps, type PlanEntry } from "../schedule/plan-entries";
import type { ParkMoment } from "../time/park-time";
import type { MeetingShare, PlanShare } from "./share-schema";
import { idOfMeeting } from "./shared-meeting";

export interface OfferedEntry {
  entry: PlanEntry;
  /** Only an `open` entry can be added. */
  status: "open" | "planned" | "cancelled" | "over";
  /** What the friend has already planned at the same time. */
  clashes: PlanEntry[];
}

interface Receiver {
  schedule: readonly ScheduleItem[];
  plan: readonly PlanEntry[];
  now: ParkMoment;
}

function itemEntry({ cancelled, ...item }: ScheduleItem): PlanEntry {
  return { ...item, status: cancelled ? "cancelled" : "on" };
}

function meetingEntry(meeting: MeetingShare): PlanEntry {
  const { note: title, date, time, mapPointId } = meeting;
  return { id: idOfMeeting(meeting), type: "meeting", title, date, start: time, end: time, mapPointId, status: "on" };
}

/** A shared plan as its receiver sees it, in time order, and how many of its items their schedule lacks. */
export function reviewPlan({ itemIds, meetings = [] }: PlanShare, { schedule, plan, now }: Receiver) {
  const offeredIds = new Set(itemIds);
  const plannedIds = new Set(plan.map(({ id }) => id));

  function statusOf({ id, status, date, end }: PlanEntry): OfferedEntry["status"] {
    if (status === "cancelled") return "cancelled";
    if (plannedIds.has(id)) return "planned";
    return date + end <= now.date + now.time ? "over" : "open";
  }

  const items = schedule.filter(({ id }) => offeredIds.has(id));
  const offered = [...items.map(itemEntry), ...meetings.map(meetingEntry)]
    .sort(byStartTime)
    .map((entry): OfferedEntry => {
      const status = statusOf(entry);
      return { entry, status, clashes: status === "open" ? findOverlaps(entry, plan) : [] };
    });
  return { offered, missingCount: offeredIds.size - items.length };
}
