import { findScheduleChanges, haveChoicesChanged, type ScheduleChange } from "@park/domain/planner/changes";
import { fitsHours } from "@park/domain/planner/day-options";
import type { Itinerary } from "@park/domain/planner/itinerary-schema";
import { findNextStop, toTimeline } from "@park/domain/planner/timeline";
import type { Format } from "@park/domain/text/format";
import { findOpenDay } from "@park/domain/time/opening-hours";
import { toMinutesOfDay } from "@park/domain/time/park-time";
import { t } from "@/i18n/i18n";
import { useParkContent } from "../content/use-content";
import { useParkNow } from "../shell/use-park-now";
import { useFormat } from "../ui/use-format";
import { useDayChoices } from "./use-day-choices";

/** Running later than this is worth a replan. */
const BEHIND_MINUTES = 15;

export type DayStatus = ReturnType<typeof useDayStatus>;

/** Compares an itinerary with the time now, the park's latest content and the visitor's latest choices. */
export function useDayStatus(itinerary: Itinerary) {
  const format = useFormat();
  const park = useParkContent();
  const now = useParkNow();
  const { date, options } = itinerary;
  const choices = useDayChoices(date);
  const timeline = toTimeline(itinerary);
  const day = findOpenDay(park.parkInfo.openDays, date);

  const minute = toMinutesOfDay(now.time);
  const isToday = date === now.date;
  const isOver = date < now.date || (isToday && now.time >= options.leave);
  const next = isToday && !isOver ? findNextStop(timeline, minute) : undefined;
  // A past day's shows are no longer in the content, and that must not be reported as a change.
  const changes = isOver
    ? []
    : findScheduleChanges(itinerary, park).filter(({ stop }) => {
        return !isToday || minute < stop.opens + stop.minutes;
      });

  function listParkNews(): string[] {
    if (!day) return [t("planner.alerts.closed")];
    const hours = format.timeRange(day.openTime, day.closeTime);
    return [
      ...(fitsHours(options, day) ? [] : [t("planner.alerts.hours", { hours })]),
      ...changes.map((change) => describeChange(change, format)),
    ];
  }

  function findAdvice(): string | undefined {
    if (haveChoicesChanged(itinerary, choices)) return t("planner.alerts.choices");
    const overruns = timeline.stops.some(({ stop, lateMinutes }) => stop.status === "pending" && lateMinutes > 0);
    if (overruns || (timeline.spareMinutes < 0 && timeline.stops.length > 0)) return t("planner.alerts.overrun");
    const behind = next ? minute - next.ends : 0;
    return behind >= BEHIND_MINUTES ? t("planner.alerts.behind", { time: format.duration(behind) }) : undefined;
  }

  return {
    timeline,
    next,
    changes,
    /** The park's hours, while the day can still be replanned. */
    replannableDay: isOver ? undefined : day,
    hasBegun: isToday && now.time >= options.arrive,
    /** `parkNews` lists what the park has changed. `advice` gives any other reason to replan. */
    parkNews: isOver ? [] : listParkNews(),
    advice: isOver ? undefined : findAdvice(),
  };
}

function describeChange(change: ScheduleChange, format: Format): string {
  const { title, opens, minutes } = change.stop;
  if (change.kind !== "moved") return t(`planner.alerts.${change.kind}`, { title, time: format.time(opens) });
  return t("planner.alerts.moved", {
    title,
    from: format.timeRange(opens, opens + minutes),
    to: format.timeRange(change.begins, change.ends),
  });
}
