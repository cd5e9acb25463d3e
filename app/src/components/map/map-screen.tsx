// PLACEHOLDER(map)
import type { StaticScreenProps } from "@react-navigation/native";

export function MapScreen(
  _props: StaticScreenProps<
    { focus?: string; walkTo?: string; meeting?: string; show?: "parking" | "itinerary" } | undefined
  >,
) {
  return null;
}
