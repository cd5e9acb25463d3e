import { getDistance, getGreatCircleBearing, isPointInPolygon } from "geolib";
import type { LatLng } from "./lat-lng";
import { closestOnLine, createPlane } from "./plane";

/** A position from the phone, which may be wrong by as much as `accuracyM`. */
export interface Fix extends LatLng {
  accuracyM: number;
}

/** True only when the fix is outside by more than its own accuracy, so a vague fix near the fence counts as inside. */
export function isOutsidePark(fix: Fix, park: { boundary: LatLng[]; boundaryAnnexes: LatLng[][] }): boolean {
  const { toPoint } = createPlane(fix);
  return [park.boundary, ...park.boundaryAnnexes].every((ring) => {
    const fence = [...ring, ...ring.slice(0, 1)].map(toPoint);
    return !isPointInPolygon(fix, ring) && closestOnLine(toPoint(fix), fence).distance > fix.accuracyM;
  });
}

const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"] as const;

/** The straight line to somewhere. */
export interface Beeline {
  meters: number;
  /** Degrees clockwise from north. */
  bearing: number;
  compassPoint: (typeof COMPASS_POINTS)[number];
}

export function measureBeeline(from: LatLng, to: LatLng): Beeline {
  const bearing = getGreatCircleBearing(from, to);
  return { meters: getDistance(from, to), bearing, compassPoint: COMPASS_POINTS[Math.round(bearing / 45)] ?? "N" };
}
