import { integer, pgTable, text, timestamp } from "drizzle-orm/pg-core";

/** Recent wrong guesses at an order, by who guessed and by what was guessed at. The sweep deletes older rows. */
export const guesses = pgTable("guesses", {
  subject: text("subject").primaryKey(),
  count: integer("count").notNull(),
  since: timestamp("since", { withTimezone: true }).notNull(),
});
