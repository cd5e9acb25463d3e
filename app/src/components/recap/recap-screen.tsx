// PLACEHOLDER(booth)
import type { StaticScreenProps } from "@react-navigation/native";

export function RecapScreen(_props: StaticScreenProps<{ date?: string } | undefined>) {
  return null;
}
