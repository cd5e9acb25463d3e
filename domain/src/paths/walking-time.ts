/** About 4 km/h: a family's pace through a crowd, slower than the 5 km/h of street maps. */
export const METERS_PER_MINUTE = 65;

/** Rounded up, so that nobody who trusts it is late. */
export function walkingMinutes(meters: number): number {
  return Math.ceil(meters / METERS_PER_MINUTE);
}
