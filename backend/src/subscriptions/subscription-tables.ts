import { pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";

export const subscribers = pgTable("subscribers", {
  /** In lower case and with its domain in ASCII, which makes it the key. */
  email: text("email").primaryKey(),
  firstName: text("first_name"),
  consentedAt: timestamp("consented_at", { withTimezone: true }).notNull(),
  unsubscribeToken: uuid("unsubscribe_token").notNull().unique().defaultRandom(),
});
