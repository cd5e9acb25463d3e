import { Children } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { GAP } from "@/constants/layout";
import { useLargeText } from "@/hooks/ui/use-large-text";

/** Its children side by side at equal widths, or one above the other when the text is large. */
export function Columns({ children, style, ...rest }: ViewProps) {
  const isStacked = useLargeText();
  return (
    <View style={[isStacked ? styles.stack : styles.row, style]} {...rest}>
      {Children.map(children, (child) => child && <View style={!isStacked && styles.column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP.small },
  stack: { gap: GAP.small },
  column: { flex: 1 },
});
