import { LRUCache } from "lru-cache";
import { ApiError } from "../http/api-error";

const WINDOW_MS = 10 * 60_000;
const PAUSE_MS = 30_000;
const MOST_ADDRESSES = 10_000;

export type DeclineBrake = ReturnType<typeof createDeclineBrake>;

/**
 * Slows down someone who tries stolen cards: past its allowance of recent declines, an address must pause after each.
 * It is never locked out, because a whole park's visitors may share it. Like the write limit, each server counts alone.
 */
export function createDeclineBrake(now: () => number, writeRateLimit: number) {
  // An operator raises the write limit when more visitors share an address, and they have more honest declines too.
  const allowance = Math.max(10, Math.floor(writeRateLimit / 12));
  const declineTimes = new LRUCache<string, number[]>({ max: MOST_ADDRESSES });
  const latestFirst = (address: string) => declineTimes.get(address)?.filter((at) => at > now() - WINDOW_MS) ?? [];

  return {
    check(address: string): void {
      const recent = latestFirst(address);
      const [latest = 0] = recent;
      if (recent.length >= allowance && now() < latest + PAUSE_MS) {
        throw new ApiError(429, "rate_limited", "Too many cards were declined. Try again in half a minute.");
      }
    },
    record(address: string): void {
      declineTimes.set(address, [now(), ...latestFirst(address)]);
    },
  };
}
