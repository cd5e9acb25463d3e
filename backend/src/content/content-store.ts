import { asc, desc, lte, notInArray, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import type { ContentHistory, ContentVersion } from "./content-changes";
import { contentVersions, publishedPark } from "./content-tables";

/** A phone that has missed more than this gets everything again. */
const VERSIONS_KEPT = 100;

/** Runs `work` in a transaction, while no other server is changing the content. */
export function withContentLock<Result>(db: Database, work: (db: Database) => Promise<Result>): Promise<Result> {
  return db.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('wildlife-park content'))`);
    return work(transaction);
  });
}

export async function readPublishedSource(db: Database) {
  const { syncedAt, date, source } = publishedPark;
  return (await db.select({ syncedAt, date, source }).from(publishedPark)).at(0);
}

export async function readPublishedContent(db: Database) {
  const { syncedAt, content } = publishedPark;
  return (await db.select({ syncedAt, content }).from(publishedPark)).at(0);
}

export async function savePublishedPark(db: Database, park: typeof publishedPark.$inferInsert): Promise<void> {
  await db.delete(publishedPark);
  await db.insert(publishedPark).values(park);
}

export async function saveVersion(db: Database, version: ContentVersion): Promise<void> {
  const { syncedAt } = contentVersions;
  await db.insert(contentVersions).values(version);
  const newest = db.select({ syncedAt }).from(contentVersions).orderBy(desc(syncedAt)).limit(VERSIONS_KEPT);
  await db.delete(contentVersions).where(notInArray(syncedAt, newest));
}

/** Which version is the newest, without reading it. */
export async function readHead(db: Database) {
  return (await db.select({ syncedAt: publishedPark.syncedAt, date: publishedPark.date }).from(publishedPark)).at(0);
}

export async function readHistory(db: Database): Promise<ContentHistory | undefined> {
  const park = await readPublishedContent(db);
  if (!park) return undefined;
  const { syncedAt } = contentVersions;
  const versions = await db.select().from(contentVersions).where(lte(syncedAt, park.syncedAt)).orderBy(asc(syncedAt));
  return { ...park, versions };
}
