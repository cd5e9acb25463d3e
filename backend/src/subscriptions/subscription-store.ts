import { eq, gt } from "drizzle-orm";
import type { Database } from "../db/database";
import { readInPages } from "../db/pages";
import { withAsciiDomain } from "../people/email-domains";
import { subscribers } from "./subscription-tables";

export const asSubscriberKey = (email: string) => withAsciiDomain(email).toLowerCase();

/** False if the address was there already, in which case nothing changes. */
export async function insertSubscriber(db: Database, subscriber: typeof subscribers.$inferInsert): Promise<boolean> {
  const added = await db.insert(subscribers).values(subscriber).onConflictDoNothing().returning();
  return added.length > 0;
}

export function readSubscriberPages(db: Database) {
  return readInPages<typeof subscribers.$inferSelect>((last, limit) =>
    db
      .select()
      .from(subscribers)
      .where(last && gt(subscribers.email, last.email))
      .orderBy(subscribers.email)
      .limit(limit),
  );
}

export async function findSubscriber(db: Database, token: string) {
  return (await db.select().from(subscribers).where(eq(subscribers.unsubscribeToken, token))).at(0);
}

/** False if nobody had that token. */
export async function deleteSubscriber(db: Database, token: string): Promise<boolean> {
  const deleted = await db.delete(subscribers).where(eq(subscribers.unsubscribeToken, token)).returning();
  return deleted.length > 0;
}

/** Returns how many were deleted: one or none. */
export async function deleteSubscriberByEmail(db: Database, email: string): Promise<number> {
  return (
    await db
      .delete(subscribers)
      .where(eq(subscribers.email, asSubscriberKey(email)))
      .returning()
  ).length;
}
