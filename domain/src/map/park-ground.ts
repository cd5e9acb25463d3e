import RBush from "rbush";
import type { MapPoint } from "../content/content-schema";
import type { ParkArea, ParkInfo, ParkPath } from "../content/park-info-schema";
import { boxAround, boxOf, heightOf, widthOf, type Box } from "../geo/box";
import { createPlane, isInsideRings, type Plane, type Point } from "../geo/plane";
import { noise } from "./noise";

export interface GroundArea extends Box {
  /** A `clearing` is the lawn drawn around an animal whose enclosure the map does not outline. */
  kind: ParkArea["kind"] | "clearing";
  name?: string;
  rings: Point[][];
  /** Its place in the painting order, from the bottom. */
  layer: number;
}

export interface GroundLine extends Box {
  kind: ParkPath["kind"];
  points: Point[];
}

/** The park laid flat, in meters, and indexed for drawing any part of it. */
export interface ParkGround {
  plane: Plane;
  /** Holds the grounds and every place, parking lots outside the fence included. */
  bounds: Box;
  grounds: Point[][];
  areas: RBush<GroundArea>;
  lines: RBush<GroundLine>;
}

type ParkGeography = Pick<ParkInfo, "boundary" | "boundaryAnnexes" | "paths" | "areas">;

const CLEARING_METERS = 19;
const CLEARING_CORNERS = 20;

const laid = new WeakMap<ParkGeography, { places: MapPoint[]; ground: ParkGround }>();

/** One ground for each version of the content, shared by every map. */
export function getParkGround(park: ParkGeography, places: MapPoint[]): ParkGround {
  const known = laid.get(park);
  const ground = known?.places === places ? known.ground : createParkGround(park, places);
  laid.set(park, { places, ground });
  return ground;
}

function createParkGround(park: ParkGeography, places: MapPoint[]): ParkGround {
  const plane = createPlane(park.boundary[0] ?? places[0] ?? { lat: 0, lng: 0 });
  const grounds = [park.boundary, ...park.boundaryAnnexes].map((ring) => ring.map(plane.toPoint));

  const outlined = park.areas.map(({ kind, name, rings }) =>
    toArea(
      kind,
      rings.map((ring) => ring.map(plane.toPoint)),
      name,
    ),
  );
  const homes = new RBush<GroundArea>().load(outlined.filter(({ kind }) => kind !== "zone" && kind !== "woods"));
  const clearings = places
    .filter(({ category }) => category === "animal")
    .map(plane.toPoint)
    .filter((point) => !homes.search(boxAround(point, 0)).some(({ rings }) => isInsideRings(point, rings)))
    .map((point) => toArea("clearing", [outlineClearing(point)]));
  const areas = [...outlined, ...clearings].sort(byPaintingOrder).map((area, layer) => ({ ...area, layer }));

  const lines = park.paths.map(({ kind, points }) => {
    const line = points.map(plane.toPoint);
    return { ...boxOf(line), kind, points: line };
  });

  return {
    plane,
    bounds: boxOf([...grounds.flat(), ...places.map(plane.toPoint)]),
    grounds,
    areas: new RBush<GroundArea>().load(areas),
    lines: new RBush<GroundLine>().load(lines),
  };
}

/** The areas that touch a box, from the bottom up. */
export function findAreas(ground: ParkGround, box: Box): GroundArea[] {
  return ground.areas.search(box).sort((a, b) => a.layer - b.layer);
}

function toArea(kind: GroundArea["kind"], rings: Point[][], name?: string): GroundArea {
  return { ...boxOf(rings.flat()), kind, name, rings, layer: 0 };
}

const BACKGROUND_KINDS: GroundArea["kind"][] = ["clearing", "woods", "zone"];

/** Backgrounds first, then large before small, so that a pond shows in its enclosure and an island in its lake. */
function byPaintingOrder(a: GroundArea, b: GroundArea): number {
  const depth = BACKGROUND_KINDS.indexOf(b.kind) - BACKGROUND_KINDS.indexOf(a.kind);
  return depth || widthOf(b) * heightOf(b) - widthOf(a) * heightOf(a);
}

function outlineClearing({ x, y }: Point): Point[] {
  const twist = noise(Math.round(x), Math.round(y), 0) * 2 * Math.PI;
  return Array.from({ length: CLEARING_CORNERS }, (_, corner) => {
    const angle = (corner / CLEARING_CORNERS) * 2 * Math.PI;
    const radius = CLEARING_METERS * (1 + 0.16 * Math.sin(2 * angle + twist) + 0.08 * Math.sin(3 * angle - twist));
    return { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
  });
}
