// PLACEHOLDER(guide)
import type { StaticScreenProps } from "@react-navigation/native";

export function ShowScreen(_props: StaticScreenProps<{ id: string }>) {
  return null;
}
