import { createStore, delMany, getMany, keys, promisifyRequest } from "idb-keyval";

// IndexedDB, because localStorage holds only five million characters and blocks the page.
const store = createStore("wildlife-park", "values");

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
