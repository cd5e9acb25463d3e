import { boolean, pgTable, text } from "drizzle-orm/pg-core";

export const databaseMode = pgTable("database_mode", {
  onlyRow: boolean("only_row").primaryKey().default(true),
  mode: text("mode", { enum: ["demo", "live"] }).notNull(),
  /** The kind of Stripe keys that `serve` first ran with. Null in a demo's database. */
  stripeKeys: text("stripe_keys", { enum: ["test", "live"] }),
});
