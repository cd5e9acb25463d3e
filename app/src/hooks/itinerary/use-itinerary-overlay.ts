// PLACEHOLDER(planner)
import type { LatLng } from "@park/domain/geo/lat-lng";

export interface ItineraryOverlay {
  /** One line for each walk that has a route. */
  lines: LatLng[][];
  stops: { number: number; position: LatLng; title: string; mapPointId?: string; done: boolean }[];
}

export function useItineraryOverlay(): ItineraryOverlay | undefined {
  return undefined;
}
