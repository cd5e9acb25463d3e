import { byStartTime, findById, scheduleOn } from "../content/content-lookup";
import type { ScheduleItem, ScheduleType } from "../content/content-schema";
import type { ParkContent } from "../content/sync-schema";
import type { LatLng } from "../geo/lat-lng";
import type { ParkMoment } from "../time/park-time";
import type { ClockTime, ParkDate } from "../time/time-schema";
import type { Meeting, PlanItem } from "./plan-schema";

/** A starred item or a meeting point, as the park's content has it now. */
export interface PlanEntry {
  /** The schedule item's id, or the meeting's. */
  id: string;
  type: ScheduleType | "meeting";
  /** For a meeting, its note, which may be empty. */
  title: string;
  date: ParkDate;
  start: ClockTime;
  /** A meeting ends when it starts. */
  end: ClockTime;
  /** `withdrawn` is an item that has vanished from the timetable. */
  status: "on" | "cancelled" | "withdrawn";
  movedFrom?: ClockTime;
  showId?: string;
  mapPointId?: string;
  /** Set for meetings only. */
  position?: LatLng;
  reminderId?: string;
}

export function toPlanItem(item: ScheduleItem, addedAt: string): PlanItem {
  const { id, date, title, type, start, end, showId, mapPointId } = item;
  return {
    scheduleItemId: id,
    date,
    addedAt,
    reminderId: id,
    asStarred: { title, type, start, end, showId, mapPointId },
  };
}

/** The whole plan in order of date and time. */
export function listPlanEntries(
  items: readonly PlanItem[],
  meetings: readonly Meeting[],
  content: ParkContent,
): PlanEntry[] {
  return [...items.map((item) => starredEntry(item, content)), ...meetings.map(meetingEntry)].sort(byStartTime);
}

function starredEntry({ scheduleItemId: id, date, reminderId, asStarred }: PlanItem, content: ParkContent): PlanEntry {
  const current = findById(scheduleOn(content.schedule, date), id);
  if (!current) {
    // Past days are not in the content, so a missing item from one of them does not count as withdrawn.
    const [firstDay] = content.parkInfo.openDays;
    const isPast = firstDay !== undefined && date < firstDay.date;
    return { ...asStarred, id, date, reminderId, status: isPast ? "on" : "withdrawn" };
  }

  const { cancelled, ...item } = current;
  const movedFrom = item.start === asStarred.start ? undefined : asStarred.start;
  return { ...item, reminderId, movedFrom, status: cancelled ? "cancelled" : "on" };
}

function meetingEntry({ id, date, time, note, position, mapPointId, reminderId }: Meeting): PlanEntry {
  return {
    id,
    type: "meeting",
    title: note,
    date,
    start: time,
    end: time,
    status: "on",
    position,
    mapPointId,
    reminderId,
  };
}

type TimeSlot = Pick<PlanEntry, "id" | "date" | "start" | "end">;

/** A meeting, which has no length, is running for the minute at which it starts. */
export function slotTiming({ date, start, end }: TimeSlot, now: ParkMoment): "ahead" | "running" | "over" {
  if (date !== now.date) return date > now.date ? "ahead" : "over";
  if (now.time < start) return "ahead";
  return now.time < end || now.time === start ? "running" : "over";
}

/** The entries that are still on and share some time with `slot`. One ending as the other starts is no overlap. */
export function findOverlaps(slot: TimeSlot, entries: readonly PlanEntry[]): PlanEntry[] {
  return entries.filter(
    (entry) =>
      entry.id !== slot.id &&
      entry.status === "on" &&
      entry.date === slot.date &&
      (entry.start === slot.start || (entry.start < slot.end && slot.start < entry.end)),
  );
}
