export const MINUTE_MS = 60_000;

/** Park content changes rarely, so it is refreshed only when a screen opens on something older. */
export const CONTENT_STALE_MS = 6 * 60 * MINUTE_MS;

/** On the day of a visit, a cancelled show has to reach the phone before it would have started. */
export const VISIT_DAY_STALE_MS = 5 * MINUTE_MS;

/** A request fails after this long, and a retry button replaces the spinner. */
export const REQUEST_TIMEOUT_MS = 15_000;
