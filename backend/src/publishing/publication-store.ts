import { asc, gte, lt } from "drizzle-orm";
import type { Database } from "../db/database";
import type { Edit } from "./compare-sources";
import { publications } from "./publication-tables";

/** After this long, restoring an old value is more likely deliberate than a publish from an outdated folder. */
const REMEMBERED_MS = 90 * 24 * 3_600_000;

interface Publication {
  publisher: string | undefined;
  publishedAt: Date;
  edits: Edit[];
}

export async function savePublication(db: Database, { publisher, publishedAt, edits }: Publication): Promise<void> {
  await db.insert(publications).values({ publisher, publishedAt, replaced: edits.map(({ before }) => before) });
  await db.delete(publications).where(lt(publications.publishedAt, new Date(publishedAt.getTime() - REMEMBERED_MS)));
}

/** For the fingerprint of each value that was recently replaced, the last publish that replaced it. */
export async function readReplacedValues(db: Database, now: number) {
  const recent = await db
    .select()
    .from(publications)
    .where(gte(publications.publishedAt, new Date(now - REMEMBERED_MS)))
    .orderBy(asc(publications.id));
  return new Map(
    recent.flatMap(({ publisher, publishedAt, replaced }) => {
      const publication = { publisher, publishedAt: publishedAt.toISOString() };
      return replaced.map((fingerprint) => [fingerprint, publication]);
    }),
  );
}
