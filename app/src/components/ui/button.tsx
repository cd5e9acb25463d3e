import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Text } from "react-native-paper";
import type { IconName } from "@/constants/fonts";
import { GAP, RADIUS, TOUCH_SIZE } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { Icon } from "./icon";
import { Tappable } from "./tappable";

interface Props {
  label: string;
  onPress: () => unknown;
  kind?: "primary" | "tonal" | "text" | "danger";
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, kind = "primary", icon, disabled, busy, style }: Props) {
  const colors = useColors();
  const { fill, ink } = {
    primary: { fill: colors.primary, ink: colors.onPrimary },
    tonal: { fill: colors.primaryContainer, ink: colors.onPrimaryContainer },
    text: { fill: "transparent", ink: colors.primary },
    danger: { fill: colors.error, ink: colors.onError },
  }[kind];

  return (
    <Tappable
      label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      style={[styles.button, kind === "text" && styles.text, { backgroundColor: fill }, style]}
    >
      {busy ? <ActivityIndicator color={ink} aria-hidden /> : icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant="labelLarge" style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    minWidth: 80,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: GAP.small,
    paddingHorizontal: GAP.medium,
    paddingVertical: GAP.small,
    borderRadius: RADIUS,
  },
  text: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, paddingHorizontal: GAP.small },
  label: { flexShrink: 1, textAlign: "center" },
});
