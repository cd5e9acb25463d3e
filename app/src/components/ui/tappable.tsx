import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

interface Props extends Omit<PressableProps, "style"> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: labelled, and dimmed while pressed. Give state as `aria-*`, which browsers get too. */
export function Tappable({ label, style, disabled, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
