import { setTimeout } from "node:timers/promises";
import { asc, desc, gte, lte, notInArray, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { DatabaseUnavailable } from "../db/database-errors";
import type { ContentVersion } from "./content-changes";
import { contentVersions, publishedPark } from "./content-tables";

/** A phone that has missed more than this gets everything again. */
const VERSIONS_KEPT = 100;

/** How long the lock's holder may work between two statements. The largest park takes a few seconds to expand. */
const LONGEST_PAUSE_MS = 20_000;
/** Longer than the database lets a silent server keep the lock, and shorter than `publish` waits for its answer. */
const LOCK_WAIT_MS = 40_000;
const LOCK_RETRY_MS = 100;

/** Runs `work` in a transaction, while no other server is changing the content. It waits without holding a connection. */
export async function withContentLock<Result>(db: Database, work: (db: Database) => Promise<Result>): Promise<Result> {
  const deadline = performance.now() + LOCK_WAIT_MS;
  do {
    const done = await db.transaction(async (tx) => ((await tryLock(tx)) ? { result: await work(tx) } : undefined));
    if (done) return done.result;
    await setTimeout(LOCK_RETRY_MS);
  } while (performance.now() < deadline);
  throw new DatabaseUnavailable("Another server is still changing the park's content. Try again in a minute.");
}

async function tryLock(transaction: Database): Promise<boolean> {
  await transaction.execute(sql.raw(`set local idle_in_transaction_session_timeout = ${LONGEST_PAUSE_MS}`));
  const [lock] = await transaction
    .select({ taken: sql<boolean>`taken` })
    .from(sql`pg_try_advisory_xact_lock(hashtext('wildlife-park content')) as taken`);
  return lock?.taken === true;
}

export async function readPublishedSource(db: Database) {
  const { syncedAt, date, source } = publishedPark;
  return (await db.select({ syncedAt, date, source }).from(publishedPark)).at(0);
}

export async function readPublishedPark(db: Database) {
  return (await db.select().from(publishedPark)).at(0);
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

/** Whether the park's source may have been replaced since that version, which is so if the version is not known. */
export async function isPublishedSince(db: Database, version: string): Promise<boolean> {
  const { syncedAt } = contentVersions;
  const [first, ...later] = await db
    .select()
    .from(contentVersions)
    .where(gte(syncedAt, version))
    .orderBy(asc(syncedAt));
  return first?.syncedAt !== version || later.some(({ changes }) => !changes.sameSource);
}

/** Which version is the newest, without reading it. */
export async function readHead(db: Database) {
  return (await db.select({ syncedAt: publishedPark.syncedAt, date: publishedPark.date }).from(publishedPark)).at(0);
}

/** The published park, with the versions that led to it. */
export async function readHistory(db: Database) {
  const park = await readPublishedPark(db);
  if (!park) return undefined;
  const { syncedAt } = contentVersions;
  const versions = await db.select().from(contentVersions).where(lte(syncedAt, park.syncedAt)).orderBy(asc(syncedAt));
  return { ...park, versions };
}
