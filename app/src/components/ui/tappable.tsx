import { useStore } from "jotai";
import { useState } from "react";
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { isSamePlace, recentTapAtom, type TapPlace } from "@/atoms/tap-atoms";

interface Props extends Omit<PressableProps, "style" | "onPress"> {
  /** What a screen reader says. */
  label: string;
  /** If it returns a promise, a button ignores presses until that settles. */
  onPress?: () => unknown;
  /** For a stepper, a zoom button or the like, where every tap of a quick run counts. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control: labelled, dimmed while pressed, and deaf to the second tap of a double tap. Give state as
 * `aria-*`, which browsers get too.
 */
export function Tappable({ label, role = "button", onPress, repeatable, style, disabled, ...rest }: Props) {
  const store = useStore();
  // Kept by label, because a button that turns from "Start" into "Stop" must work while its first action runs.
  const [running] = useState(() => new Set<string>());

  function press(event?: GestureResponderEvent) {
    const place = findPlace(event);
    const recent = store.get(recentTapAtom);
    // `TapShield` catches most second taps. This catches one that came before the shield was drawn.
    if (place && recent && isSamePlace(place, recent)) return;
    if (repeatable) return void onPress?.();

    if (place) store.set(recentTapAtom, place);
    if (running.has(label)) return;
    const action = onPress?.();
    if (role === "button" && action instanceof Promise) {
      running.add(label);
      void action.finally(() => running.delete(label));
    }
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

/** A press by a keyboard or a screen reader has no position, or reports the window's corner. */
function findPlace(event: GestureResponderEvent | undefined): TapPlace | undefined {
  const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
  return pageX || pageY ? { pageX, pageY } : undefined;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
