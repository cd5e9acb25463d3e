import { and, count, gt, gte, lte, max } from "drizzle-orm";
import type { Database } from "../db/database";
import { ApiError } from "../http/api-error";
import { declines } from "./decline-tables";

const WINDOW_MS = 10 * 60_000;
const PAUSE_MS = 30_000;
/** In a rush, the orders of this long share one reading. Another server's decline is noticed that much later. */
const FRESH_MS = 100;

export type DeclineBrake = ReturnType<typeof createDeclineBrake>;

/**
 * Slows down someone who tries stolen cards: past its allowance of recent declines, an address must pause after each.
 * It is never locked out, because a whole park's visitors may share it. All servers count together.
 */
export function createDeclineBrake(db: Database, now: () => number, writeRateLimit: number) {
  // An operator raises the write limit when more visitors share an address, and they have more honest declines too.
  const allowance = Math.max(10, Math.floor(writeRateLimit / 12));
  const ago = (ms: number) => new Date(now() - ms);
  let reading: { takenAt: number; paused: Promise<Set<string>> } | undefined;

  async function readPausedAddresses(): Promise<Set<string>> {
    const rows = await db
      .select({ address: declines.address })
      .from(declines)
      // A demo's clock can be set back, which leaves declines in its future.
      .where(and(gt(declines.at, ago(WINDOW_MS)), lte(declines.at, ago(0))))
      .groupBy(declines.address)
      .having(and(gte(count(), allowance), gt(max(declines.at), ago(PAUSE_MS))));
    return new Set(rows.map(({ address }) => address));
  }

  return {
    async check(address: string): Promise<void> {
      if (!reading || Math.abs(now() - reading.takenAt) >= FRESH_MS) {
        reading = { takenAt: now(), paused: readPausedAddresses() };
        reading.paused.catch(() => (reading = undefined));
      }
      if ((await reading.paused).has(address)) {
        throw new ApiError(429, "rate_limited", "Too many cards were declined. Try again in half a minute.");
      }
    },
    async record(address: string): Promise<void> {
      await db.insert(declines).values({ address, at: new Date(now()) });
      reading = undefined;
    },
    async forgetOld(): Promise<void> {
      await db.delete(declines).where(lte(declines.at, ago(WINDOW_MS)));
    },
  };
}
