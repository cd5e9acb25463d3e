import type { LatLng } from "@park/domain/geo/lat-lng";
import { closestOnSegment, createPlane, distanceBetween, type Plane } from "@park/domain/geo/plane";
import { polygonArea, polygonHull } from "d3-polygon";
import polylabel from "polylabel";
import type { Polygon } from "./map-features";

/** Seven decimals of a degree are about a centimeter. */
const DECIMALS = 7;
const LABEL_PRECISION_METERS = 0.5;

type Pair = [x: number, y: number];

const toPairs = (ring: LatLng[], plane: Plane) => ring.map(plane.toPoint).map(({ x, y }): Pair => [x, y]);

function toPosition([x = 0, y = 0]: number[], plane: Plane): LatLng {
  const { lat, lng } = plane.toLatLng({ x, y });
  return { lat: Number(lat.toFixed(DECIMALS)), lng: Number(lng.toFixed(DECIMALS)) };
}

export function squareMeters([outline]: Polygon): number {
  return outline[0] ? Math.abs(polygonArea(toPairs(outline, createPlane(outline[0])))) : 0;
}

/** The point deepest inside. A centroid can fall outside a curved enclosure. */
export function innermostPoint(polygon: Polygon): LatLng | undefined {
  const [[origin]] = polygon;
  if (!origin) return undefined;
  const plane = createPlane(origin);
  const rings = polygon.map((ring) => toPairs(ring, plane));
  return toPosition(polylabel(rings, LABEL_PRECISION_METERS), plane);
}

export function metersToRing(position: LatLng, ring: LatLng[]): number {
  const here = { x: 0, y: 0 };
  const corners = ring.map(createPlane(position).toPoint);
  return corners.reduce((nearest, corner, index) => {
    const closest = closestOnSegment(here, corners.at(index - 1) ?? corner, corner);
    return Math.min(nearest, distanceBetween(here, closest));
  }, Infinity);
}

/** A closed outline around all the points, a margin away from them. */
export function outlineAround(points: LatLng[], marginMeters: number): LatLng[] {
  if (!points[0]) return [];
  const plane = createPlane(points[0]);
  const angles = Array.from({ length: 8 }, (_, eighth) => (eighth * Math.PI) / 4);
  const padded = toPairs(points, plane).flatMap(([x, y]) =>
    angles.map((angle): Pair => [x + marginMeters * Math.cos(angle), y + marginMeters * Math.sin(angle)]),
  );
  const hull = (polygonHull(padded) ?? []).map((corner) => toPosition(corner, plane));
  return [...hull, ...hull.slice(0, 1)];
}

/** The items from the lowest score to the highest, each scored once. */
export function rankBy<Item>(items: readonly Item[], score: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, score: score(item) }))
    .sort((a, b) => a.score - b.score)
    .map(({ item }) => item);
}
