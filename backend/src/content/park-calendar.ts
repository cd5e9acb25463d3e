import type { ParkEvent, ScheduleItem } from "@park/domain/content/content-schema";
import type { Capacities } from "@park/domain/orders/capacities";
import { DAYS_AHEAD, type DayHours } from "@park/domain/time/opening-hours";
import { addDays, toClockTime, toMinutesOfDay, toParkMoment } from "@park/domain/time/park-time";
import type { ClockTime, ParkDate } from "@park/domain/time/time-schema";
import moment from "moment";
import type { ParkSource, Recurrence } from "./park-source";

const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

/** Whether a day is written "MM-DD", and so comes every year. */
export const isYearly = (day: string) => day.length === "MM-DD".length;

const withoutYear = (date: ParkDate) => date.slice("YYYY-".length);
const addYears = (date: ParkDate, years: number) => moment.utc(date).add(years, "years").format("YYYY-MM-DD");

export const todayIn = ({ info }: ParkSource, now: number) => toParkMoment(now, info.timeZone).date;

export function recursOn({ from, to, weekdays }: Recurrence, date: ParkDate): boolean {
  if (weekdays.length > 0 && !weekdays.includes(new Date(date).getUTCDay())) return false;
  const started = !from || from <= (isYearly(from) ? withoutYear(date) : date);
  const notEnded = !to || to >= (isYearly(to) ? withoutYear(date) : date);
  const spansNewYear = from && to && isYearly(from) && from > to;
  return spansNewYear ? started || notEnded : started && notEnded;
}

const comingDates = (today: ParkDate) => Array.from({ length: DAYS_AHEAD + 1 }, (_, offset) => addDays(today, offset));

/** A park that has published no hours has no days at all, so that the app does not call it closed. */
export function expandHours(hours: ParkSource["hours"], today: ParkDate): DayHours[] {
  if (hours.length === 0) return [];
  return comingDates(today).map((date) => {
    const { openTime, closeTime } = hours.findLast((row) => recursOn(row, date)) ?? {};
    return openTime && closeTime
      ? { date, open: true, openTime, closeTime }
      : { date, open: false, openTime: null, closeTime: null };
  });
}

/** A row of hours that gives no capacity keeps that of the rows above it, so that new hours never lift a limit. */
export function expandCapacities(
  { hours, ticketTypes }: Pick<ParkSource, "hours" | "ticketTypes">,
  today: ParkDate,
): Capacities {
  const limiting = hours.filter(({ capacity }) => capacity !== undefined);
  const limitsAmong = (entries: [string, number | null | undefined][]) =>
    Object.fromEntries(entries.filter((entry): entry is [string, number] => typeof entry[1] === "number"));
  return {
    days: limitsAmong(
      comingDates(today).map((date) => [date, limiting.findLast((row) => recursOn(row, date))?.capacity]),
    ),
    ticketTypes: limitsAmong(ticketTypes.map(({ id, capacity }) => [id, capacity])),
  };
}

export function expandSchedule(source: Pick<ParkSource, "timetable" | "changes">, days: DayHours[]): ScheduleItem[] {
  const changes = new Map(source.changes.map((change) => [`${change.timetableId} ${change.date}`, change]));
  const itemsOn = (date: ParkDate) =>
    source.timetable
      .filter((row) => recursOn(row, date))
      .map((row): ScheduleItem => {
        const { id, type, showId, title, mapPointId } = row;
        const change = changes.get(`${id} ${date}`) ?? changes.get(`${id} ${withoutYear(date)}`);
        const { start, end } = change ? changedTimes(row, change) : row;
        return {
          id: `${id}-${date}`,
          date,
          start,
          end,
          type,
          showId,
          title,
          mapPointId,
          cancelled: !!change?.cancelled,
        };
      });
  return days.filter((day) => day.open).flatMap((day) => itemsOn(day.date));
}

type Times = { start: ClockTime; end: ClockTime };

/** An item that is given only a new start keeps its length. */
export function changedTimes(usual: Times, { start = usual.start, end }: Partial<Times>): Times {
  const shiftedEnd = toMinutesOfDay(usual.end) + toMinutesOfDay(start) - toMinutesOfDay(usual.start);
  return { start, end: end ?? toClockTime(Math.min(shiftedEnd, LAST_MINUTE_OF_DAY)) };
}

/** The nearest occurrence of a yearly event has the event's own id, so that a link to it works year after year. */
export function expandEvents(events: ParkSource["events"], today: ParkDate): ParkEvent[] {
  const lastDate = addDays(today, DAYS_AHEAD);
  return events.flatMap(({ yearly, ...event }) => {
    if (!yearly) return event;
    const yearsSinceFirst = moment.utc(today).year() - moment.utc(event.startDate).year();
    return [yearsSinceFirst - 1, yearsSinceFirst, yearsSinceFirst + 1]
      .filter((years) => years >= 0)
      .map((years) => ({ startDate: addYears(event.startDate, years), endDate: addYears(event.endDate, years) }))
      .filter(({ startDate, endDate }) => endDate >= today && startDate <= lastDate)
      .map((dates, index) => ({ ...event, ...dates, id: index === 0 ? event.id : `${event.id}-${dates.startDate}` }));
  });
}

export function currentNotice(notice: ParkSource["info"]["notice"], today: ParkDate) {
  if (!notice) return undefined;
  // Counted from a leap year, 02-29 becomes the last day of any February.
  const until = isYearly(notice.until)
    ? addYears(`2000-${notice.until}`, moment.utc(today).year() - 2000)
    : notice.until;
  return until >= today ? { text: notice.text, until } : undefined;
}
