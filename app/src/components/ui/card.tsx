import { StyleSheet, View, type ViewProps } from "react-native";
import { GAP, RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";

export function Card({ style, ...rest }: ViewProps) {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, padding: GAP.medium, gap: GAP.medium },
});
