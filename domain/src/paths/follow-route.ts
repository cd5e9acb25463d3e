import type { MapPoint } from "../content/content-schema";
import { boxOf, growBox, isInBox } from "../geo/box";
import type { LatLng } from "../geo/lat-lng";
import { closestOnLine, distanceBetween, lengthOf } from "../geo/plane";
import { measureBeeline, type Beeline, type Fix } from "../geo/whereabouts";
import { findRoute, type Route } from "./find-route";
import type { WalkingNetwork } from "./walking-network";

/** A fix within `min` of the route is on it, and one beyond `max` has left it. In between, its accuracy decides. */
const STRAY_METERS = { min: 12, max: 30 };
const ARRIVAL_METERS = 12;
const LANDMARK_METERS = 30;
/** The first few steps may be a kink in the path, so the way to set off is taken from farther along. */
const SETTING_OFF_METERS = 20;

/**
 * What is left of a walk once the visitor has moved. The route is kept while they are near it, so that GPS drift onto
 * a parallel path does not swing the line about, and is searched anew when they stray.
 */
export function followRoute(network: WalkingNetwork, route: Route | null, fix: Fix, to: LatLng): Route | null {
  if (!route) return findRoute(network, fix, to);
  const { toPoint, toLatLng } = network.plane;
  const { point, distance, index } = closestOnLine(toPoint(fix), route.points.map(toPoint));
  if (distance > Math.min(Math.max(fix.accuracyM, STRAY_METERS.min), STRAY_METERS.max)) {
    return findRoute(network, fix, to);
  }
  const points = [toLatLng(point), ...route.points.slice(index + 1)];
  return { ...route, points, meters: distance + lengthOf(points.map(toPoint)) + route.endGapMeters };
}

export function hasArrived(route: Route): boolean {
  return route.meters - route.endGapMeters < ARRIVAL_METERS;
}

interface RouteSummary {
  setOff: Beeline["compassPoint"];
  /** The places beside the route, in the order that they are passed. */
  passes: MapPoint[];
}

/** The route in words, for those who cannot see the line. */
export function summarizeRoute({ plane }: WalkingNetwork, route: Route, places: MapPoint[]): RouteSummary | null {
  const line = route.points.map(plane.toPoint);
  const [start] = line;
  const ahead = start && (line.find((point) => distanceBetween(start, point) > SETTING_OFF_METERS) ?? line.at(-1));
  if (!start || !ahead) return null;

  const surroundings = growBox(boxOf(line), LANDMARK_METERS);
  const passes = places
    .filter((place) => isInBox(plane.toPoint(place), surroundings))
    .map((place) => ({ place, ...closestOnLine(plane.toPoint(place), line) }))
    .filter(({ distance, point }) => distance < LANDMARK_METERS && distanceBetween(start, point) > ARRIVAL_METERS)
    .sort((a, b) => a.index - b.index)
    .map(({ place }) => place);
  return { setOff: measureBeeline(plane.toLatLng(start), plane.toLatLng(ahead)).compassPoint, passes };
}
