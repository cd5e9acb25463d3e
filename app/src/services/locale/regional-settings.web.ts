// A browser tells only its locale, so both settings are what is usual there. expo-localization reports neither.

const REGIONS_WITH_MILES = ["US", "GB", "LR", "MM"];

/** Not from `navigator.language`, which on Linux can be a tag that `Intl` rejects, such as "en-US@posix". */
const readLocale = () => new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions();

export function uses24HourClock(): boolean {
  return readLocale().hour12 === false;
}

export function usesMeters(): boolean {
  return !REGIONS_WITH_MILES.includes(new Intl.Locale(readLocale().locale).maximize().region ?? "US");
}
