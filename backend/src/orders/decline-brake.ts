import { eq, lte, max, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { ApiError } from "../http/api-error";
import { MEMORY_MS, mustPause, SMALLEST_COUNTED_PAYMENT_MINOR } from "./decline-rule";
import { declines } from "./decline-tables";

export type DeclineBrake = ReturnType<typeof createDeclineBrake>;

/**
 * Slows down someone who tries stolen cards. An address is only ever paused, never locked out, because a whole park's
 * visitors may share it. The counts are in the database, so all servers count together.
 */
export function createDeclineBrake(db: Database, now: () => number) {
  // Every purchase runs these two, so they are prepared once.
  const fromAddress = eq(declines.address, sql.placeholder("address"));
  const selectDeclines = db
    .select()
    .from(declines)
    .where(fromAddress)
    .orderBy(declines.sequence)
    .prepare("select_declines");
  const latest = db
    .select({ sequence: max(declines.sequence) })
    .from(declines)
    .where(fromAddress);
  const addPayment = db
    .update(declines)
    .set({ paymentsAfter: sql`${declines.paymentsAfter} + 1` })
    .where(eq(declines.sequence, latest))
    .prepare("add_payment_after_decline");

  return {
    async check(address: string): Promise<void> {
      if (mustPause(await selectDeclines.execute({ address }), now())) {
        throw new ApiError(429, "rate_limited", "Too many cards were declined. Try again in half a minute.");
      }
    },

    async countDecline(address: string, orderId: string): Promise<void> {
      await db
        .insert(declines)
        .values({ address, orderId, at: new Date(now()) })
        .onConflictDoNothing();
    },

    async countPayment(address: string, amountMinor: number): Promise<void> {
      if (amountMinor >= SMALLEST_COUNTED_PAYMENT_MINOR) await addPayment.execute({ address });
    },

    async forgetOld(): Promise<void> {
      await db.delete(declines).where(lte(declines.at, new Date(now() - MEMORY_MS)));
    },
  };
}
