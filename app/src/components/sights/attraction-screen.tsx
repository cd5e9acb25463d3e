// PLACEHOLDER(guide)
import type { StaticScreenProps } from "@react-navigation/native";

export function AttractionScreen(_props: StaticScreenProps<{ id: string }>) {
  return null;
}
