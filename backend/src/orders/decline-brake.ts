import { and, desc, eq, gt, lte } from "drizzle-orm";
import type { Database } from "../db/database";
import { placeholders } from "../db/placeholders";
import { ApiError } from "../http/api-error";
import { declines } from "./order-tables";

const WINDOW_MS = 10 * 60_000;
const PAUSE_MS = 30_000;

export type DeclineBrake = ReturnType<typeof createDeclineBrake>;

/**
 * Slows down someone who tries stolen cards: past its allowance of recent declines, an address must pause after each.
 * It is never locked out, because a whole park's visitors may share it.
 */
export function createDeclineBrake(db: Database, now: () => number, writeRateLimit: number) {
  // An operator raises the write limit when more visitors share an address, and they have more honest declines too.
  const allowance = Math.max(10, Math.floor(writeRateLimit / 12));
  const windowStart = () => new Date(now() - WINDOW_MS);
  const wanted = placeholders("address", "since");
  const recentDeclines = db
    .select({ at: declines.at })
    .from(declines)
    .where(and(eq(declines.address, wanted.address), gt(declines.at, wanted.since)))
    .orderBy(desc(declines.at))
    .limit(allowance)
    .prepare("recent_declines");

  return {
    async check(address: string): Promise<void> {
      const recent = await recentDeclines.execute({ address, since: windowStart() });
      const [latest] = recent;
      if (latest && recent.length === allowance && now() < latest.at.getTime() + PAUSE_MS) {
        throw new ApiError(429, "rate_limited", "Too many cards were declined. Try again in half a minute.");
      }
    },
    async record(address: string): Promise<void> {
      await db.insert(declines).values({ address, at: new Date(now()) });
    },
    async forgetOld(): Promise<void> {
      await db.delete(declines).where(lte(declines.at, windowStart()));
    },
  };
}
