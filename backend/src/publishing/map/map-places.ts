import { createHash } from "node:crypto";
import { mapCategorySchema, type MapCategory, type MapPoint } from "@park/domain/content/content-schema";
import type { LatLng } from "@park/domain/geo/lat-lng";
import { getDistance } from "geolib";
import type { MapFeature, ReportAt } from "./map-features";
import { innermostPoint, rankBy, squareMeters } from "./map-geometry";
import { categoryOf, isClosedToVisitors, nameOf } from "./osm-tags";
import type { Grounds } from "./park-grounds";

export interface MapPlace {
  point: MapPoint;
  feature: MapFeature;
}

/** What an unnamed place is called, and how far outside the boundary it still belongs to the park. */
const CATEGORIES: Record<MapCategory, { name: string; reachMeters: number }> = {
  animal: { name: "Animals", reachMeters: 100 },
  show: { name: "Show area", reachMeters: 15 },
  attraction: { name: "Attraction", reachMeters: 15 },
  food: { name: "Food", reachMeters: 15 },
  restroom: { name: "Restroom", reachMeters: 40 },
  firstaid: { name: "First aid", reachMeters: 40 },
  exit: { name: "Entrance", reachMeters: 40 },
  parking: { name: "Parking", reachMeters: 400 },
};

export function readPlaces(features: MapFeature[], grounds: Grounds, report: ReportAt): MapPlace[] {
  const places = new Map<string, MapPlace>();
  for (const feature of features) {
    const reportTag = (tag: string, message: string) => report(["features", feature.index, "properties", tag], message);
    const point = toPoint(feature, grounds);
    if (feature.tags.category && !categoryOf(feature.tags)) {
      reportTag("category", `is not a category. Use one of: ${mapCategorySchema.options.join(", ")}.`);
    } else if (point && !places.has(point.id)) {
      places.set(point.id, { point, feature });
    } else if (point && feature.chosen) {
      reportTag("id", "is the id of another place too. Give each place its own id.");
    } else if (point && getDistance(point, places.get(point.id)?.point ?? point) > 0) {
      // Some tools number each layer's features from the start.
      const id = derivedId(point.category, point, point.name);
      places.set(id, { point: { ...point, id }, feature });
    }
  }
  return [...places.values()];
}

function toPoint(feature: MapFeature, grounds: Grounds): MapPoint | undefined {
  const { tags } = feature;
  // Zoos often map their entrances as nothing more than gates with names.
  const category = categoryOf(tags) ?? (tags.barrier === "gate" && nameOf(tags) ? "exit" : undefined);
  const position = category && positionOf(feature);
  if (!position || !(feature.chosen || belongsToPark(feature, category, position, grounds))) return undefined;

  return {
    id: feature.id ?? derivedId(category, position, nameOf(tags)),
    name: nameOf(tags) ?? (tags.entrance === "main" ? "Main entrance" : CATEGORIES[category].name),
    category,
    ...position,
    description: tags["description:en"] ?? tags.description ?? "",
    ...(tags.seenFrom && { seenFrom: tags.seenFrom }),
  };
}

function belongsToPark({ tags }: MapFeature, category: MapCategory, position: LatLng, grounds: Grounds): boolean {
  // Places that are closed to visitors are left out, except enclosures, which are looked at from outside.
  if (category !== "animal" && isClosedToVisitors(tags)) return false;
  // Doors of buildings are tagged `entrance` too, so an exit counts only at the park's edge.
  const mustBeOnEdge = category === "exit" && tags.entrance !== "main";
  const { reachMeters } = CATEGORIES[category];
  return mustBeOnEdge ? grounds.metersToEdge(position) <= reachMeters : grounds.isWithin(reachMeters, position);
}

export function positionOf({ points, lines, polygons }: MapFeature): LatLng | undefined {
  const [largest] = rankBy(polygons, (polygon) => -squareMeters(polygon));
  return points[0] ?? (largest ? innermostPoint(largest) : lines[0]?.[0]);
}

/** The same place gets the same id however the file's features are ordered. */
export function derivedId(category: MapCategory, { lat, lng }: LatLng, name = ""): string {
  return `${category}-${createHash("sha256").update(`${name} ${lat} ${lng}`).digest("hex").slice(0, 8)}`;
}
