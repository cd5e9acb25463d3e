// A browser tells only its language, so both settings are what is usual for that. In a browser, expo-localization
// reports neither.

const REGIONS_WITH_MILES = ["US", "GB", "LR", "MM"];

export function uses24HourClock(): boolean {
  return new Intl.DateTimeFormat(navigator.language, { hour: "numeric" }).resolvedOptions().hour12 === false;
}

export function usesMeters(): boolean {
  return !REGIONS_WITH_MILES.includes(new Intl.Locale(navigator.language).maximize().region ?? "US");
}
