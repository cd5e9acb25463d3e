import type { ParkInfo } from "@park/domain/content/park-info-schema";
import type { LatLng } from "@park/domain/geo/lat-lng";
import { findRoute } from "@park/domain/paths/find-route";
import { getWalkingNetwork } from "@park/domain/paths/walking-network";
import type { Itinerary } from "@park/domain/planner/itinerary-schema";
import { toTimeline } from "@park/domain/planner/timeline";
import { useAtomValue } from "jotai";
import { itineraries, mappedDateAtom } from "@/atoms/planner-atoms";
import { stopTitle } from "@/utils/planner-text";
import { useParkContent } from "../content/use-content";
import { useParkNow } from "../shell/use-park-now";

export interface ItineraryOverlay {
  /** One line for each walk that has a route. */
  lines: LatLng[][];
  stops: { number: number; position: LatLng; title: string; mapPointId?: string; done: boolean }[];
}

/** The itinerary as map lines and stops. Each walk needs a route search, so this is computed only while it is shown. */
export function useItineraryOverlay(isShown: boolean): ItineraryOverlay | undefined {
  const { parkInfo } = useParkContent();
  const itinerary = useMappedItinerary();
  return isShown && itinerary ? toOverlay(itinerary, parkInfo) : undefined;
}

/** The itinerary that was last opened on the map, or else the next to come. */
export function useMappedItinerary(): Itinerary | undefined {
  const today = useParkNow().date;
  const mappedDate = useAtomValue(mappedDateAtom);
  const upcoming = useAtomValue(itineraries.allAtom).filter(({ date }) => date >= today);
  return upcoming.find(({ date }) => date === mappedDate) ?? upcoming[0];
}

function toOverlay(itinerary: Itinerary, parkInfo: ParkInfo): ItineraryOverlay {
  const network = getWalkingNetwork(parkInfo, itinerary.options);
  const { stops } = toTimeline(itinerary);
  const destinations = [...stops.map(({ stop }) => stop.position), itinerary.exit];

  return {
    lines: destinations
      .map((to, index) => findRoute(network, destinations[index - 1] ?? itinerary.start.position, to)?.points ?? [])
      .filter((points) => points.length > 1),
    stops: stops.map(({ stop, number }) => ({
      number,
      position: stop.position,
      title: stopTitle(stop),
      mapPointId: stop.placeId,
      done: stop.status === "done",
    })),
  };
}
