import { getStringAsync } from "expo-clipboard";

/** Empty when the visitor refuses to paste. */
export function readClipboard(): Promise<string> {
  return getStringAsync().catch(() => "");
}
