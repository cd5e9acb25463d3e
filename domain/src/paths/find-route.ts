import { aStar } from "ngraph.path";
import type { LatLng } from "../geo/lat-lng";
import { distanceBetween } from "../geo/plane";
import { snapToPath, type PathAccess } from "./snap-to-path";
import type { WalkingNetwork } from "./walking-network";

export interface Route {
  /** The line along the paths. It leaves out the gaps at either end, where there is no path to draw. */
  points: LatLng[];
  /** The whole walk, gaps included. */
  meters: number;
  /** From the end of the line to the destination itself. */
  endGapMeters: number;
  stepFree: boolean;
}

/** The shortest walk between two positions, or null when the paths offer none. */
export function findRoute(network: WalkingNetwork, from: LatLng, to: LatLng): Route | null {
  const start = snapToPath(network, from);
  const end = snapToPath(network, to);
  if (!start || !end) return null;

  const { graph, plane } = network;
  function connect(id: string, { point, segment }: PathAccess, otherId: string | number, other: PathAccess["point"]) {
    graph.addLink(id, otherId, { meters: distanceBetween(point, other), stepFree: segment.stepFree });
  }

  // Both ends lie part-way along a segment, so they join the graph for the length of this search.
  for (const [id, access] of Object.entries({ start, end })) {
    graph.addNode(id, access.point);
    for (const junction of [access.segment.start, access.segment.end]) connect(id, access, junction.id, junction);
  }
  if (start.segment === end.segment) connect("start", start, "end", end.point);

  // The search lists its path backwards, so it runs from the end.
  const nodes = aStar(graph, {
    distance: (_from, _to, link) => link.data.meters,
    heuristic: (node, goal) => distanceBetween(node.data, goal.data),
  }).find("end", "start");
  const legs = nodes.flatMap(({ id }, index) => {
    const next = nodes[index + 1];
    return (next && (graph.getLink(id, next.id) ?? graph.getLink(next.id, id))?.data) ?? [];
  });
  graph.removeNode("start");
  graph.removeNode("end");

  if (nodes.length === 0) return null;
  return {
    points: nodes.map(({ data }) => plane.toLatLng(data)),
    meters: legs.reduce((sum, leg) => sum + leg.meters, start.gapMeters + end.gapMeters),
    endGapMeters: end.gapMeters,
    stepFree: legs.every((leg) => leg.stepFree || leg.meters === 0),
  };
}
