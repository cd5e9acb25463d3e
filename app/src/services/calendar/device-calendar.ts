import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import moment from "moment";
import { Platform } from "react-native";
import type { CalendarEntry, CalendarOutcome } from "./calendar-entry";

/** Opens the system's own form, filled in. */
export async function addToCalendar(entry: CalendarEntry): Promise<CalendarOutcome> {
  const needsPermission = Platform.OS === "ios" && parseInt(Platform.Version, 10) < 17;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return "denied";

  await createEventInCalendarAsync({
    title: entry.title,
    notes: entry.description,
    location: entry.location,
    allDay: true,
    // A calendar may read an all-day instant in the phone's zone or in UTC. Midday here is the same day in both.
    startDate: moment(`${entry.startDate}T12:00`).toDate(),
    endDate: moment(`${entry.endDate}T12:01`).toDate(),
  });
  return "offered";
}
