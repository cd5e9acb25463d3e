import { useAtomValue } from "jotai";
import type { Dispatch } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { parkingSpotAtom } from "@/atoms/parking-atoms";
import { GAP, GUTTER } from "@/constants/layout";
import { useMappedItinerary } from "@/hooks/planner/use-itinerary-overlay";
import { SPOT_IDS, type MapAction } from "@/hooks/map/map-state";
import { MapButton } from "./map-button";

interface Props {
  showsItinerary: boolean;
  /** How much of the map's bottom is covered. */
  bottom: number;
  dispatch: Dispatch<MapAction>;
}

const GOOGLE_LOGO_HEIGHT = 32;

/** Buttons for the planned day and the parked car. Each shows only if the visitor has one. */
export function MapShortcuts({ showsItinerary, bottom, dispatch }: Props) {
  const { t } = useTranslation();
  const hasItinerary = useMappedItinerary() !== undefined;
  const hasCar = useAtomValue(parkingSpotAtom) !== undefined;

  return (
    <View style={[styles.corner, { bottom: bottom + GOOGLE_LOGO_HEIGHT }]}>
      {hasItinerary && (
        <MapButton
          icon="map-marker-path"
          label={t("map.myDay")}
          role="checkbox"
          aria-checked={showsItinerary}
          isOn={showsItinerary}
          onPress={() => dispatch({ type: "toggleItinerary" })}
        />
      )}
      {hasCar && (
        <MapButton
          icon="car"
          label={t("map.backToCar")}
          onPress={() => dispatch({ type: "walkTo", id: SPOT_IDS.car })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: "absolute", left: GUTTER, gap: GAP.small, pointerEvents: "box-none" },
});
