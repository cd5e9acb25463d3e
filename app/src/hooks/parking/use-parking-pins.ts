import type { LatLng } from "@park/domain/geo/lat-lng";
import { useTranslation } from "react-i18next";
import { useParkContent } from "../content/use-content";
import { SPOT_IDS } from "../map/map-state";
import { toPin } from "../map/use-map-content";
import type { MapPin } from "../map/use-map-scene";
import { toSpot } from "../map/use-spots";

/** The pins for the parking map: the car, the parking lots and the entrance. */
export function useParkingPins(car: LatLng | undefined): { landmarks: MapPin[]; pins: MapPin[] } {
  const { t } = useTranslation();
  const landmarks = useParkContent()
    .mapPoints.filter(({ category, mainEntrance }) => category === "parking" || mainEntrance)
    .map((place) => ({ ...toPin(toSpot(place)), landmark: true }));
  if (!car) return { landmarks, pins: landmarks };

  const { lat, lng } = car;
  const pin: MapPin = { lat, lng, id: SPOT_IDS.car, name: t("map.kind.car"), kind: "car", emphasis: "selected" };
  return { landmarks, pins: [...landmarks, pin] };
}
