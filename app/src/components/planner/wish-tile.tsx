import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP, RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { useLargeText } from "@/hooks/ui/use-large-text";
import { Icon } from "../ui/icon";
import { ParkImage } from "../ui/park-image";
import { Tappable } from "../ui/tappable";

interface Props {
  name: string;
  imageUrl: string | undefined;
  wanted: boolean;
  onPress: () => void;
}

export function WishTile({ name, imageUrl, wanted, onPress }: Props) {
  const colors = useColors();
  // A name in large text needs the whole width, so the tile becomes a row.
  const isRow = useLargeText();
  const fill = wanted ? colors.tertiary : colors.surface;

  return (
    <Tappable
      role="checkbox"
      label={name}
      aria-checked={wanted}
      onPress={onPress}
      style={[styles.tile, isRow && styles.row, { backgroundColor: colors.surface, borderColor: fill }]}
    >
      <ParkImage url={imageUrl} style={[styles.picture, isRow && styles.thumbnail]} />
      <View style={[styles.heart, isRow ? styles.left : styles.right, { backgroundColor: fill }]}>
        <Icon name={wanted ? "heart" : "heart-outline"} size={16} color={wanted ? colors.onTertiary : undefined} />
      </View>
      <Text variant="labelMedium" style={styles.name}>
        {name}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: RADIUS + 2, borderWidth: 2 },
  row: { flexDirection: "row", alignItems: "center" },
  thumbnail: { width: 96 },
  picture: { aspectRatio: 4 / 3 },
  heart: {
    position: "absolute",
    top: GAP.tiny,
    width: 26,
    height: 26,
    borderRadius: 13,
    alignItems: "center",
    justifyContent: "center",
  },
  left: { left: GAP.tiny },
  right: { right: GAP.tiny },
  name: { flexShrink: 1, padding: 6 },
});
