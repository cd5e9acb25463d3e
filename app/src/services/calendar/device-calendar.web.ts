import { addDays } from "@park/domain/time/park-time";
import type { ParkDate } from "@park/domain/time/time-schema";
import type { DateArray } from "ics";
import type { CalendarEntry, CalendarOutcome } from "./calendar-entry";
import { download } from "../sharing/download";

const toDay = (date: ParkDate) => date.split("-").map(Number) as DateArray;

export async function addToCalendar({ id, startDate, endDate, ...words }: CalendarEntry): Promise<CalendarOutcome> {
  // Fetched when first needed, since the ticket screen would otherwise put it into every start.
  const { createEvent } = await import("ics");
  const { error, value } = createEvent({
    ...words,
    // The same each time, so that a second import updates the first.
    uid: `${id}-${startDate}@${window.location.hostname}`,
    start: toDay(startDate),
    // In iCalendar, the end is the first day that is not included.
    end: toDay(addDays(endDate, 1)),
  });
  if (!value) throw new Error("The event could not be written as iCalendar.", { cause: error });
  download(new File([value], `${id}.ics`, { type: "text/calendar" }));
  return "offered";
}
