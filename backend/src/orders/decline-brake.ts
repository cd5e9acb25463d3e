import { lte, sql } from "drizzle-orm";
import { batchTable, inBatches } from "../db/batches";
import type { Database } from "../db/database";
import { ApiError } from "../http/api-error";
import { declines } from "./decline-tables";
import { orders } from "./order-tables";

const WINDOW = sql`interval '10 minutes'`;
const PAUSE = sql`interval '30 seconds'`;

export type DeclineBrake = ReturnType<typeof createDeclineBrake>;

/**
 * Slows down someone who tries stolen cards: past its allowance of recent declines, an address must pause after each.
 * It is never locked out, because a whole park's visitors may share it. All servers count together.
 */
export function createDeclineBrake(db: Database, now: () => number, writeRateLimit: number) {
  // An operator raises the write limit when more visitors share an address, and they have more honest declines too.
  const allowance = Math.max(10, Math.floor(writeRateLimit / 12));

  const mustPause = inBatches<{ id: string; address: string; at: Date }>(
    db
      .select({ id: sql<string>`batch.id` })
      .from(batchTable({ id: orders.id, address: declines.address, at: declines.at }))
      .where(
        sql`(select count(*) >= ${allowance} and max(${declines.at}) > batch.at - ${PAUSE}
          from ${declines} where ${declines.address} = batch.address and ${declines.at} > batch.at - ${WINDOW})`,
      )
      .prepare("find_paused_orders"),
  );

  return {
    async check(orderId: string, address: string): Promise<void> {
      if (await mustPause({ id: orderId, address, at: new Date(now()) })) {
        throw new ApiError(429, "rate_limited", "Too many cards were declined. Try again in half a minute.");
      }
    },
    async record(address: string): Promise<void> {
      await db.insert(declines).values({ address, at: new Date(now()) });
    },
    async forgetOld(): Promise<void> {
      await db.delete(declines).where(lte(sql`${declines.at} + ${WINDOW}`, new Date(now())));
    },
  };
}
