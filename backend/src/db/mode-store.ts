import { OperatorError } from "../operator-error";
import type { Database } from "./database";
import { databaseMode } from "./mode-tables";

type Mode = typeof databaseMode.$inferSelect.mode;

const REFUSALS: Record<Mode, string> = {
  demo: "This is a live database, and a demo would put unpaid tickets in it. Give the demo a database of its own.",
  live: "This database belongs to a demo, and its tickets were never paid for. Give serve a database of its own.",
};

/** Marks a new database as a demo's or a live one, and refuses one that is marked as the other. */
export async function claimDatabase(db: Database, mode: Mode): Promise<void> {
  await db.insert(databaseMode).values({ mode }).onConflictDoNothing();
  const [claimed] = await db.select().from(databaseMode);
  if (claimed?.mode !== mode) throw new OperatorError(REFUSALS[mode]);
}
