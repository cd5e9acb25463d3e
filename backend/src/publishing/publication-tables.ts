import { pgTable, serial, text, timestamp } from "drizzle-orm/pg-core";

/** Recent publishes, kept so that a preview can tell when an old copy of the folder would undo one. */
export const publications = pgTable("publications", {
  id: serial("id").primaryKey(),
  publisher: text("publisher"),
  publishedAt: timestamp("published_at", { withTimezone: true }).notNull(),
  /** Fingerprints of the values that it replaced. */
  replaced: text("replaced").array().notNull(),
});
