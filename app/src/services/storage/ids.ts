import { getRandomBytes } from "expo-crypto";
import uuid from "react-native-uuid";

/** Unguessable: left to itself, react-native-uuid draws on `Math.random`. */
export function createId(): string {
  return uuid.v4({ random: [...getRandomBytes(16)] });
}
