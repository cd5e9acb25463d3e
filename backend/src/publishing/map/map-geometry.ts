import type { LatLng } from "@park/domain/geo/lat-lng";
import { polygonArea, polygonHull } from "d3-polygon";
import polylabel from "polylabel";
import type { Polygon } from "./map-features";

const METERS_PER_DEGREE = 111_195;

type Meters = [east: number, north: number];

/** A flat view of the land around one point, which is exact enough across a park. */
function planeAround(origin: LatLng) {
  const metersPerLng = METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return {
    toMeters: ({ lat, lng }: LatLng): Meters => [
      (lng - origin.lng) * metersPerLng,
      (lat - origin.lat) * METERS_PER_DEGREE,
    ],
    toLatLng: ([east = 0, north = 0]: number[]): LatLng => ({
      lat: Number((origin.lat + north / METERS_PER_DEGREE).toFixed(7)),
      lng: Number((origin.lng + east / metersPerLng).toFixed(7)),
    }),
  };
}

export function squareMeters([outline]: Polygon): number {
  const [origin] = outline;
  return origin ? Math.abs(polygonArea(outline.map(planeAround(origin).toMeters))) : 0;
}

/** The point deepest inside. A centroid can fall outside a curved enclosure. */
export function innermostPoint(polygon: Polygon): LatLng | undefined {
  const [[origin]] = polygon;
  if (!origin) return undefined;
  const { toMeters, toLatLng } = planeAround(origin);
  return toLatLng(
    polylabel(
      polygon.map((ring) => ring.map(toMeters)),
      0.5,
    ),
  );
}

export function metersToRing(point: LatLng, ring: LatLng[]): number {
  const corners = ring.map(planeAround(point).toMeters);
  return corners.reduce((nearest, [x, y], index) => {
    const [previousX, previousY] = corners.at(index - 1) ?? [x, y];
    const [dx, dy] = [previousX - x, previousY - y];
    const along = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy) || 0));
    return Math.min(nearest, Math.hypot(x + along * dx, y + along * dy));
  }, Infinity);
}

/** A closed outline around all the points, a margin away from them. */
export function outlineAround(points: LatLng[], marginMeters: number): LatLng[] {
  const [origin] = points;
  if (!origin) return [];
  const { toMeters, toLatLng } = planeAround(origin);
  const angles = Array.from({ length: 8 }, (_, eighth) => (eighth * Math.PI) / 4);
  const padded = points
    .map(toMeters)
    .flatMap(([x, y]) =>
      angles.map((angle): Meters => [x + marginMeters * Math.cos(angle), y + marginMeters * Math.sin(angle)]),
    );
  const hull = (polygonHull(padded) ?? []).map(toLatLng);
  return [...hull, ...hull.slice(0, 1)];
}

/** The items from the lowest score to the highest, each scored once. */
export function rankBy<Item>(items: readonly Item[], score: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, score: score(item) }))
    .sort((a, b) => a.score - b.score)
    .map(({ item }) => item);
}
