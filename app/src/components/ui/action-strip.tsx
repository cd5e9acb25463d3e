import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import type { IconName } from "@/constants/fonts";
import { GAP } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { useLargeText } from "@/hooks/ui/use-large-text";
import { Card } from "./card";
import { Icon } from "./icon";
import { Tappable } from "./tappable";

/** `flush` is for a strip that already lies on a card or a sheet. */
export function ActionStrip({ flush, children }: PropsWithChildren<{ flush?: boolean }>) {
  return <Card style={[styles.strip, flush && styles.flush]}>{children}</Card>;
}

interface ActionProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  /** Makes the action a toggle. */
  checked?: boolean;
  disabled?: boolean;
}

export function StripAction({ icon, label, onPress, checked, disabled }: ActionProps) {
  const colors = useColors();
  const isLarge = useLargeText();
  return (
    <Tappable
      role={checked === undefined ? "button" : "checkbox"}
      label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.action, isLarge && styles.wide]}
    >
      <Icon name={icon} size={24} color={checked ? colors.tertiary : colors.primary} />
      <Text variant="labelMedium" style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap", gap: 0, padding: GAP.tiny },
  flush: { padding: 0, marginVertical: -GAP.tiny },
  action: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 56,
    alignItems: "center",
    gap: 2,
    paddingVertical: GAP.small,
    paddingHorizontal: 2,
  },
  wide: { flexBasis: "40%" },
  label: { textAlign: "center" },
});
