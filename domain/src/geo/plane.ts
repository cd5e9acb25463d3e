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
  // `Math.hypot` is many times slower, and drawing a tile measures thousands of these.
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

export function closestOnSegment(point: Point, start: Point, end: Point): Point {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const along = ((point.x - start.x) * dx + (point.y - start.y) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.min(1, Math.max(0, along));
  return { x: start.x + share * dx, y: start.y + share * dy };
}

/** How near a line comes to a point: where, how far off, and on the segment that starts at which index. */
export function closestOnLine(point: Point, line: Point[]): { point: Point; distance: number; index: number } {
  let closest = { point, distance: Infinity, index: 0 };
  line.forEach((start, index) => {
    const candidate = closestOnSegment(point, start, line[index + 1] ?? start);
    const distance = distanceBetween(point, candidate);
    if (distance < closest.distance) closest = { point: candidate, distance, index };
  });
  return closest;
}

export function lengthOf(line: Point[]): number {
  return line.reduce((sum, point, index) => sum + distanceBetween(point, line[index + 1] ?? point), 0);
}

/** The even-odd rule, so that a ring inside another is a hole. */
export function isInsideRings({ x, y }: Point, rings: Point[][]): boolean {
  let inside = false;
  for (const ring of rings) {
    let a = ring[ring.length - 1];
    for (const b of ring) {
      if (a && a.y > y !== b.y > y && x < a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x)) inside = !inside;
      a = b;
    }
  }
  return inside;
}
