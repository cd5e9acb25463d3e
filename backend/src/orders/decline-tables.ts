import { index, pgTable, text, timestamp } from "drizzle-orm/pg-core";

/** Where cards were declined in the last few minutes. Nothing ties a row to an order or a buyer. */
export const declines = pgTable(
  "declines",
  {
    address: text("address").notNull(),
    at: timestamp("at", { withTimezone: true }).notNull(),
  },
  (table) => [index("declines_address").on(table.address, table.at)],
);
