import { bigserial, index, integer, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";

/** Where cards were declined in the last ten minutes. The sweep deletes older rows. */
export const declines = pgTable(
  "declines",
  {
    sequence: bigserial("sequence", { mode: "number" }).primaryKey(),
    address: text("address").notNull(),
    at: timestamp("at", { withTimezone: true }).notNull(),
    /** Unique, so that an order that is sent twice counts once. */
    orderId: uuid("order_id").unique(),
    /** Payments from the same address between this decline and its next. */
    paymentsAfter: integer("payments_after").notNull().default(0),
  },
  (table) => [index("declines_address").on(table.address, table.at)],
);
