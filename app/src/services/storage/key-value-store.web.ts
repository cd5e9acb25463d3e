import { createStore, delMany, getMany, keys, promisifyRequest } from "idb-keyval";
import type { Changes } from "./key-value-store";

// IndexedDB, because localStorage holds only five million characters and blocks the page.
const store = createStore("wildlife-park", "values");
const otherWindows = new BroadcastChannel("wildlife-park");

export async function listKeys(prefix: string): Promise<string[]> {
  return (await keys<string>(store)).filter((key) => key.startsWith(prefix));
}

export function readValues(wanted: string[]): Promise<(string | undefined)[]> {
  return getMany(wanted, store);
}

export async function writeValue(key: string, value: string): Promise<void> {
  // Not idb-keyval's `set`, which rejects with null when the request fails before its transaction does.
  await store("readwrite", (values) =>
    Promise.all([promisifyRequest(values.put(value, key)), promisifyRequest(values.transaction)]),
  );
}

export function isOutOfRoom(error: unknown): boolean {
  return error instanceof DOMException && error.name === "QuotaExceededError";
}

export function removeValues(unwanted: string[]): Promise<void> {
  return delMany(unwanted, store);
}

/** Reads and writes in one transaction, so that no other window's change can come between. */
export async function changeValues(
  prefixes: string[],
  change: (stored: Map<string, string>) => Changes,
): Promise<void> {
  const changes = await store("readwrite", async (values) => {
    const entries = await Promise.all(prefixes.map((prefix) => readUnder(values, prefix)));
    const wanted = change(new Map(entries.flat()));
    const writes = wanted.map(([key, value]) =>
      value === undefined ? promisifyRequest(values.delete(key)) : promisifyRequest(values.put(value, key)),
    );
    await Promise.all([...writes, promisifyRequest(values.transaction)]);
    return wanted;
  });
  if (changes.length > 0) otherWindows.postMessage("changed");
}

async function readUnder(values: IDBObjectStore, prefix: string) {
  const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
  const [found, texts] = await Promise.all([
    promisifyRequest(values.getAllKeys(range)),
    promisifyRequest(values.getAll(range)),
  ]);
  return found.map((key, index): [string, string] => [String(key), texts[index]]);
}

/** Reports each `changeValues` of another window. Returns how to stop. */
export function watchOtherWindows(onChange: () => void): () => void {
  otherWindows.addEventListener("message", onChange);
  return () => otherWindows.removeEventListener("message", onChange);
}

/** Safari erases a site's storage after seven days without a visit, and any browser may when it runs short of room. */
export const STORAGE_MAY_BE_ERASED = true;

export function askToKeepStorage(): void {
  // `storage` is absent on plain HTTP.
  navigator.storage?.persist().catch(() => undefined);
}
