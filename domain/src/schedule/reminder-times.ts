import { toEpochMs } from "../time/park-time";
import type { PlanEntry } from "./plan-entries";

const REMINDER_LEAD_MINUTES = 15;

/** When an entry's reminder is due, in epoch milliseconds, by the park's clocks on that day. */
export function reminderTime({ date, start }: Pick<PlanEntry, "date" | "start">, timeZone: string): number {
  return toEpochMs({ date, time: start }, timeZone) - REMINDER_LEAD_MINUTES * 60_000;
}
