import { and, eq, gt, lte, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { ApiError } from "../http/api-error";
import { guesses } from "./guess-tables";

/** The wait is short because a whole park shares one address. No one address can use up the guesses at an order. */
const MOST_MISSES = { address: 10, order: 25 };
const WINDOW_MS = 60_000;

export type GuessLimit = ReturnType<typeof createGuessLimit>;

/** Limits wrong guesses at an order. The counts are in the database, so all servers count together. */
export function createGuessLimit(db: Database, now: () => number) {
  return {
    /**
     * Runs `guess`, or throws `rate_limited`. It counts first, so that guesses sent together cannot pass the limit, and
     * takes the count back unless the guess found nothing.
     */
    async attempt<Found>(
      kind: keyof typeof MOST_MISSES,
      name: string,
      guess: () => Promise<Found | undefined>,
    ): Promise<Found | undefined> {
      const subject = `${kind} ${name}`;
      // In either direction, because a demo's clock can be set back.
      const isOver = sql`abs(extract(epoch from excluded.since - ${guesses.since})) * 1000 >= ${WINDOW_MS}`;
      const [counted] = await db
        .insert(guesses)
        .values({ subject, count: 1, since: new Date(now()) })
        .onConflictDoUpdate({
          target: guesses.subject,
          set: {
            count: sql`case when ${isOver} then 1 else ${guesses.count} + 1 end`,
            since: sql`case when ${isOver} then excluded.since else ${guesses.since} end`,
          },
          setWhere: sql`${isOver} or ${guesses.count} < ${MOST_MISSES[kind]}`,
        })
        .returning();
      if (!counted) throw new ApiError(429, "rate_limited", "Too many tries. Try again in a minute.");

      let missed = false;
      try {
        const found = await guess();
        missed = found === undefined;
        return found;
      } finally {
        if (!missed) {
          await db
            .update(guesses)
            .set({ count: sql`${guesses.count} - 1` })
            .where(and(eq(guesses.subject, subject), eq(guesses.since, counted.since), gt(guesses.count, 0)));
        }
      }
    },

    async forgetOld(): Promise<void> {
      await db.delete(guesses).where(lte(guesses.since, new Date(now() - WINDOW_MS)));
    },
  };
}
