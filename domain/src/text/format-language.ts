/** All that differs between languages in times, dates and distances. Patterns are moment's. */
export const ENGLISH = {
  /** The moment locale that names the months, the weekdays, and AM and PM. */
  locale: "en",
  today: "Today",
  tomorrow: "Tomorrow",
  tomorrowInSentence: "tomorrow",
  /** For each style, the pattern for this year and the pattern for any other. */
  dates: {
    long: ["dddd, MMMM D", "dddd, MMMM D, YYYY"],
    short: ["ddd, MMM D", "ddd, MMM D, YYYY"],
    monthDay: ["MMM D", "MMM D, YYYY"],
    // Tickets and keepsakes are read again in later years, so these two always name theirs.
    full: ["dddd, MMMM D, YYYY"],
    stamp: ["MMMM D, YYYY"],
    monthYear: ["MMMM YYYY"],
    weekday: ["ddd"],
  } satisfies Record<string, [thisYear: string, otherYear?: string]>,
  units: { feet: "ft", miles: "mi", meters: "m", kilometers: "km", minutes: "min", hours: "hr" },
};

export type FormatLanguage = typeof ENGLISH;
export type DateStyle = keyof FormatLanguage["dates"];
