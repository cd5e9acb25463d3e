import type { MapCategory } from "@park/domain/content/content-schema";
import type { LatLng } from "@park/domain/geo/lat-lng";

/** Ids for what is on the map besides the park's places. */
export const SPOT_IDS = { car: "@car", dropped: "@dropped", meeting: (id: string) => `@meeting ${id}` };

/** What the camera holds in view, until the visitor moves the map. */
type Aim = { at: "spots"; ids: string[]; keepScale?: boolean } | { at: "filtered" | "walk" | "visitor" | "itinerary" };

export interface MapState {
  filters: MapCategory[];
  selectedId?: string;
  highlightedIds: string[];
  droppedAt?: LatLng;
  /** Without `fromId` it starts at the visitor, or at the entrance when they cannot be placed. */
  walk?: { toId: string; fromId?: string };
  /** The list is open, to find a place or to choose where the walk starts. */
  list?: { purpose: "search" | "browse" | "start"; onlyIds?: string[] };
  showsItinerary: boolean;
  aim?: Aim;
}

export const INITIAL_MAP_STATE: MapState = { filters: [], highlightedIds: [], showsItinerary: false };

export type MapAction =
  | { type: "toggleFilter"; category: MapCategory }
  | { type: "select"; id: string; keepScale?: boolean }
  | { type: "highlight"; ids: string[] }
  | { type: "dropPin"; at: LatLng }
  | { type: "walkTo"; id: string }
  | { type: "startFrom"; id: string | undefined }
  | { type: "openList"; list: NonNullable<MapState["list"]> }
  | { type: "aim"; aim: Aim | undefined }
  | { type: "toggleItinerary" | "deselect" | "back" | "reset" };

const NOTHING_CHOSEN = { selectedId: undefined, highlightedIds: [], aim: undefined };

export function reduceMap(state: MapState, action: MapAction): MapState {
  switch (action.type) {
    case "toggleFilter": {
      const others = state.filters.filter((category) => category !== action.category);
      const filters = others.length < state.filters.length ? others : [...others, action.category];
      const aim = filters.length > 0 ? ({ at: "filtered" } as const) : undefined;
      return { ...state, ...NOTHING_CHOSEN, filters, showsItinerary: false, aim };
    }
    case "select": {
      const { id, keepScale } = action;
      return { ...state, list: undefined, selectedId: id, aim: { at: "spots", ids: [id], keepScale } };
    }
    case "highlight":
      return { ...state, highlightedIds: action.ids, aim: { at: "spots", ids: action.ids } };
    case "dropPin": {
      // A walk to the previous dropped pin must not jump to the new one.
      const walk = state.walk?.toId === SPOT_IDS.dropped ? undefined : state.walk;
      const dropped = { ...state, walk, droppedAt: action.at };
      return reduceMap(dropped, { type: "select", id: SPOT_IDS.dropped, keepScale: true });
    }
    case "walkTo":
      return { ...state, ...NOTHING_CHOSEN, showsItinerary: false, walk: { toId: action.id }, aim: { at: "walk" } };
    case "startFrom": {
      const walk = state.walk && { ...state.walk, fromId: action.id };
      return { ...state, ...NOTHING_CHOSEN, list: undefined, walk, aim: { at: "walk" } };
    }
    case "openList":
      return { ...state, list: action.list };
    case "aim":
      return action.aim === state.aim ? state : { ...state, aim: action.aim };
    case "toggleItinerary":
      return state.showsItinerary
        ? { ...state, ...NOTHING_CHOSEN, showsItinerary: false }
        : { ...INITIAL_MAP_STATE, showsItinerary: true, aim: { at: "itinerary" } };
    case "deselect":
      return state.selectedId || state.highlightedIds.length > 0 ? { ...state, ...NOTHING_CHOSEN } : state;
    case "back":
      if (state.list) return { ...state, list: undefined };
      if (state.selectedId) return { ...state, selectedId: undefined, aim: state.walk && { at: "walk" } };
      return { ...state, walk: undefined, aim: undefined };
    case "reset":
      return INITIAL_MAP_STATE;
  }
}
