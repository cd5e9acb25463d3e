import type { MapPoint } from "@park/domain/content/content-schema";
import type { LatLng } from "@park/domain/geo/lat-lng";
import type { PinKind } from "@park/domain/map/pin-layout";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { meetings } from "@/atoms/schedule-atoms";
import { parkingSpotAtom } from "@/atoms/parking-atoms";
import { useParkContent } from "../content/use-content";
import { useParkNow } from "../shell/use-park-now";
import { useFormat } from "../ui/use-format";
import { SPOT_IDS } from "./map-state";

/** Anything on the map that can be selected and walked to: one of the park's places, or one of the visitor's own. */
export interface Spot extends LatLng {
  id: string;
  name: string;
  kind: PinKind;
  description: string;
  seenFrom?: string;
  place?: MapPoint;
}

export function toSpot(place: MapPoint): Spot {
  const { id, name, lat, lng, category, description, seenFrom } = place;
  return { id, name, lat, lng, kind: category, description, seenFrom, place };
}

/** The park's places, the car, the meetings still to come and any dropped pin. */
export function useSpots(droppedAt: LatLng | undefined): Spot[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { mapPoints } = useParkContent();
  const today = useParkNow().date;
  const car = useAtomValue(parkingSpotAtom);
  const upcoming = useAtomValue(meetings.allAtom).filter(({ date }) => date >= today);

  const own = (kind: "car" | "dropped", { lat, lng }: LatLng, description = ""): Spot => {
    return { id: SPOT_IDS[kind], name: t(`map.kind.${kind}`), kind, lat, lng, description };
  };

  return [
    ...(car ? [own("car", car, car.note)] : []),
    ...(droppedAt ? [own("dropped", droppedAt)] : []),
    ...upcoming.map(({ id, date, time, note, position }): Spot => {
      const name = t(date === today ? "map.meeting" : "map.laterMeeting", {
        time: format.time(time),
        day: format.date(date, "monthDay"),
      });
      return {
        ...position,
        id: SPOT_IDS.meeting(id),
        name,
        kind: "meeting",
        description: note,
      };
    }),
    ...mapPoints.map(toSpot),
  ];
}
