// PLACEHOLDER(guide)
import type { StaticScreenProps } from "@react-navigation/native";

export function GuideSectionScreen(_props: StaticScreenProps<{ id: string }>) {
  return null;
}
