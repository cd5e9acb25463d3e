import type { ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GUTTER, RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/use-colors";

export const TRAY_HEIGHT = 92;
export const TILE_SIZE = 64;
export const TILE_GAP = 8;

/** A row of choices under the picture. */
export function Tray({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.tray}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

interface TileProps {
  label: string;
  caption?: string;
  /** Given for one of a set of alternatives, and left out for an action. */
  selected?: boolean;
  onPress: () => void;
  children?: ReactNode;
}

export function TrayTile({ label, caption, selected, onPress, children }: TileProps) {
  const colors = useColors();
  return (
    <Pressable
      role={selected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
    >
      <View style={styles.picture}>
        {children}
        {selected && <View style={[styles.ring, { borderColor: colors.primary }]} />}
      </View>
      {caption && (
        <Text
          variant="labelSmall"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={[styles.caption, { color: selected ? colors.primary : colors.onSurfaceVariant }]}
        >
          {caption}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tray: { height: TRAY_HEIGHT, flexGrow: 0, flexShrink: 0 },
  row: { paddingHorizontal: GUTTER, gap: TILE_GAP, alignItems: "center" },
  tile: { width: TILE_SIZE, alignItems: "center", gap: 2 },
  pressed: { opacity: 0.6 },
  picture: { width: TILE_SIZE, height: TILE_SIZE, alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", inset: -3, borderWidth: 3, borderRadius: RADIUS },
  caption: { maxWidth: TILE_SIZE + TILE_GAP, letterSpacing: 0, textTransform: "none" },
});
