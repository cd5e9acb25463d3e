import type { ViewStyle } from "react-native";
import { useColors } from "../ui/use-colors";

/** The app is flat, except for what floats over the map. In the dark, where no shadow shows, the edge sets it off. */
export function useFloatingStyle() {
  const colors = useColors();
  return {
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.outlineVariant}, 0 1px 5px rgba(0, 0, 0, 0.28)`,
  } satisfies ViewStyle;
}
