import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { bulkPace } from "./pace-tables";

/** A payment takes one to three requests. Stripe allows about 25 a second, and buyers need their share. */
export const BULK_PAYMENTS_PER_SECOND = 4;

/**
 * Books a turn for background work on this many payments, and waits until it starts. All servers book in one row, so
 * more servers do not mean more requests to the card processor.
 */
export async function waitForBulkTurn(db: Database, payments: number): Promise<void> {
  const turn = sql`make_interval(secs => ${payments / BULK_PAYMENTS_PER_SECOND})`;
  const [booked] = await db
    .insert(bulkPace)
    .values({ bookedUntil: sql`now() + ${turn}` })
    .onConflictDoUpdate({
      target: bulkPace.onlyRow,
      set: { bookedUntil: sql`greatest(${bulkPace.bookedUntil}, now()) + ${turn}` },
    })
    .returning({ waitMs: sql`1000 * extract(epoch from ${bulkPace.bookedUntil} - ${turn} - now())`.mapWith(Number) });
  await sleep(booked?.waitMs);
}
