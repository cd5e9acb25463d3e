import { scheduleOn } from "../content/content-lookup";
import type { ScheduleItem } from "../content/content-schema";
import { toMeeting, toMeetingShare } from "../sharing/shared-meeting";
import { type ParkMoment, toMinutesOfDay } from "../time/park-time";
import type { ParkDate } from "../time/time-schema";
import { slotTiming, toPlanItem } from "../schedule/plan-entries";
import type { Meeting, PlanItem } from "../schedule/plan-schema";

export interface DayPlan {
  items: PlanItem[];
  meetings: Meeting[];
}

/** One day's stars and meeting points as they would be on another. `lost` names the stars that have no match there. */
export function carryPlan(
  plan: DayPlan,
  date: ParkDate,
  schedule: readonly ScheduleItem[],
  now: ParkMoment,
): DayPlan & { lost: string[] } {
  const open = scheduleOn(schedule, date).filter((item) => !item.cancelled && slotTiming(item, now) === "ahead");
  const matches: { star: PlanItem; match?: ScheduleItem }[] = [];
  for (const star of plan.items) {
    const free = open.filter((item) => !matches.some(({ match }) => match === item));
    matches.push({ star, match: findMatch(star, free) });
  }
  const meetings = plan.meetings.filter(({ time }) => date > now.date || time > now.time);

  return {
    items: matches.flatMap(({ star, match }) =>
      match ? { ...toPlanItem(match, star.addedAt), reminderId: star.reminderId && match.id } : [],
    ),
    meetings: meetings.map((meeting) => {
      const moved = toMeeting({ ...toMeetingShare(meeting), date }, meeting.addedAt);
      return { ...moved, reminderId: meeting.reminderId && moved.id };
    }),
    lost: matches.flatMap(({ star, match }) => (match ? [] : star.asStarred.title)),
  };
}

/** The same show or activity, at the time nearest to the starred one. */
function findMatch({ asStarred }: PlanItem, items: ScheduleItem[]): ScheduleItem | undefined {
  const minutesOff = ({ start }: ScheduleItem) => Math.abs(toMinutesOfDay(start) - toMinutesOfDay(asStarred.start));
  const same = items.filter(({ showId, title }) =>
    asStarred.showId ? showId === asStarred.showId : title === asStarred.title,
  );
  return same.sort((a, b) => minutesOff(a) - minutesOff(b))[0];
}
