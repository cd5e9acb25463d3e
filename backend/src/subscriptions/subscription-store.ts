import { asc, eq } from "drizzle-orm";
import type { Database } from "../db/database";
import { subscribers } from "./subscription-tables";

/** False if the address was there already, in which case nothing changes. */
export async function insertSubscriber(db: Database, subscriber: typeof subscribers.$inferInsert): Promise<boolean> {
  const added = await db.insert(subscribers).values(subscriber).onConflictDoNothing().returning();
  return added.length > 0;
}

export function selectSubscribers(db: Database) {
  return db.select().from(subscribers).orderBy(asc(subscribers.consentedAt), asc(subscribers.email));
}

export async function hasSubscriber(db: Database, token: string): Promise<boolean> {
  return (await db.$count(subscribers, eq(subscribers.unsubscribeToken, token))) > 0;
}

export async function deleteSubscriber(db: Database, token: string): Promise<void> {
  await db.delete(subscribers).where(eq(subscribers.unsubscribeToken, token));
}
