import AsyncStorage from "@react-native-async-storage/async-storage";

export async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function readValues(keys: string[]): Promise<(string | undefined)[]> {
  const values = new Map(await AsyncStorage.multiGet(keys));
  return keys.map((key) => values.get(key) ?? undefined);
}

export function writeValue(key: string, value: string): Promise<void> {
  return AsyncStorage.setItem(key, value);
}

/**
 * Whether a write failed for lack of room. AsyncStorage passes on only the system's message: SQLite's on Android, and on
 * iOS the description of an NSError, whose words are translated but whose codes are not.
 */
export function isOutOfRoom(error: unknown): boolean {
  return /database or disk is full|NSCocoaErrorDomain Code=640\b|NSPOSIXErrorDomain Code=28\b/.test(String(error));
}

export async function removeValues(keys: string[]): Promise<void> {
  // Android rejects an empty list.
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** Keys with their new values, in the order to write them. A key with no value is removed. */
export type Changes = [key: string, value: string | undefined][];

/** Reads the values under these prefixes and writes what `change` makes of them. A phone has no other writer. */
export async function changeValues(
  prefixes: string[],
  change: (stored: Map<string, string>) => Changes,
): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
  const values = await readValues(keys);
  for (const [key, value] of change(new Map(keys.map((key, index) => [key, values[index] ?? ""])))) {
    await (value === undefined ? removeValues([key]) : writeValue(key, value));
  }
}

/** A phone runs the app in one window. */
export function watchOtherWindows(_onChange: () => void): () => void {
  return () => undefined;
}

/** A phone keeps an app's storage for as long as the app is installed. */
export const STORAGE_MAY_BE_ERASED: boolean = false;

export function askToKeepStorage(): void {}
