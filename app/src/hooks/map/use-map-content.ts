import type { LatLng } from "@park/domain/geo/lat-lng";
import { useItineraryOverlay, type ItineraryOverlay } from "../planner/use-itinerary-overlay";
import type { MapState } from "./map-state";
import type { Shot } from "./use-map-camera";
import type { MapContent, MapPin } from "./use-map-scene";
import type { Spot } from "./use-spots";
import type { Visitor } from "./use-visitor";
import { isSpot, type Walk } from "./use-walk";

const NEVER_CLUSTERED: MapPin["kind"][] = ["car", "meeting", "stop"];

export function passesFilters({ kind }: Spot, filters: MapState["filters"]): boolean {
  return filters.length === 0 || filters.some((category) => category === (kind === "car" ? "parking" : kind));
}

export function toPin({ id, name, kind, lat, lng, place }: Spot): MapPin {
  const imageUrl = kind === "animal" ? place?.imageUrl : undefined;
  return { id, name, kind, lat, lng, imageUrl, landmark: place?.mainEntrance };
}

/** Turns the Map tab's state into what the map shows and where its camera looks. */
export function useMapContent(state: MapState, spots: Spot[], walk: Walk | undefined, visitor: Visitor) {
  const itinerary = useItineraryOverlay(state.showsItinerary);
  const pins = usePins(state, spots, itinerary, walk?.target.id, walk && isSpot(walk.from) ? walk.from.id : undefined);
  const lines = useLines(walk?.route?.points, itinerary?.lines);

  function findShot(): Shot | null {
    const { aim } = state;
    switch (aim?.at) {
      case "spots":
        return { positions: spots.filter(({ id }) => aim.ids.includes(id)), keepScale: aim.keepScale };
      case "filtered":
        return { positions: spots.filter((spot) => passesFilters(spot, state.filters)) };
      case "walk":
        return walk ? { positions: frameWalk(walk, visitor) } : null;
      case "visitor":
        return visitor.nearbyFix && { positions: [visitor.nearbyFix] };
      case "itinerary":
        return itinerary
          ? { positions: [...itinerary.lines.flat(), ...itinerary.stops.map((stop) => stop.position)] }
          : null;
      case undefined:
        return null;
    }
  }

  const shot = findShot();
  const content: MapContent = { pins, lines, fix: visitor.fix };
  return { content, shot: shot?.positions.length ? shot : null };
}

function frameWalk({ from, target, route }: Walk, { nearbyFix }: Visitor): LatLng[] {
  const isStartOnMap = route !== null || isSpot(from) || nearbyFix !== null;
  return [target, ...(isStartOnMap ? [from] : []), ...(route?.points ?? [])];
}

/**
 * A separate hook that takes the walk's ids and not the walk, so that a new GPS fix does not lay the pins out again.
 */
function usePins(
  { filters, selectedId, highlightedIds }: MapState,
  spots: Spot[],
  itinerary: ItineraryOverlay | undefined,
  walkToId: string | undefined,
  walkFromId: string | undefined,
): MapPin[] {
  "use memo";
  function emphasize({ id }: { id: string }): MapPin["emphasis"] {
    if (id === selectedId) return "selected";
    if (id === walkToId || highlightedIds.includes(id)) return "highlighted";
    return id === walkFromId ? "prominent" : undefined;
  }

  const stops = itinerary ? toStopPins(itinerary) : [];
  const isWanted = (spot: Spot) =>
    itinerary ? spot.place?.mainEntrance : spot.kind !== "dropped" && passesFilters(spot, filters);
  const shown = spots.filter((spot) => (emphasize(spot) || isWanted(spot)) && !stops.some(({ id }) => id === spot.id));

  return [...stops, ...shown.map(toPin)].map((pin) => ({
    ...pin,
    emphasis: emphasize(pin) ?? (NEVER_CLUSTERED.includes(pin.kind) ? "prominent" : undefined),
  }));
}

/** The stops still to come. A place that is visited twice gets one pin with both numbers. */
function toStopPins({ stops }: ItineraryOverlay): MapPin[] {
  const pins = new Map<string, MapPin>();
  for (const { number, position, title, mapPointId } of stops.filter(({ done }) => !done)) {
    const id = mapPointId ?? `@stop ${number}`;
    const first = pins.get(id);
    const pin: MapPin = { ...position, id, name: title, kind: "stop", number: String(number) };
    pins.set(id, first ? { ...first, number: `${first.number},${number}` } : pin);
  }
  return [...pins.values()];
}

function useLines(route: LatLng[] | undefined, itinerary: LatLng[][] | undefined): MapContent["lines"] {
  "use memo";
  return [
    ...(itinerary ?? []).map((points) => ({ kind: "itinerary" as const, points })),
    ...(route ? [{ kind: "route" as const, points: route }] : []),
  ];
}
