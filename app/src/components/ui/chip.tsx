import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { IconName } from "@/constants/fonts";
import { GAP, GUTTER, RADIUS, TOUCH_SIZE } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { Icon } from "./icon";
import { Tappable } from "./tappable";

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** `radio` when choosing one unchooses the others. */
  role?: "checkbox" | "radio";
  icon?: IconName;
  iconColor?: string;
}

export function Chip({ label, selected, onPress, role = "checkbox", icon, iconColor }: Props) {
  const colors = useColors();
  const ink = selected ? colors.onPrimary : colors.onSurface;
  const fill = selected ? colors.primary : colors.surface;

  return (
    <Tappable label={label} role={role} aria-checked={selected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: fill, borderColor: selected ? fill : colors.outlineVariant }]}>
        {selected ? (
          <Icon name="check" size={18} color={ink} />
        ) : (
          icon && <Icon name={icon} size={18} color={iconColor} />
        )}
        <Text variant="labelMedium" style={{ color: ink }}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

/** Scrolls sideways, running out to the edges of a screen with the usual gutter. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, justifyContent: "center" },
  chip: {
    minHeight: 36,
    minWidth: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: GAP.medium,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  rowContent: { gap: GAP.small, paddingHorizontal: GUTTER },
});
