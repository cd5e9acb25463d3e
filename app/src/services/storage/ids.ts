import { getRandomBytes } from "expo-crypto";
import uuid from "react-native-uuid";

/** An unguessable id. react-native-uuid is given secure random bytes, because by default it uses `Math.random`. */
export function createId(): string {
  return uuid.v4({ random: [...getRandomBytes(16)] });
}
