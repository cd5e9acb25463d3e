import { and, eq, inArray, lte, type SQL, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { placeholders } from "../db/placeholders";
import { newOrderNumber } from "./order-codes";
import { type Order, orders } from "./order-tables";

const CHANGING = ["status", "paymentId", "ticketCode", "failureReason", "refundStatus", "sweepAt"] as const;
const FIXED = ["id", "orderNumber", "visitDate", "totalMinor", "buyerName", "buyerEmail", "createdAt"] as const;
const UNSET = {
  visitDate: null,
  paymentId: null,
  ticketCode: null,
  failureReason: null,
  refundStatus: null,
  sweepAt: null,
};

export type OrderDraft = Omit<typeof orders.$inferInsert, "orderNumber">;
export type OrderChange = Partial<Pick<Order, (typeof CHANGING)[number]>>;
export type OrderStore = ReturnType<typeof createOrderStore>;

export function createOrderStore(db: Database) {
  // Building and planning these anew for each purchase took longer than running them.
  const insertOrder = db
    .insert(orders)
    .values({ ...placeholders(...FIXED, ...CHANGING), lines: sql.placeholder("lines") })
    .onConflictDoNothing()
    .returning({ id: orders.id })
    .prepare("insert_order");
  const seenAs = placeholders("id", "seenStatus", "seenPaymentId", "seenRefundStatus");
  const changeOrder = db
    .update(orders)
    .set(placeholders(...CHANGING))
    .where(
      and(
        eq(orders.id, seenAs.id),
        eq(orders.status, seenAs.seenStatus),
        sql`${orders.paymentId} is not distinct from ${seenAs.seenPaymentId}`,
        sql`${orders.refundStatus} is not distinct from ${seenAs.seenRefundStatus}`,
      ),
    )
    .returning({ id: orders.id })
    .prepare("change_order");

  async function findOne(condition: SQL): Promise<Order | undefined> {
    const [order] = await db.select().from(orders).where(condition);
    return order;
  }
  const find = (id: string) => findOne(eq(orders.id, id));

  /** Stores the draft, unless its id is taken. Either way, returns the order that has the id. */
  async function insert(draft: OrderDraft): Promise<{ order: Order; created: boolean }> {
    const order = { ...UNSET, ...draft, orderNumber: newOrderNumber() };
    const [inserted] = await insertOrder.execute(order);
    if (inserted) return { order: { ...order, ...inserted }, created: true };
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
      const order = { ...seen, ...change };
      const [changed] = await changeOrder.execute({
        ...order,
        seenStatus: seen.status,
        seenPaymentId: seen.paymentId,
        seenRefundStatus: seen.refundStatus,
      });
      return changed ? order : ((await find(seen.id)) ?? seen);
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
