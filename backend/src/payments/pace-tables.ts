import { boolean, pgTable, timestamp } from "drizzle-orm/pg-core";

export const bulkPace = pgTable("bulk_pace", {
  onlyRow: boolean("only_row").primaryKey().default(true),
  /** The turns that servers have taken so far run until then, by the database's clock. */
  bookedUntil: timestamp("booked_until", { withTimezone: true }).notNull(),
});
