import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import type { IconName } from "@/constants/fonts";
import { GAP } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { useFormat } from "@/hooks/ui/use-format";
import { useLargeText } from "@/hooks/ui/use-large-text";
import { Icon } from "../ui/icon";
import { MutedText } from "../ui/muted-text";

/** Wide enough for "10:30 AM" beneath the marker, or for the marker alone. */
const RAIL_WIDTH = { withTime: 60, markerOnly: 44 };
const MARKER_SIZE = 26;

interface Props {
  marker?: ReactNode;
  /** Minutes of the day, shown beneath the marker. */
  time?: number;
}

/** One row of the timeline, beside its piece of the line that joins them all. */
export function TimelineRow({ marker, time, children }: PropsWithChildren<Props>) {
  const format = useFormat();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  // Large text would make the rail too wide, so the time moves above the row.
  const isLarge = useLargeText();
  const clock = time !== undefined && (
    <Text variant="labelMedium" style={isLarge && styles.timeAbove}>
      {format.time(time)}
    </Text>
  );
  const line = <View style={[styles.line, { backgroundColor: colors.outlineVariant }]} />;

  return (
    <View style={styles.row}>
      <View style={[styles.rail, { width: isLarge ? RAIL_WIDTH.markerOnly : RAIL_WIDTH.withTime * fontScale }]}>
        {line}
        {marker}
        {!isLarge && clock}
        {line}
      </View>
      <View style={styles.content}>
        {isLarge && clock}
        {children}
      </View>
    </View>
  );
}

/** A stop's number, as on the map, or an icon in its place. */
export function TimelineMarker({ content, quiet }: { content: number | IconName; quiet?: boolean }) {
  const colors = useColors();
  const ink = quiet ? colors.onSurfaceVariant : colors.onPrimary;
  return (
    <View style={[styles.marker, { backgroundColor: quiet ? colors.surfaceVariant : colors.primary }]}>
      {typeof content === "number" ? (
        <Text variant="labelMedium" style={{ color: ink }}>
          {content}
        </Text>
      ) : (
        <Icon name={content} size={16} color={ink} />
      )}
    </View>
  );
}

/** A line between two stops, such as a walk or free time. */
export function TimelineNote({ icon, text }: { icon: IconName; text: string }) {
  return (
    <TimelineRow>
      <View style={styles.note}>
        <Icon name={icon} size={16} />
        <MutedText variant="bodySmall" style={styles.content}>
          {text}
        </MutedText>
      </View>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP.small },
  rail: { alignItems: "center" },
  line: { flexGrow: 1, width: 2 },
  marker: {
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    borderRadius: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  content: { flex: 1, justifyContent: "center" },
  timeAbove: { paddingLeft: GAP.small },
  note: { flexDirection: "row", alignItems: "center", gap: 6, paddingVertical: GAP.tiny, paddingLeft: GAP.small },
});
