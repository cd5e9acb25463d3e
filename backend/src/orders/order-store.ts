import { and, eq, inArray, isNull, lte, type SQL } from "drizzle-orm";
import type { Database } from "../db/database";
import { newOrderNumber } from "./order-codes";
import { type Order, orders } from "./order-tables";

export type OrderDraft = Omit<typeof orders.$inferInsert, "orderNumber">;
export type OrderChange = Partial<
  Pick<Order, "status" | "paymentId" | "ticketCode" | "failureReason" | "refundStatus" | "sweepAt">
>;
export type OrderStore = ReturnType<typeof createOrderStore>;

export function createOrderStore(db: Database) {
  async function findOne(condition: SQL): Promise<Order | undefined> {
    const [order] = await db.select().from(orders).where(condition);
    return order;
  }
  const find = (id: string) => findOne(eq(orders.id, id));

  /** Stores the draft, unless its id is taken. Either way, returns the order that has the id. */
  async function insert(draft: OrderDraft): Promise<{ order: Order; created: boolean }> {
    const [order] = await db
      .insert(orders)
      .values({ ...draft, orderNumber: newOrderNumber() })
      .onConflictDoNothing()
      .returning();
    if (order) return { order, created: true };
    const existing = await find(draft.id);
    // With no such id, it was the random order number that was taken.
    return existing ? { order: existing, created: false } : insert(draft);
  }

  return {
    find,
    findByNumber: (orderNumber: string) => findOne(eq(orders.orderNumber, orderNumber)),
    findByPayment: (paymentId: string) => findOne(eq(orders.paymentId, paymentId)),
    insert,

    /** Applies the change only if nobody has moved the order on since it was `seen`. Returns the order as it is now. */
    async change(seen: Order, change: OrderChange): Promise<Order> {
      const [changed] = await db
        .update(orders)
        .set(change)
        .where(
          and(
            eq(orders.id, seen.id),
            eq(orders.status, seen.status),
            seen.paymentId ? eq(orders.paymentId, seen.paymentId) : isNull(orders.paymentId),
            seen.refundStatus ? eq(orders.refundStatus, seen.refundStatus) : isNull(orders.refundStatus),
          ),
        )
        .returning();
      return changed ?? (await find(seen.id)) ?? seen;
    },

    /** Takes orders that are due for the sweep and puts their next turn off, so that no other server takes them too. */
    claimDue(now: Date, nextTurn: Date, limit: number): Promise<Order[]> {
      const due = db
        .select({ id: orders.id })
        .from(orders)
        .where(lte(orders.sweepAt, now))
        .orderBy(orders.sweepAt)
        .limit(limit)
        .for("update", { skipLocked: true });
      return db.update(orders).set({ sweepAt: nextTurn }).where(inArray(orders.id, due)).returning();
    },
  };
}
