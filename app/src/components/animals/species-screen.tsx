// PLACEHOLDER(guide)
import type { StaticScreenProps } from "@react-navigation/native";

export function SpeciesScreen(_props: StaticScreenProps<{ id: string }>) {
  return null;
}
