import { boxAround } from "../geo/box";
import type { LatLng } from "../geo/lat-lng";
import { closestOnSegment, distanceBetween, type Point } from "../geo/plane";
import type { Segment, WalkingNetwork } from "./walking-network";

/** Farther than this from every path, a position has no route: the way to it would be a guess. */
const MAX_GAP_METERS = 150;
/** How much farther than the very nearest path a better-connected one may lie. */
const MAX_DETOUR_METERS = 15;
const ON_PATH_METERS = 0.5;
const ROUNDING_METERS = 0.01;

/** Where a walk joins or leaves the paths. */
export interface PathAccess {
  segment: Segment;
  point: Point;
  /** From the position itself to `point`. */
  gapMeters: number;
}

/**
 * A position on a path belongs to that path. One between paths takes the nearest, unless that is steps to be avoided
 * or an unconnected stub, and a proper path is nearly as close.
 */
export function snapToPath(network: WalkingNetwork, position: LatLng): PathAccess | null {
  const nearby = findNearbyPaths(network, network.plane.toPoint(position));
  const nearestGap = nearby[0]?.gapMeters ?? Infinity;
  if (nearestGap > MAX_GAP_METERS) return null;

  const firstWithin = (detour: number, accesses: PathAccess[]) =>
    accesses.find(({ segment, gapMeters }) => segment.usable && gapMeters <= nearestGap + detour + ROUNDING_METERS);

  // A place right beside steps is probably reached by them, so nearer steps allow a smaller detour.
  const nearest = firstWithin(Math.min(nearestGap, MAX_DETOUR_METERS), nearby);
  if (!nearest || nearestGap < ON_PATH_METERS) return nearest ?? null;
  const connected = nearby.filter(({ segment }) => segment.start.onMainNetwork);
  return firstWithin(MAX_DETOUR_METERS, connected) ?? nearest;
}

/** Nearest first, and complete as far as `MAX_DETOUR_METERS` past the nearest. Most positions need one small search. */
function findNearbyPaths(network: WalkingNetwork, from: Point, gapLimit = 10): PathAccess[] {
  const nearby = network.segments
    .search(boxAround(from, gapLimit + MAX_DETOUR_METERS))
    .map((segment) => {
      const point = closestOnSegment(from, segment.start, segment.end);
      return { segment, point, gapMeters: distanceBetween(from, point) };
    })
    .sort((a, b) => a.gapMeters - b.gapMeters);
  const isComplete = gapLimit >= MAX_GAP_METERS || (nearby[0] && nearby[0].gapMeters <= gapLimit);
  return isComplete ? nearby : findNearbyPaths(network, from, gapLimit * 4);
}
