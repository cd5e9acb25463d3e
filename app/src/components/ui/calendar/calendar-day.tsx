import type { ParkDate } from "@park/domain/time/time-schema";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { RADIUS, TOUCH_SIZE } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { useFormat } from "@/hooks/ui/use-format";
import { Tappable } from "../tappable";
import type { CalendarOptions } from "./calendar-context";

export function CalendarDay({
  date,
  today,
  selected,
  minDate,
  maxDate,
  describeDay,
  onSelect,
}: CalendarOptions & { date: ParkDate }) {
  const format = useFormat();
  const colors = useColors();
  const inRange = minDate <= date && date <= maxDate;
  const { disabled, dotted, caption, note } = inRange ? describeDay(date) : { disabled: true };
  const isSelected = date === selected;
  const ink = isSelected ? colors.onPrimary : colors.onSurface;
  const mark = isSelected ? ink : colors.tertiary;

  return (
    <View style={styles.cell}>
      <Tappable
        role="radio"
        label={[format.date(date), note].filter(Boolean).join(", ")}
        aria-checked={isSelected}
        disabled={disabled}
        onPress={() => onSelect(date)}
        style={[
          styles.day,
          date === today && { borderColor: colors.primary },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <Text
          variant={isSelected ? "labelLarge" : "bodyLarge"}
          maxFontSizeMultiplier={1.4}
          style={[{ color: ink }, inRange && disabled && styles.struck]}
        >
          {Number(date.slice(-2))}
        </Text>
        {dotted && <View style={[styles.dot, caption ? styles.inCorner : styles.beneath, { backgroundColor: mark }]} />}
      </Tappable>
      {/* Outside the control, so that it stays readable on a day that is dimmed. */}
      {caption && (
        <Text aria-hidden variant="labelSmall" allowFontScaling={false} style={[styles.caption, { color: mark }]}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: "100%" },
  day: {
    height: TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: "transparent",
  },
  struck: { textDecorationLine: "line-through" },
  caption: { position: "absolute", left: 0, right: 0, bottom: -1, textAlign: "center", pointerEvents: "none" },
  dot: { position: "absolute", width: 5, height: 5, borderRadius: 3 },
  beneath: { bottom: 4 },
  inCorner: { top: 4, right: 4 },
});
