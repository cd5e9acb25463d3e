import type { LatLng } from "@park/domain/geo/lat-lng";
import { isPointInPolygon } from "geolib";
import { verticesOf, type MapFeature } from "./map-features";
import { metersToRing, outlineAround, rankBy, squareMeters } from "./map-geometry";
import { categoryOf, pathTraitsOf } from "./osm-tags";

const DRAWN_BOUNDARY_MARGIN_METERS = 25;

export interface Grounds {
  /** The outline of each part, largest first. */
  parts: LatLng[][];
  metersToEdge(point: LatLng): number;
  /** Zero for a point inside. */
  metersOutside(point: LatLng): number;
}

export function findGrounds(features: MapFeature[]): Grounds {
  const parts = mappedParts(features) ?? [outlineAround(visitedPoints(features), DRAWN_BOUNDARY_MARGIN_METERS)];
  const metersToEdge = (point: LatLng) => Math.min(...parts.map((ring) => metersToRing(point, ring)));
  return {
    parts,
    metersToEdge,
    metersOutside: (point) => (parts.some((ring) => isPointInPolygon(point, ring)) ? 0 : metersToEdge(point)),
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
