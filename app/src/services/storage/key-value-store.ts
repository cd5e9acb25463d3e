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
