import { isNull } from "drizzle-orm";
import { OperatorError } from "../operator-error";
import type { Database } from "./database";
import { databaseMode } from "./mode-tables";

type Mode = typeof databaseMode.$inferSelect.mode;
export type StripeKeys = NonNullable<typeof databaseMode.$inferSelect.stripeKeys>;

const MODE_REFUSALS: Record<Mode, string> = {
  demo: "This is a live database, and a demo would put unpaid tickets in it. Give the demo a database of its own.",
  live: "This database belongs to a demo, and its tickets were never paid for. Give serve a database of its own.",
};

const KEY_REFUSALS: Record<StripeKeys, string> = {
  test:
    "This database has been used with Stripe's live keys. With test keys, a test card would buy tickets that admit. " +
    "Put the live keys back, or give the trial a database of its own.",
  live:
    "This database has been used with Stripe's test keys. Its tickets were never paid for, and would still admit. " +
    "Give the live keys a new database, and publish the park to it.",
};

/** Marks a new database as a demo's or a live one, and refuses one that is marked as the other. */
export async function claimDatabase(db: Database, mode: Mode): Promise<void> {
  await db.insert(databaseMode).values({ mode }).onConflictDoNothing();
  const [claimed] = await db.select().from(databaseMode);
  if (claimed?.mode !== mode) throw new OperatorError(MODE_REFUSALS[mode]);
}

/** Claims a database for `serve`, and refuses one that has been used with the other kind of Stripe keys. */
export async function claimDatabaseForStripe(db: Database, stripeKeys: StripeKeys): Promise<void> {
  await claimDatabase(db, "live");
  await db.update(databaseMode).set({ stripeKeys }).where(isNull(databaseMode.stripeKeys));
  const [claimed] = await db.select().from(databaseMode);
  if (claimed?.stripeKeys !== stripeKeys) throw new OperatorError(KEY_REFUSALS[stripeKeys]);
}
