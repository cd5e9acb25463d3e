import type { LatLng } from "@park/domain/geo/lat-lng";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/constants/layout";
import type { MapPin } from "@/hooks/map/use-map-scene";
import { InertView } from "../ui/inert-view";
import { ParkMap } from "./park-map";

interface Props {
  pins: MapPin[];
  focus: LatLng;
  label: string;
}

/** A picture of the map around one position. It takes no touches, so that the page scrolls over it. */
export function MapPreview({ pins, focus, label }: Props) {
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <InertView inert style={styles.map}>
        <ParkMap content={{ pins, lines: [], fix: null }} shot={{ positions: [focus] }} />
      </InertView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 220, borderRadius: RADIUS, overflow: "hidden" },
  map: { flex: 1, pointerEvents: "none" },
});
