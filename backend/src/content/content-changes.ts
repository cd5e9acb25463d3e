import {
  COLLECTION_NAMES,
  type CollectionName,
  type ParkContent,
  type SyncAnswer,
} from "@park/domain/content/sync-schema";

/** The ids that one version added, altered or removed, and whether it altered either single page. */
export interface ContentChanges extends Partial<Record<CollectionName, string[]> & Record<"about" | "parkInfo", true>> {
  /** Nobody edited the park. The version came of a new day, new settings or a new release. */
  sameSource?: true;
}

export interface ContentVersion {
  syncedAt: string;
  changes: ContentChanges;
}

/** The newest content and, oldest first, the versions that led to it. */
export interface ContentHistory {
  syncedAt: string;
  content: ParkContent;
  versions: ContentVersion[];
}

type Row = { id: string };

export const isSameJson = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

export function findChanges(before: ParkContent, after: ParkContent): ContentChanges {
  const changes: ContentChanges = {};
  for (const name of COLLECTION_NAMES) {
    const ids = differingIds(before[name], after[name]);
    if (ids.length > 0) changes[name] = ids;
  }
  for (const name of ["about", "parkInfo"] as const) {
    if (!isSameJson(before[name], after[name])) changes[name] = true;
  }
  return changes;
}

function differingIds(before: Row[], after: Row[]): string[] {
  const [old, fresh] = [before, after].map((rows) => new Map(rows.map((row) => [row.id, row])));
  const ids = new Set([...before, ...after].map((row) => row.id));
  return [...ids].filter((id) => !isSameJson(old?.get(id), fresh?.get(id)));
}

/** What a phone at version `since` lacks. If that names no version, it lacks everything. */
export function answerSince({ syncedAt, content, versions }: ContentHistory, since: string | undefined): SyncAnswer {
  const known = versions.findIndex((version) => version.syncedAt === since);
  if (known < 0) return { syncedAt, full: true, ...content, deleted: byCollection(() => []) };

  const missed = versions.slice(known + 1).map((version) => version.changes);
  const touched = byCollection((name) => new Set(missed.flatMap((changes) => changes[name] ?? [])));
  const rowsOf = (name: CollectionName): Row[] => content[name];
  const rows = byCollection((name) => rowsOf(name).filter((row) => touched[name].has(row.id)));
  return {
    syncedAt,
    full: false,
    ...(rows as Pick<ParkContent, CollectionName>),
    about: missed.some((changes) => changes.about) ? content.about : null,
    parkInfo: missed.some((changes) => changes.parkInfo) ? content.parkInfo : null,
    deleted: byCollection((name) => {
      const present = new Set(rows[name].map((row) => row.id));
      return [...touched[name]].filter((id) => !present.has(id));
    }),
  };
}

function byCollection<Value>(valueOf: (name: CollectionName) => Value) {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, valueOf(name)])) as Record<CollectionName, Value>;
}
