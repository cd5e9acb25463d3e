import FlatQueue from "flatqueue";
import type { LatLng } from "../geo/lat-lng";
import { distanceBetween } from "../geo/plane";
import { snapToPath, type PathAccess } from "./snap-to-path";
import type { Junction, WalkingNetwork } from "./walking-network";

/**
 * Measures walks from anywhere to a fixed list of targets, as `findRoute` would, with one search for each call.
 * A distance is in meters, and Infinity where there is no way.
 */
export function createDistanceFinder(network: WalkingNetwork, targets: LatLng[]): (from: LatLng) => number[] {
  const ends = targets.map((target) => snapToPath(network, target));

  return (from) => {
    const start = snapToPath(network, from);
    if (!start) return ends.map(() => Infinity);
    const metersTo = measureJunctions(network, start);

    return ends.map((end) => {
      if (!end) return Infinity;
      const via = (junction: Junction) => (metersTo[junction.id] ?? Infinity) + distanceBetween(junction, end.point);
      const onPaths =
        end.segment === start.segment
          ? distanceBetween(start.point, end.point)
          : Math.min(via(end.segment.start), via(end.segment.end));
      return start.gapMeters + onPaths + end.gapMeters;
    });
  };
}

/** Dijkstra to every junction at once, which ngraph.path does not offer. */
function measureJunctions({ junctions }: WalkingNetwork, { segment, point }: PathAccess): Float64Array {
  const metersTo = new Float64Array(junctions.length).fill(Infinity);
  const frontier = new FlatQueue<Junction>();
  for (const junction of [segment.start, segment.end]) {
    const meters = distanceBetween(point, junction);
    metersTo[junction.id] = meters;
    frontier.push(junction, meters);
  }

  for (let junction = frontier.pop(); junction; junction = frontier.pop()) {
    const metersSoFar = metersTo[junction.id] ?? Infinity;
    for (const { start, end, meters, usable } of junction.segments) {
      const next = start === junction ? end : start;
      const total = metersSoFar + meters;
      if (usable && total < (metersTo[next.id] ?? Infinity)) {
        metersTo[next.id] = total;
        frontier.push(next, total);
      }
    }
  }
  return metersTo;
}
