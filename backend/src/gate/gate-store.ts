import { desc, eq } from "drizzle-orm";
import type { Database } from "../db/database";
import { type Order, orders } from "../orders/order-tables";
import { type Admission, admissions } from "./gate-tables";

export interface LockedOrder {
  order: Order;
  /** Latest first. */
  admitted: Admission[];
  /** False if the scan's id is taken, in which case nobody is counted. */
  admit(admission: Admission): Promise<boolean>;
}

/** Holds the order's row while `decide` runs, so that another gate, a move or a refund waits for the decision. */
export function withLockedOrder<Result>(
  db: Database,
  key: "orderNumber" | "ticketCode",
  value: string,
  decide: (locked: LockedOrder) => Promise<Result>,
): Promise<Result | undefined> {
  return db.transaction(async (tx) => {
    const [order] = await tx.select().from(orders).where(eq(orders[key], value)).for("update");
    if (!order) return undefined;
    const admitted = await tx
      .select()
      .from(admissions)
      .where(eq(admissions.orderId, order.id))
      .orderBy(desc(admissions.at));
    async function admit(admission: Admission): Promise<boolean> {
      const [counted] = await tx.insert(admissions).values(admission).onConflictDoNothing().returning();
      if (counted) await tx.update(orders).set({ entered: true }).where(eq(orders.id, counted.orderId));
      return counted !== undefined;
    }
    return decide({ order, admitted, admit });
  });
}
