import { createStore, delMany, getMany, keys, set } from "idb-keyval";

// IndexedDB, because localStorage holds only five million characters and blocks the page.
const store = createStore("wildlife-park", "values");

export async function listKeys(prefix: string): Promise<string[]> {
  return (await keys<string>(store)).filter((key) => key.startsWith(prefix));
}

export function readValues(wanted: string[]): Promise<(string | undefined)[]> {
  return getMany(wanted, store);
}

export function writeValue(key: string, value: string): Promise<void> {
  return set(key, value, store);
}

export function removeValues(unwanted: string[]): Promise<void> {
  return delMany(unwanted, store);
}
