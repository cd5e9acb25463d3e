import { getTableColumns, sql } from "drizzle-orm";
import { batchTable, inBatches } from "../db/batches";
import type { Database } from "../db/database";
import { type Order, orders } from "./order-tables";

const COLUMNS = getTableColumns(orders);
const CHANGING = ["status", "paymentId", "ticketCode", "failureReason", "refundStatus", "sweepAt"] as const;
const SEEN = { seenStatus: orders.status, seenPaymentId: orders.paymentId, seenRefundStatus: orders.refundStatus };

export type OrderChange = Partial<Pick<Order, (typeof CHANGING)[number]>>;

/**
 * The compare-and-set by which every order is written: it stores `order` only if the stored one still stands as `seen`,
 * or if there is none. It says whether it did.
 */
export function createOrderWriter(db: Database): (order: Order, seen?: Order) => Promise<boolean> {
  const batch = db.$with("batch", {}).as(sql`select * from ${batchTable({ ...COLUMNS, ...SEEN })}`);
  const write = inBatches(
    db
      .with(batch)
      .insert(orders)
      // Every server locks its rows in the same order, so two batches cannot deadlock.
      .select(sql`select ${sql.join(Object.keys(COLUMNS).map(sql.identifier), sql`, `)} from batch order by id`)
      .onConflictDoUpdate({
        target: orders.id,
        set: Object.fromEntries(CHANGING.map((key) => [key, sql`excluded.${sql.identifier(orders[key].name)}`])),
        setWhere: sql`exists (
          select from batch
          where batch.id = ${orders.id}
            and "seenStatus" = ${orders.status}
            and "seenPaymentId" is not distinct from ${orders.paymentId}
            and "seenRefundStatus" is not distinct from ${orders.refundStatus})`,
      })
      .returning({ id: orders.id })
      .prepare("write_orders"),
  );

  return (order, seen) => {
    const row = {
      seenStatus: seen?.status,
      seenPaymentId: seen?.paymentId,
      seenRefundStatus: seen?.refundStatus,
      ...order,
    };
    return write(row);
  };
}
