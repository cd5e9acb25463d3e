import type { MapPoint } from "@park/domain/content/content-schema";
import type { ParkArea, ParkInfo, ParkPath } from "@park/domain/content/park-info-schema";
import type { LatLng } from "@park/domain/geo/lat-lng";
import { findMainEntrance } from "./main-entrance";
import { readFeatures, type MapFeature, type ReportAt } from "./map-features";
import { readPlaces } from "./map-places";
import { areaKindOf, isClosedToVisitors, nameOf, pathTraitsOf } from "./osm-tags";
import { findGrounds, type Grounds } from "./park-grounds";

/** Paths this far outside the park are kept, so that its parking lots stay connected to it. */
const PATH_REACH_METERS = 400;
const AREA_REACH_METERS: Partial<Record<ParkArea["kind"], number>> = { building: 2, playground: 2, parking: 400 };
const LANDSCAPE_REACH_METERS = 100;

export interface ParkMap extends Pick<ParkInfo, "boundary" | "boundaryAnnexes" | "paths" | "areas"> {
  places: MapPoint[];
  /** The feature behind each place, by the place's id. */
  placeFeatures: Map<string, MapFeature>;
}

const throwProblem: ReportAt = (path, message) => {
  throw new Error(`${path.map(String).join(".") || "The map"} ${message}`);
};

/** Makes a park of GeoJSON with OpenStreetMap's tags. Coordinates are kept exactly, since paths join on them. */
export function readParkMap(geojson: unknown, report: ReportAt = throwProblem): ParkMap {
  const features = readFeatures(geojson, report);
  const grounds = findGrounds(features);
  const [boundary = [], ...boundaryAnnexes] = grounds.parts;

  const paths = features.flatMap((feature) => toPaths(feature, grounds));
  const areas = features.flatMap((feature) => toAreas(feature, grounds));
  const places = readPlaces(features, grounds, report);
  const entrance = findMainEntrance(places, { features, paths, grounds });
  const otherPoints = places.map(({ point }) => point).filter((point) => point !== entrance);

  return {
    boundary,
    boundaryAnnexes,
    paths,
    areas,
    places: entrance ? [{ ...entrance, mainEntrance: true }, ...otherPoints] : otherPoints,
    placeFeatures: new Map(places.map(({ point, feature }) => [point.id, feature])),
  };
}

function toPaths({ tags, lines, polygons, chosen }: MapFeature, grounds: Grounds): ParkPath[] {
  const traits = pathTraitsOf(tags);
  if (!traits) return [];
  // A plaza is walked along its outline, which is where the footpaths join it.
  return [...lines, ...polygons.flat()]
    .filter((points) => chosen || comesWithin(PATH_REACH_METERS, points, grounds))
    .map((points) => ({ ...traits, points }));
}

function toAreas({ tags, polygons, chosen }: MapFeature, grounds: Grounds): ParkArea[] {
  const kind = areaKindOf(tags) ?? (tags.area === "yes" && pathTraitsOf(tags)?.walkable ? "plaza" : undefined);
  if (!kind || (kind === "parking" && isClosedToVisitors(tags))) return [];
  const name = nameOf(tags);
  return polygons
    .filter(([outline]) => chosen || comesWithin(AREA_REACH_METERS[kind] ?? LANDSCAPE_REACH_METERS, outline, grounds))
    .map((rings) => ({ kind, ...(name && { name }), rings }));
}

function comesWithin(meters: number, points: LatLng[], grounds: Grounds): boolean {
  return points.some((point) => grounds.isWithin(meters, point));
}
