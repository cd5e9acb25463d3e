import pLimit from "p-limit";
import {
  type CachedContent,
  clearCachedContent,
  confirmCachedContent,
  hasCachedContent,
  readCachedContent,
  writeCachedContent,
} from "./content-cache";
import { isOutOfRoom } from "./key-value-store";

/** Whether the content on screen is also in storage, and if not, why. */
type CacheState = "kept" | "noRoom" | "failed";

/** One change to the cache at a time, so that deleting it never cuts into writing it. */
const inTurn = pLimit(1);
const watchers = new Set<() => void>();
let state: CacheState = "failed";
let latest: CachedContent | undefined;

export const getCacheState = (): CacheState => state;

/** Returns how to stop. */
export function watchCacheState(onChange: () => void): () => void {
  watchers.add(onChange);
  return () => watchers.delete(onChange);
}

/** Reads the content that an earlier run of the app stored. */
export function openKeptContent(): Promise<CachedContent | undefined> {
  return inTurn(async () => {
    latest = await readCachedContent();
    report(latest ? "kept" : "failed");
    return latest;
  });
}

/** Stores what a sync brought. A failure shows in the cache's state, and does not reject. */
export function keepContent(next: CachedContent): Promise<void> {
  return inTurn(() => {
    const unchanged = state === "kept" && latest?.content === next.content;
    latest = next;
    return reportOutcome(unchanged ? confirmCachedContent(next) : writeCachedContent(next));
  });
}

/** Writes the content again if the last write failed or the cache has gone, which another browser tab can cause too. */
export function repairKeptContent(): Promise<void> {
  return inTurn(async () => {
    if (!latest || (state === "kept" && (await hasCachedContent()))) return;
    await reportOutcome(writeCachedContent(latest));
  });
}

/** Writes the visitor's records. If storage is full, deletes the content, which can be downloaded again. */
export async function writeMakingRoom(write: () => Promise<void>): Promise<void> {
  try {
    await write();
  } catch (error) {
    if (!isOutOfRoom(error)) throw error;
    await inTurn(async () => {
      report("noRoom");
      await clearCachedContent();
      await write();
    });
  }
}

function reportOutcome(writing: Promise<void>): Promise<void> {
  return writing.then(
    () => report("kept"),
    (error) => report(isOutOfRoom(error) ? "noRoom" : "failed"),
  );
}

function report(next: CacheState): void {
  state = next;
  for (const onChange of watchers) onChange();
}
