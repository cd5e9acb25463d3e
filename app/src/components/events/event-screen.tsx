// PLACEHOLDER(guide)
import type { StaticScreenProps } from "@react-navigation/native";

export function EventScreen(_props: StaticScreenProps<{ id: string }>) {
  return null;
}
