import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { Tappable } from "../../ui/tappable";

interface Props {
  label: string;
  /** While true, the round shutter button is drawn as a square stop button. */
  isRunning: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ label, isRunning, disabled, onPress }: Props) {
  const { primary } = useColors();
  return (
    <Tappable label={label} disabled={disabled} onPress={onPress} style={[styles.ring, { borderColor: primary }]}>
      <View style={[isRunning ? styles.stop : styles.release, { backgroundColor: primary }]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  ring: { width: 72, height: 72, borderRadius: 36, borderWidth: 4, alignItems: "center", justifyContent: "center" },
  release: { width: 56, height: 56, borderRadius: 28 },
  stop: { width: 28, height: 28, borderRadius: RADIUS },
});
