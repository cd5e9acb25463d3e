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

export async function removeValues(keys: string[]): Promise<void> {
  // Android rejects an empty list.
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
