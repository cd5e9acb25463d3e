import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { StyleSheet, Text } from "react-native";
import type { IconName } from "@/constants/fonts";
import { useColors } from "@/hooks/ui/use-colors";

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/**
 * Decoration only: the control around it carries the label. Plain text in the icon font, which is loaded at start,
 * because the library's component looks for its font again with every icon.
 */
export function Icon({ name, size = 22, color }: Props) {
  const colors = useColors();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: color ?? colors.onSurfaceVariant }]}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), userSelect: "none" },
});
