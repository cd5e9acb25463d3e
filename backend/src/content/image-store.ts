import { eq, lt, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { images } from "./content-tables";

// One parameter for the whole list, since a statement takes only so many.
const hasKeyIn = (keys: string[]) => sql`${images.key} = any(${sql.param(keys)}::text[])`;

export async function saveImage(db: Database, key: string, bytes: Buffer): Promise<void> {
  await db.insert(images).values({ key, bytes }).onConflictDoNothing();
}

export async function readImage(db: Database, key: string): Promise<Buffer | undefined> {
  const [image] = await db.select({ bytes: images.bytes }).from(images).where(eq(images.key, key));
  return image?.bytes;
}

export async function findMissingImages(db: Database, keys: string[]): Promise<string[]> {
  const stored = await db.select({ key: images.key }).from(images).where(hasKeyIn(keys));
  const storedKeys = new Set(stored.map(({ key }) => key));
  return keys.filter((key) => !storedKeys.has(key));
}

/** A replaced picture stays for a month, for phones that have not synced and for a publish that is undone. */
export async function keepOnlyUsedImages(db: Database, usedKeys: string[]): Promise<void> {
  await db
    .update(images)
    .set({ lastUsedAt: sql`now()` })
    .where(hasKeyIn(usedKeys));
  await db.delete(images).where(lt(images.lastUsedAt, sql`now() - interval '30 days'`));
}
