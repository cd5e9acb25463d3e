import type { ViewStyle } from "react-native";
import { useColors } from "../ui/use-colors";

/** A shadow for controls that float over the map, and a border for the dark theme, where a shadow does not show. */
export function useFloatingStyle() {
  const colors = useColors();
  return {
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.outlineVariant}, 0 1px 5px rgba(0, 0, 0, 0.28)`,
  } satisfies ViewStyle;
}
