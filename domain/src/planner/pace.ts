import { METERS_PER_MINUTE } from "../paths/walking-time";
import type { Pace } from "./itinerary-schema";

/** `speed` is a share of the map's walking speed; `stayMinutes` is spent at a place that names no time of its own. */
export const PACES: Record<Pace, { speed: number; stayMinutes: number }> = {
  relaxed: { speed: 0.75, stayMinutes: 15 },
  steady: { speed: 1, stayMinutes: 10 },
  brisk: { speed: 1.25, stayMinutes: 7 },
};

export function exactWalkMinutes(meters: number, pace: Pace): number {
  return meters / (METERS_PER_MINUTE * PACES[pace].speed);
}
