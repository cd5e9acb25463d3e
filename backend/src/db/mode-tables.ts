import { boolean, pgTable, text } from "drizzle-orm/pg-core";

export const databaseMode = pgTable("database_mode", {
  onlyRow: boolean("only_row").primaryKey().default(true),
  mode: text("mode", { enum: ["demo", "live"] }).notNull(),
});
