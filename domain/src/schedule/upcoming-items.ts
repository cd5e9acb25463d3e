import { scheduleOn } from "../content/content-lookup";
import type { ScheduleItem } from "../content/content-schema";
import type { ParkContent } from "../content/sync-schema";
import { addDays, type ParkMoment } from "../time/park-time";

/** Whatever repeats weekly comes round again within this many days, today included. */
const DAYS_TO_SEARCH = 8;

/** The next `count` wanted items that have yet to start and are not cancelled. Reads no more days than it needs. */
export function findUpcoming(
  { schedule }: Pick<ParkContent, "schedule">,
  now: ParkMoment,
  isWanted: (item: ScheduleItem) => boolean,
  count: number,
): ScheduleItem[] {
  const found: ScheduleItem[] = [];
  for (let ahead = 0; ahead < DAYS_TO_SEARCH && found.length < count; ahead++) {
    const items = scheduleOn(schedule, addDays(now.date, ahead));
    found.push(...items.filter((item) => isWanted(item) && !item.cancelled && (ahead > 0 || item.start >= now.time)));
  }
  return found.slice(0, count);
}
