import type { ClockTime } from "@park/domain/time/time-schema";

export function formatTimeRange(start: ClockTime, end: ClockTime): string {
  return `${start}–${end}`;
}
