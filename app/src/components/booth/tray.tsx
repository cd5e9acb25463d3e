import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP, GUTTER, RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { Tappable } from "../ui/tappable";

export const TRAY_HEIGHT = 92;
export const TILE_SIZE = 64;
export const TILE_GAP = GAP.small;

/** A mid-tone on which both black and white stickers show, in either theme. */
export const TILE_GROUND = "#C9D6CB";

/** A captioned tile widens with the phone's text. Its picture stays the same, in the middle. */
export function useTileWidth(): number {
  return TILE_SIZE * Math.max(1, useWindowDimensions().fontScale);
}

interface TrayProps {
  label: string;
  /** `radiogroup` when its tiles are alternatives. */
  role: "group" | "radiogroup";
}

/** A row of choices under the picture. */
export function Tray({ label, role, children }: PropsWithChildren<TrayProps>) {
  return (
    <ScrollView
      horizontal
      role={role}
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.tray}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

interface ChoiceProps {
  label: string;
  caption: string;
  selected: boolean;
  onPress: () => void;
}

export function TrayChoice({ label, caption, selected, onPress, children }: PropsWithChildren<ChoiceProps>) {
  const colors = useColors();
  const minWidth = useTileWidth();
  return (
    <Tappable role="radio" label={label} aria-checked={selected} onPress={onPress} style={[styles.tile, { minWidth }]}>
      <View style={styles.picture}>
        {children}
        {selected && <View style={[styles.ring, { borderColor: colors.primary }]} />}
      </View>
      <Text
        variant="labelSmall"
        style={[styles.caption, { color: selected ? colors.primary : colors.onSurfaceVariant }]}
      >
        {caption}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tray: { flexGrow: 0, flexShrink: 0 },
  row: {
    minHeight: TRAY_HEIGHT,
    alignItems: "center",
    gap: TILE_GAP,
    paddingHorizontal: GUTTER,
    paddingVertical: GAP.tiny,
  },
  tile: { alignItems: "center", gap: 3 },
  picture: { width: TILE_SIZE, height: TILE_SIZE, alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", inset: -3, borderWidth: 3, borderRadius: RADIUS },
  caption: { letterSpacing: 0, textTransform: "none" },
});
