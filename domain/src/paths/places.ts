import { findById } from "../content/content-lookup";
import type { MapPoint } from "../content/content-schema";

/** Where a visit starts: the marked entrance, else any gate, else (in a map without gates) the first place. */
export function findMainEntrance(places: MapPoint[]): MapPoint | undefined {
  return places.find((place) => place.mainEntrance) ?? places.find((place) => place.category === "exit") ?? places[0];
}

/** The place that a visitor walks to in order to see this one: for a safari animal, the start of the drive. */
export function findWalkTarget<Place extends Pick<MapPoint, "id" | "seenFrom">>(place: Place, places: Place[]): Place {
  return (place.seenFrom && findById(places, place.seenFrom)) || place;
}
