import { getCalendars, getLocales } from "expo-localization";

export function uses24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock === true;
}

/** A British phone says "uk", and its owner walks in miles. */
export function usesMeters(): boolean {
  return getLocales()[0].measurementSystem === "metric";
}
