import { and, desc, eq, inArray, lte, type SQL, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { withAsciiDomain, withUnicodeDomain } from "../people/email-domains";
import { newOrderNumber } from "./order-codes";
import { type Order, orders } from "./order-tables";

/** Order numbers are drawn from 55 billion, so this many clashes in a row mean that something else is wrong. */
const MOST_DRAWS = 5;

/** A placeholder that goes to the driver as it is, because Drizzle throws when it encodes a null timestamp. */
const value = (name: string) => sql`${sql.placeholder(name)}`;

/** The columns that can change after an order is stored. */
const CHANGING = {
  status: value("status"),
  paymentId: value("paymentId"),
  ticketCode: value("ticketCode"),
  failureReason: value("failureReason"),
  refundStatus: value("refundStatus"),
  sweepAt: value("sweepAt"),
  sweeps: value("sweeps"),
};

const UNSET = {
  visitDate: null,
  paymentId: null,
  ticketCode: null,
  failureReason: null,
  refundStatus: null,
  sweepAt: null,
  sweeps: 0,
};

export type OrderDraft = Omit<typeof orders.$inferInsert, "orderNumber">;
export type OrderChange = Partial<Pick<Order, keyof typeof CHANGING>>;
export type OrderStore = ReturnType<typeof createOrderStore>;

/** Matches the orders of one mailbox, in any case and with either spelling of its domain. */
export const hasBuyerEmail = (email: string) =>
  sql`lower(${orders.buyerEmail}) in (lower(${withUnicodeDomain(email)}), lower(${withAsciiDomain(email)}))`;

/** `db` may be a transaction. A lost race raises no database error here, so it never aborts one. */
export function createOrderStore(db: Database) {
  // Every purchase runs these two, so they are prepared once.
  const insertRow = db
    .insert(orders)
    .values({
      id: value("id"),
      orderNumber: value("orderNumber"),
      visitDate: value("visitDate"),
      lines: sql.placeholder("lines"),
      totalMinor: value("totalMinor"),
      buyerName: value("buyerName"),
      buyerEmail: value("buyerEmail"),
      createdAt: value("createdAt"),
      ...CHANGING,
    })
    .onConflictDoNothing()
    .returning({ id: orders.id })
    .prepare("insert_order");
  const updateRow = db
    .update(orders)
    .set(CHANGING)
    .where(
      and(
        eq(orders.id, value("id")),
        eq(orders.status, value("seenStatus")),
        sql`${orders.paymentId} is not distinct from ${value("seenPaymentId")}`,
        sql`${orders.refundStatus} is not distinct from ${value("seenRefundStatus")}`,
      ),
    )
    .returning({ id: orders.id })
    .prepare("change_order");

  async function findOne(condition: SQL): Promise<Order | undefined> {
    const [order] = await db.select().from(orders).where(condition);
    return order;
  }
  const find = (id: string) => findOne(eq(orders.id, id));

  return {
    find,
    findAll: (ids: string[]) => db.select().from(orders).where(inArray(orders.id, ids)),
    findByNumber: (orderNumber: string) => findOne(eq(orders.orderNumber, orderNumber)),
    findByPayment: (paymentId: string) => findOne(eq(orders.paymentId, paymentId)),

    /** Stores the draft, unless its id is taken. Either way, returns the order that has the id. */
    async insert(draft: OrderDraft): Promise<{ order: Order; created: boolean }> {
      for (let draw = 0; draw < MOST_DRAWS; draw++) {
        const order = { orderNumber: newOrderNumber(), ...UNSET, ...draft };
        const [inserted] = await insertRow.execute(order);
        if (inserted) return { order, created: true };
        // The id or the order number was taken.
        const earlier = await find(draft.id);
        if (earlier) return { order: earlier, created: false };
      }
      throw new Error("No free order number was found.");
    },

    /** Applies the change only if nobody has moved the order on since it was `seen`. Returns the order as it is now. */
    async change(seen: Order, change: OrderChange): Promise<Order> {
      const asSeen = { seenStatus: seen.status, seenPaymentId: seen.paymentId, seenRefundStatus: seen.refundStatus };
      const [changed] = await updateRow.execute({ ...seen, ...change, ...asSeen });
      const order = changed ? { ...seen, ...change } : await find(seen.id);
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
