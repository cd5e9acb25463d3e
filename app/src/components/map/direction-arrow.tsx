import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/ui/use-colors";
import { Icon } from "../ui/icon";

/** Points so many degrees clockwise from the top of the screen. Words beside it must say the same. */
export function DirectionArrow({ bearing, size }: { bearing: number; size: number }) {
  const colors = useColors();
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: colors.primaryContainer };
  return (
    <View style={[styles.disc, disc, { transform: [{ rotate: `${bearing}deg` }] }]}>
      <Icon name="navigation" size={size * 0.55} color={colors.onPrimaryContainer} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center" },
});
