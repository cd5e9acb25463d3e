import type { ParkPath } from "../../content/park-info-schema";
import { createPlane } from "../../geo/plane";

const plane = createPlane({ lat: 34, lng: -118 });

/** The position so many meters east and south of the fixtures' origin. */
export const at = (x: number, y: number) => plane.toLatLng({ x, y });

export function path(...corners: [number, number][]): ParkPath {
  return { kind: "path", walkable: true, stepFree: true, points: corners.map(([x, y]) => at(x, y)) };
}

export const steps = (...corners: [number, number][]): ParkPath => ({
  ...path(...corners),
  kind: "steps",
  stepFree: false,
});
