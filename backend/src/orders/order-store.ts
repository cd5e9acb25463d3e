import { and, desc, eq, inArray, lte, type SQL, sql } from "drizzle-orm";
import type { ParkDate } from "@park/domain/time/time-schema";
import type { Database } from "../db/database";
import { withAsciiDomain, withUnicodeDomain } from "../people/email-domains";
import { newOrderNumber } from "./order-codes";
import { type DayLimits, type Order, orders } from "./order-tables";
import { refuseIfSoldOut } from "./places";

/** Order numbers are drawn from 55 billion, so this many clashes in a row mean that something else is wrong. */
const MOST_DRAWS = 5;

/** A placeholder that goes to the driver as it is, because Drizzle throws when it encodes a null timestamp. */
const value = (name: string) => sql`${sql.placeholder(name)}`;

/** The columns that follow an order's payment. */
const CHANGING = {
  status: value("status"),
  paymentId: value("paymentId"),
  ticketCode: value("ticketCode"),
  failureReason: value("failureReason"),
  refundStatus: value("refundStatus"),
  refundDueMinor: value("refundDueMinor"),
  returnedMinor: value("returnedMinor"),
  refundPendingMinor: value("refundPendingMinor"),
  refundRefusals: value("refundRefusals"),
  sweepAt: value("sweepAt"),
  sweeps: value("sweeps"),
};

const UNSET = {
  visitDate: null,
  paymentId: null,
  ticketCode: null,
  failureReason: null,
  refundStatus: null,
  refundDueMinor: 0,
  returnedMinor: 0,
  refundPendingMinor: 0,
  refundRefusals: 0,
  sweepAt: null,
  sweeps: 0,
  limits: null,
};

/** A change applies only while these stand as they were seen. The revision covers the status, the date and the lines. */
const COMPARED = [
  "revision",
  "paymentId",
  "refundStatus",
  "returnedMinor",
  "refundPendingMinor",
  "refundRefusals",
] as const;

export type OrderDraft = Omit<typeof orders.$inferInsert, "orderNumber">;
export type OrderChange = Partial<Pick<Order, keyof typeof CHANGING | "lines">>;
export type OrderStore = ReturnType<typeof createOrderStore>;

/** Matches the orders of one mailbox, in any case and with either spelling of its domain. An erased one has none. */
export const hasBuyerEmail = (email: string) =>
  sql`(${orders.buyerEmail} <> '' and lower(${orders.buyerEmail}) in (lower(${withUnicodeDomain(email)}), lower(${withAsciiDomain(email)})))`;

/**
 * `db` may be a transaction. A lost race raises no database error here, so only `sold_out` aborts one. Triggers keep
 * each order's revision and places right, in the statement that changes it.
 */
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
      limits: value("limits"),
      ...CHANGING,
    })
    .onConflictDoNothing()
    .returning()
    .prepare("insert_order");
  const updateRow = db
    .update(orders)
    .set({ ...CHANGING, lines: sql`coalesce(${value("newLines")}::jsonb, ${orders.lines})` })
    .where(
      and(
        eq(orders.id, value("id")),
        ...COMPARED.map((name) => sql`${orders[name]} is not distinct from ${value(`seen ${name}`)}`),
      ),
    )
    .returning()
    .prepare("change_order");

  async function findOne(condition: SQL | undefined): Promise<Order | undefined> {
    const [order] = await db.select().from(orders).where(condition);
    return order;
  }
  const find = (id: string) => findOne(eq(orders.id, id));

  async function reread({ id }: Order): Promise<Order> {
    const order = await find(id);
    if (!order) throw new Error("An order has vanished.");
    return order;
  }

  return {
    find,
    findAll: (ids: string[]) => db.select().from(orders).where(inArray(orders.id, ids)),
    findByNumber: (orderNumber: string) => findOne(eq(orders.orderNumber, orderNumber)),
    findByCode: (ticketCode: string) => findOne(eq(orders.ticketCode, ticketCode)),
    findSold: (orderNumber: string, email: string) =>
      findOne(
        and(eq(orders.orderNumber, orderNumber), hasBuyerEmail(email), inArray(orders.status, ["paid", "refunded"])),
      ),
    findByPayment: (paymentId: string) => findOne(eq(orders.paymentId, paymentId)),

    /** Stores the draft, unless its id is taken, and returns the order that has the id. Throws `sold_out`. */
    async insert(draft: OrderDraft): Promise<{ order: Order; created: boolean }> {
      for (let draw = 0; draw < MOST_DRAWS; draw++) {
        const row = { orderNumber: newOrderNumber(), ...UNSET, ...draft };
        const [order] = await insertRow.execute(row).catch(refuseIfSoldOut);
        if (order) return { order, created: true };
        // The id or the order number was taken.
        const earlier = await find(draft.id);
        if (earlier) return { order: earlier, created: false };
      }
      throw new Error("No free order number was found.");
    },

    /** Applies the change only if nobody has changed the order since it was `seen`. Returns the order as it is now. */
    async change(seen: Order, change: OrderChange): Promise<Order> {
      const asSeen = Object.fromEntries(COMPARED.map((name) => [`seen ${name}`, seen[name]]));
      const newLines = change.lines ? JSON.stringify(change.lines) : null;
      const [changed] = await updateRow.execute({ ...seen, ...change, ...asSeen, newLines });
      return changed ?? reread(seen);
    },

    /** Moves the order only if it is still at the revision that was `seen`. Returns it as it is now. Throws `sold_out`. */
    async move(seen: Order, visitDate: ParkDate, limits: DayLimits): Promise<Order> {
      const [moved] = await db
        .update(orders)
        .set({
          visitDate,
          limits,
          firstVisitDate: seen.firstVisitDate ?? seen.visitDate,
          movedRevision: seen.revision + 1,
        })
        .where(and(eq(orders.id, seen.id), eq(orders.revision, seen.revision)))
        .returning()
        .catch(refuseIfSoldOut);
      return moved ?? reread(seen);
    },

    /** Erases the name and address from a buyer's orders, and returns how many there were. */
    async forgetBuyer(email: string): Promise<number> {
      const erased = { buyerName: "", buyerEmail: "" };
      return (await db.update(orders).set(erased).where(hasBuyerEmail(email)).returning({ id: orders.id })).length;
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
