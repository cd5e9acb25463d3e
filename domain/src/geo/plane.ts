import type { LatLng } from "./lat-lng";

const METERS_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;

/** A position on a flat surface. As on a screen, x grows to the east and y to the south. */
export interface Point {
  x: number;
  y: number;
}

/** The ground around an origin, flattened and measured in meters. Across a park it is true to centimeters. */
export interface Plane {
  toPoint: (position: LatLng) => Point;
  toLatLng: (point: Point) => LatLng;
}

export function createPlane(origin: LatLng): Plane {
  const metersPerDegreeEast = METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return {
    toPoint: ({ lat, lng }) => ({
      x: (lng - origin.lng) * metersPerDegreeEast,
      y: (origin.lat - lat) * METERS_PER_DEGREE,
    }),
    toLatLng: ({ x, y }) => ({ lat: origin.lat - y / METERS_PER_DEGREE, lng: origin.lng + x / metersPerDegreeEast }),
  };
}

export function distanceBetween(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function closestOnSegment(point: Point, start: Point, end: Point): Point {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const along = ((point.x - start.x) * dx + (point.y - start.y) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.min(1, Math.max(0, along));
  return { x: start.x + share * dx, y: start.y + share * dy };
}
