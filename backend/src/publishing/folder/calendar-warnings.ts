import type { OpenDay } from "@park/domain/time/opening-hours";
import { ticketTypesOnSale } from "@park/domain/orders/pricing";
import { entryTime } from "@park/domain/orders/ticket-rules";
import { PLAIN_FORMAT } from "@park/domain/text/format";
import type { ClockTime, ParkDate } from "@park/domain/time/time-schema";
import { changedTimes, expandEvents, expandHours, isYearly, recursOn } from "../../content/park-calendar";
import type { ParkSource } from "../../content/park-source";
import type { Problems } from "./problems";
import type { Table } from "./read-table";

type CalendarTables = {
  [Name in "hours" | "timetable" | "changes" | "attractions" | "events"]: Table<ParkSource[Name][number]>;
} & { tickets: Table<ParkSource["ticketTypes"][number]> };

const isOutside = (day: OpenDay, start: ClockTime = day.openTime, end: ClockTime = day.closeTime) =>
  start < day.openTime || start >= day.closeTime || end > day.closeTime || end <= day.openTime;

const hoursOn = ({ date, openTime, closeTime }: OpenDay) =>
  `${PLAIN_FORMAT.date(date, "monthDay")}, when the park is open ${PLAIN_FORMAT.timeRange(openTime, closeTime)}`;

/** Notes whatever takes place in the coming year while the park is closed. */
export function warnAboutCalendar(tables: CalendarTables, today: ParkDate, problems: Problems): void {
  const { hours, timetable, changes, attractions, events, tickets } = tables;
  const days = expandHours(hours.rows, today);
  const openDays = days.filter((day) => day.open);

  function warnAboutRows<Row>(table: Table<Row>, column: keyof Row & string, doubt: (row: Row) => string | undefined) {
    table.rows.forEach((values, index) => {
      const message = doubt(values);
      const at = { file: table.file, row: table.rowNumbers[index], column, value: String(values[column]) };
      if (message) problems.warn(at, message);
    });
  }

  const usualById = new Map(timetable.rows.map((row) => [row.id, row]));
  warnAboutRows(changes, "date", (change) => {
    const { date, timetableId, cancelled } = change;
    const usual = usualById.get(timetableId);
    if (!usual) return undefined;
    if (!isYearly(date) && !recursOn(usual, date)) return `is not a day on which ${timetableId} runs.`;
    const { start, end } = changedTimes(usual, change);
    const day = openDays.find((candidate) => candidate.date.endsWith(date));
    if (cancelled || !day || !isOutside(day, start, end)) return undefined;
    return `moves ${timetableId} outside opening hours: to ${PLAIN_FORMAT.timeRange(start, end)} on ${hoursOn(day)}.`;
  });

  if (openDays.length === 0) {
    if (days.length + timetable.rows.length === 0) return;
    problems.warn({ file: hours.file }, "opens the park on no day of the coming year, so there is no schedule.");
    return;
  }

  warnAboutRows(timetable, "id", (item) => {
    const [first, ...others] = openDays.filter(
      (day) => isOutside(day, item.start, item.end) && recursOn(item, day.date),
    );
    const more = others.length > 0 ? `, and on ${others.length} more of its days` : "";
    const times = PLAIN_FORMAT.timeRange(item.start, item.end);
    return first && `is outside opening hours at ${times} on ${hoursOn(first)}${more}.`;
  });
  // Times that fit on some days are fine, as summer hours do in a park that closes earlier in winter.
  warnAboutRows(attractions, "id", ({ openTime, closeTime }) =>
    openDays.every((day) => isOutside(day, openTime, closeTime))
      ? "has times that are outside opening hours on every day."
      : undefined,
  );
  warnAboutRows(tickets, "id", (type) => {
    const { entryFrom } = type;
    const day = openDays.find(
      ({ date, closeTime }) =>
        entryFrom && entryTime(entryFrom, closeTime) >= closeTime && ticketTypesOnSale([type], date).length > 0,
    );
    return day && `has an entryFrom that is not before closing on ${hoursOn(day)}.`;
  });
  warnAboutRows(events, "id", (event) => {
    const missed = expandEvents([event], today).find(({ startDate, endDate }) => {
      const during = days.filter(({ date }) => date >= startDate && date <= endDate);
      return during.length > 0 && during.every((day) => !day.open);
    });
    return missed && `is on ${PLAIN_FORMAT.date(missed.startDate, "monthDay")}, when the park is closed.`;
  });
}
