import { COLLECTION_NAMES, type Collections, type ParkContent, type SyncAnswer } from "./sync-schema";

/**
 * The content after a sync. Unchanged collections stay the same objects, and if nothing changed `current` is returned.
 */
export function applySync(current: ParkContent | undefined, answer: SyncAnswer): ParkContent {
  const base = answer.full ? undefined : current;
  const about = answer.about ?? base?.about;
  const parkInfo = answer.parkInfo ?? base?.parkInfo;
  if (!about || !parkInfo || (!answer.full && !base)) throw new Error("The sync answer is incomplete.");

  const collections = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, mergeRows<{ id: string }>(base?.[name], answer[name], answer.deleted[name])]),
  ) as Collections;

  const unchanged =
    base?.about === about &&
    base.parkInfo === parkInfo &&
    COLLECTION_NAMES.every((name) => base[name] === collections[name]);
  return unchanged ? base : { ...collections, about, parkInfo };
}

function mergeRows<Row extends { id: string }>(rows: Row[] | undefined, changed: Row[], deletedIds: string[]): Row[] {
  if (!rows) return changed;
  if (changed.length === 0 && deletedIds.length === 0) return rows;

  const rowsById = new Map([...rows, ...changed].map((row) => [row.id, row]));
  for (const id of deletedIds) rowsById.delete(id);
  return [...rowsById.values()];
}
