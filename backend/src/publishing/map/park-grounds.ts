import type { LatLng } from "@park/domain/geo/lat-lng";
import { getDistance, isPointInPolygon } from "geolib";
import { verticesOf, type MapFeature } from "./map-features";
import { metersToRing, outlineAround, rankBy, squareMeters } from "./map-geometry";
import { categoryOf, pathTraitsOf } from "./osm-tags";

const DRAWN_BOUNDARY_MARGIN_METERS = 25;

export interface Grounds {
  /** The outline of each part, largest first. */
  parts: LatLng[][];
  metersToEdge(point: LatLng): number;
  /** Whether a point is inside, or at most this far outside. */
  isWithin(meters: number, point: LatLng): boolean;
}

export function findGrounds(features: MapFeature[]): Grounds {
  const parts = mappedParts(features) ?? [outlineAround(visitedPoints(features), DRAWN_BOUNDARY_MARGIN_METERS)];
  const metersToEdge = (point: LatLng) => Math.min(...parts.map((ring) => metersToRing(point, ring)));
  const corners = parts.flat();
  const [origin = { lat: 0, lng: 0 }] = corners;
  const span = corners.reduce((longest, corner) => Math.max(longest, getDistance(origin, corner)), 0);
  return {
    parts,
    metersToEdge,
    isWithin(meters, point) {
      // An export can hold a whole town, most of which this rules out at once.
      if (getDistance(origin, point) > 2 * span + meters) return false;
      return parts.some((ring) => isPointInPolygon(point, ring)) || metersToEdge(point) <= meters;
    },
  };
}

function mappedParts(features: MapFeature[]): LatLng[][] | undefined {
  const zoos = features.filter(({ tags, polygons }) => tags.tourism === "zoo" && polygons.length > 0);
  const [zoo] = rankBy(zoos, ({ polygons }) => -polygons.reduce((sum, polygon) => sum + squareMeters(polygon), 0));
  return zoo && rankBy(zoo.polygons, (polygon) => -squareMeters(polygon)).map(([outline]) => outline);
}

/** With no boundary on the map, the park is wherever its places and footpaths are. */
function visitedPoints(features: MapFeature[]): LatLng[] {
  return features.filter(({ tags }) => categoryOf(tags) ?? pathTraitsOf(tags)?.walkable).flatMap(verticesOf);
}
