import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP, RADIUS, TOUCH_SIZE } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { useLargeText } from "@/hooks/ui/use-large-text";
import { Tappable } from "./tappable";

interface Props<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const colors = useColors();
  const isLarge = useLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isLarge && styles.equal,
              selected && { backgroundColor: colors.surface, borderColor: colors.primary },
            ]}
          >
            <Text
              variant="labelLarge"
              style={[styles.label, { color: selected ? colors.primary : colors.onSurfaceVariant }]}
            >
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: RADIUS },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: GAP.tiny,
    borderWidth: 1.5,
    borderColor: "transparent",
    borderRadius: RADIUS,
  },
  equal: { flexBasis: 0 },
  label: { textAlign: "center" },
});
