import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/constants/layout";
import { MAP_INK, PIN_STYLES } from "@/constants/map-pins";
import type { Spot } from "@/hooks/map/use-spots";
import { Icon } from "../ui/icon";
import { Thumbnail } from "../ui/park-image";

/** A spot's picture, or else its pin's icon and color. */
export function SpotPicture({ spot, size }: { spot: Spot; size: number }) {
  const { icon, color } = PIN_STYLES[spot.kind];
  if (spot.place?.imageUrl) return <Thumbnail url={spot.place.imageUrl} icon={icon} size={size} />;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: color }]}>
      <Icon name={icon} size={size / 2} color={MAP_INK.rim} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS },
});
