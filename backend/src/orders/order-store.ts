import { eq, inArray, lte, type SQL } from "drizzle-orm";
import type { Database } from "../db/database";
import { breaksConstraint } from "../db/database-errors";
import { newOrderNumber } from "./order-codes";
import { type Order, orders } from "./order-tables";
import { createOrderWriter, type OrderChange } from "./order-writer";

const UNSET = {
  visitDate: null,
  paymentId: null,
  ticketCode: null,
  failureReason: null,
  refundStatus: null,
  sweepAt: null,
};

export type OrderDraft = Omit<typeof orders.$inferInsert, "orderNumber">;
export type OrderStore = ReturnType<typeof createOrderStore>;

export function createOrderStore(db: Database) {
  const write = createOrderWriter(db);

  async function findOne(condition: SQL): Promise<Order | undefined> {
    const [order] = await db.select().from(orders).where(condition);
    return order;
  }
  const find = (id: string) => findOne(eq(orders.id, id));

  /** The order that another request wrote first. */
  async function findWinner(id: string): Promise<Order> {
    const order = await find(id);
    if (!order) throw new Error("An order was neither written nor found.");
    return order;
  }

  /** Stores the draft, unless its id is taken. Either way, returns the order that has the id. */
  async function insert(draft: OrderDraft): Promise<{ order: Order; created: boolean }> {
    const order = { orderNumber: newOrderNumber(), ...UNSET, ...draft };
    try {
      const created = await write(order);
      return { order: created ? order : await findWinner(order.id), created };
    } catch (error) {
      if (breaksConstraint(error, "orders_order_number_unique")) return insert(draft);
      throw error;
    }
  }

  return {
    find,
    findByNumber: (orderNumber: string) => findOne(eq(orders.orderNumber, orderNumber)),
    findByPayment: (paymentId: string) => findOne(eq(orders.paymentId, paymentId)),
    insert,

    /** Applies the change only if nobody has moved the order on since it was `seen`. Returns the order as it is now. */
    async change(seen: Order, change: OrderChange): Promise<Order> {
      const order = { ...seen, ...change };
      return (await write(order, seen)) ? order : findWinner(order.id);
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
