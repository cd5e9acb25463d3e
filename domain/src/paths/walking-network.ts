import createGraph, { type Graph } from "ngraph.graph";
import RBush from "rbush";
import type { ParkInfo, ParkPath } from "../content/park-info-schema";
import { boxOf, type Box } from "../geo/box";
import type { LatLng } from "../geo/lat-lng";
import { createPlane, distanceBetween, type Plane, type Point } from "../geo/plane";

/** A coordinate of a path. Paths that share one are joined there. */
export interface Junction extends Point {
  id: number;
  segments: Segment[];
  /** Whether it lies in the largest connected set of paths, as opposed to a stub or a pavement outside. */
  onMainNetwork: boolean;
}

/** A straight piece of path. */
export interface Segment extends Box {
  start: Junction;
  end: Junction;
  meters: number;
  stepFree: boolean;
  /**
   * False for steps in a step-free network. They stay in the index, so that a place reached only by steps gets no
   * route.
   */
  usable: boolean;
}

export interface WalkingNetwork {
  plane: Plane;
  junctions: Junction[];
  segments: RBush<Segment>;
  /** The usable segments, for A*. */
  graph: Graph<Point, Pick<Segment, "meters" | "stepFree">>;
}

const built = {
  anyWay: new WeakMap<ParkPath[], WalkingNetwork>(),
  stepFree: new WeakMap<ParkPath[], WalkingNetwork>(),
};

/**
 * Builds the network once for each version of the paths and each setting. A walk under way needs the same object back.
 */
export function getWalkingNetwork({ paths }: Pick<ParkInfo, "paths">, options: { stepFree: boolean }): WalkingNetwork {
  const networks = built[options.stepFree ? "stepFree" : "anyWay"];
  const network = networks.get(paths) ?? createWalkingNetwork(paths, options);
  networks.set(paths, network);
  return network;
}

export function createWalkingNetwork(paths: ParkPath[], { stepFree }: { stepFree: boolean }): WalkingNetwork {
  const walkable = paths.filter((path) => path.walkable);
  const plane = createPlane(walkable[0]?.points[0] ?? { lat: 0, lng: 0 });
  const junctionsByPosition = new Map<string, Junction>();
  const segments: Segment[] = [];

  function junctionAt(position: LatLng): Junction {
    const key = `${position.lat},${position.lng}`;
    let junction = junctionsByPosition.get(key);
    if (!junction) {
      const { x, y } = plane.toPoint(position);
      junction = { x, y, id: junctionsByPosition.size, segments: [], onMainNetwork: false };
      junctionsByPosition.set(key, junction);
    }
    return junction;
  }

  for (const path of walkable) {
    let start: Junction | undefined;
    for (const end of path.points.map(junctionAt)) {
      if (start && start !== end) {
        const usable = path.stepFree || !stepFree;
        const meters = distanceBetween(start, end);
        const segment = { ...boxOf([start, end]), start, end, meters, stepFree: path.stepFree, usable };
        segments.push(segment);
        start.segments.push(segment);
        end.segments.push(segment);
      }
      start = end;
    }
  }

  const junctions = [...junctionsByPosition.values()];
  for (const junction of findLargestComponent(junctions)) junction.onMainNetwork = true;
  return { plane, junctions, segments: new RBush<Segment>().load(segments), graph: createSearchGraph(segments) };
}

function findLargestComponent(junctions: Junction[]): Set<Junction> {
  const unvisited = new Set(junctions);
  let largest = { component: new Set<Junction>(), meters: 0 };
  for (const seed of unvisited) {
    const component = new Set([seed]);
    let meters = 0;
    for (const junction of component) {
      unvisited.delete(junction);
      for (const segment of junction.segments) {
        component.add(segment.start).add(segment.end);
        meters += segment.meters;
      }
    }
    if (meters > largest.meters) largest = { component, meters };
  }
  return largest.component;
}

function createSearchGraph(segments: Segment[]): WalkingNetwork["graph"] {
  const graph: WalkingNetwork["graph"] = createGraph();
  for (const segment of segments.filter(({ usable }) => usable)) {
    graph.addNode(segment.start.id, segment.start);
    graph.addNode(segment.end.id, segment.end);
    graph.addLink(segment.start.id, segment.end.id, segment);
  }
  return graph;
}
