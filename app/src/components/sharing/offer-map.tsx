import type { LatLng } from "@park/domain/geo/lat-lng";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/constants/layout";
import type { MapPin } from "@/hooks/map/use-map-scene";
import { ParkMap } from "../map/park-map";

/** A picture of where the offer is. The words beside it say the same to a screen reader. */
export function OfferMap({ position, kind, name }: { position: LatLng } & Pick<MapPin, "kind" | "name">) {
  const pin: MapPin = { lat: position.lat, lng: position.lng, id: kind, kind, name, emphasis: "selected" };
  return (
    <View role="group" aria-label={name} style={styles.map}>
      <ParkMap content={{ pins: [pin], lines: [], fix: null }} shot={{ positions: [pin] }} onPressPin={() => {}} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 220, borderRadius: RADIUS, overflow: "hidden", pointerEvents: "none" },
});
