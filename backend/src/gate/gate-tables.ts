import { index, integer, pgTable, timestamp, uuid } from "drizzle-orm/pg-core";
import { orders } from "../orders/order-tables";

export const admissions = pgTable(
  "admissions",
  {
    scanId: uuid("scan_id").primaryKey(),
    orderId: uuid("order_id")
      .notNull()
      .references(() => orders.id),
    people: integer("people").notNull(),
    at: timestamp("at", { withTimezone: true }).notNull(),
  },
  (table) => [index("admissions_order_id").on(table.orderId)],
);
export type Admission = typeof admissions.$inferSelect;
