import { and, desc, eq, inArray, lte, type SQL, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { withAsciiDomain, withUnicodeDomain } from "../people/email-domains";
import { newOrderNumber } from "./order-codes";
import { type Order, orders } from "./order-tables";

/** Order numbers are drawn from 55 billion, so this many clashes in a row mean that something else is wrong. */
const MOST_DRAWS = 5;

export type OrderDraft = Omit<typeof orders.$inferInsert, "orderNumber">;
export type OrderChange = Partial<
  Pick<Order, "status" | "paymentId" | "ticketCode" | "failureReason" | "refundStatus" | "sweepAt" | "sweeps">
>;
export type OrderStore = ReturnType<typeof createOrderStore>;

/** Matches the orders of one mailbox, in any case and with either spelling of its domain. */
export const hasBuyerEmail = (email: string) =>
  sql`lower(${orders.buyerEmail}) in (lower(${withUnicodeDomain(email)}), lower(${withAsciiDomain(email)}))`;

/** `db` may be a transaction. A lost race raises no database error here, so it never aborts one. */
export function createOrderStore(db: Database) {
  async function findOne(condition: SQL): Promise<Order | undefined> {
    const [order] = await db.select().from(orders).where(condition);
    return order;
  }
  const find = (id: string) => findOne(eq(orders.id, id));

  return {
    find,
    findByNumber: (orderNumber: string) => findOne(eq(orders.orderNumber, orderNumber)),
    findByPayment: (paymentId: string) => findOne(eq(orders.paymentId, paymentId)),

    /** Stores the draft, unless its id is taken. Either way, returns the order that has the id. */
    async insert(draft: OrderDraft): Promise<{ order: Order; created: boolean }> {
      for (let draw = 0; draw < MOST_DRAWS; draw++) {
        const row = { ...draft, orderNumber: newOrderNumber() };
        const [inserted] = await db.insert(orders).values(row).onConflictDoNothing().returning();
        const order = inserted ?? (await find(draft.id));
        if (order) return { order, created: order === inserted };
      }
      throw new Error("No free order number was found.");
    },

    /** Applies the change only if nobody has moved the order on since it was `seen`. Returns the order as it is now. */
    async change(seen: Order, change: OrderChange): Promise<Order> {
      const standsAsSeen = and(
        eq(orders.id, seen.id),
        eq(orders.status, seen.status),
        sql`${orders.paymentId} is not distinct from ${seen.paymentId}`,
        sql`${orders.refundStatus} is not distinct from ${seen.refundStatus}`,
      );
      const [changed] = await db.update(orders).set(change).where(standsAsSeen).returning();
      const order = changed ?? (await find(seen.id));
      if (!order) throw new Error("An order has vanished.");
      return order;
    },

    /**
     * Takes orders that are due for the sweep, unpaid ones before refunds. It puts their next turn off, so that no other
     * server takes them too, and each time for twice as long.
     */
    claimDue(now: Date, waits: { firstMs: number; longestMs: number }, limit: number): Promise<Order[]> {
      const due = db.$with("due").as(
        db
          .select({ id: orders.id })
          .from(orders)
          .where(lte(orders.sweepAt, now))
          .orderBy(desc(eq(orders.status, "pending")), orders.sweepAt)
          .limit(limit)
          .for("update", { skipLocked: true }),
      );
      // The exponent is capped so that it cannot overflow on an order that stays open for months.
      const waitMs = sql`least(${waits.firstMs} * 2 ^ least(${orders.sweeps}, 30), ${waits.longestMs})`;
      return db
        .with(due)
        .update(orders)
        .set({
          sweeps: sql`${orders.sweeps} + 1`,
          sweepAt: sql`${now.toISOString()}::timestamptz + ${waitMs} * interval '1 millisecond'`,
        })
        .where(inArray(orders.id, db.select().from(due)))
        .returning();
    },
  };
}
