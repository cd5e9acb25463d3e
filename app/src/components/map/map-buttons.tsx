import { useAtomValue } from "jotai";
import type { Dispatch } from "react";
import { useTranslation } from "react-i18next";
import { parkingSpotAtom } from "@/atoms/parking-atoms";
import { SPOT_IDS, type MapAction, type MapState } from "@/hooks/map/map-state";
import type { Visitor } from "@/hooks/map/use-visitor";
import { MapButton } from "./map-button";

interface Props {
  state: MapState;
  visitor: Visitor;
  hasItinerary: boolean;
  /** A sheet leaves room for "My location" alone. */
  isCompact: boolean;
  dispatch: Dispatch<MapAction>;
}

export function MapButtons({ state, visitor, hasItinerary, isCompact, dispatch }: Props) {
  const { t } = useTranslation();
  const hasCar = useAtomValue(parkingSpotAtom) !== undefined;

  function locate() {
    dispatch({ type: "aim", aim: { at: "visitor" } });
    void visitor.locate();
  }

  return (
    <>
      {hasItinerary && !isCompact && (
        <MapButton
          icon="map-marker-path"
          label={t("map.myDay")}
          role="checkbox"
          aria-checked={state.showsItinerary}
          isOn={state.showsItinerary}
          onPress={() => dispatch({ type: "toggleItinerary" })}
        />
      )}
      {hasCar && !isCompact && (
        <MapButton
          icon="car"
          label={t("map.backToCar")}
          onPress={() => dispatch({ type: "walkTo", id: SPOT_IDS.car })}
        />
      )}
      <MapButton
        icon={visitor.isLocating ? "dots-horizontal" : visitor.fix ? "crosshairs-gps" : "crosshairs"}
        label={t("map.myLocation")}
        size={52}
        aria-busy={visitor.isLocating}
        isOn={state.aim?.at === "visitor" && visitor.nearbyFix !== null}
        onPress={locate}
      />
    </>
  );
}
