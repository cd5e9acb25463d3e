import type { MapLabel } from "@park/domain/map/label-layout";
import type { PlacedPin } from "@park/domain/map/pin-layout";
import { Pressable, StyleSheet, type GestureResponderEvent } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { TOUCH_SIZE } from "@/constants/layout";
import { usePinDescription } from "@/hooks/map/use-pin-description";
import { LABEL_BLEED, LabelText } from "../label-text";
import { PinFace } from "../pin-face";
import { Anchored } from "./anchored";

interface DrawnPinProps {
  pin: PlacedPin;
  scale: SharedValue<number>;
  /** By a screen reader or a keyboard. Touches go to the map's gestures, which can tell a tap from a drag. */
  onActivate: (pin: PlacedPin) => void;
}

export function DrawnPin({ pin, scale, onActivate }: DrawnPinProps) {
  const description = usePinDescription(pin);
  const reach = Math.max(pin.size, TOUCH_SIZE);
  // A browser counts the clicks of a mouse or a finger in `detail`.
  const press = ({ nativeEvent }: GestureResponderEvent) => {
    if ("detail" in nativeEvent && nativeEvent.detail === 0) onActivate(pin);
  };

  return (
    <Anchored x={pin.x} y={pin.y} scale={scale} left={-reach / 2} top={-reach / 2}>
      <Pressable
        role="button"
        aria-label={description}
        testID={`pin-${pin.kind}`}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={() => onActivate(pin)}
        onPress={press}
        style={({ pressed }) => [styles.target, { width: reach, height: reach }, pressed && styles.pressed]}
      >
        <PinFace pin={pin} />
      </Pressable>
    </Anchored>
  );
}

export function DrawnLabel({ label, scale }: { label: MapLabel; scale: SharedValue<number> }) {
  return (
    <Anchored x={label.x} y={label.y} scale={scale} left={label.box.minX - LABEL_BLEED} top={label.box.minY}>
      <LabelText label={label} />
    </Anchored>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: "center", justifyContent: "center" },
  pressed: { transform: [{ scale: 0.92 }] },
});
