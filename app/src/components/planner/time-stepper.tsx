import { StyleSheet, View } from "react-native";
import { GAP, RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { IconButton } from "../ui/icon-button";
import { LiveText } from "../ui/live-text";
import { MutedText } from "../ui/muted-text";

interface Props {
  label: string;
  value: string;
  lessLabel: string;
  moreLabel: string;
  /** Omit `onLess` or `onMore` when the value is at that end of its range. */
  onLess?: () => void;
  onMore?: () => void;
}

export function TimeStepper({ label, value, lessLabel, moreLabel, onLess, onMore }: Props) {
  const colors = useColors();
  return (
    <View role="group" aria-label={label} style={[styles.stepper, { borderColor: colors.outlineVariant }]}>
      <IconButton
        repeatable
        icon="minus"
        label={lessLabel}
        color={colors.primary}
        disabled={!onLess}
        onPress={onLess}
      />
      <View style={styles.reading}>
        <MutedText variant="bodySmall">{label}</MutedText>
        <LiveText variant="titleLarge">{value}</LiveText>
      </View>
      <IconButton repeatable icon="plus" label={moreLabel} color={colors.primary} disabled={!onMore} onPress={onMore} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: GAP.tiny,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  // Fits "10:30 AM", so that a step to a longer time moves no button from under the finger.
  reading: { flexGrow: 1, minWidth: 88, alignItems: "center" },
});
