import type { LatLng } from "@park/domain/geo/lat-lng";
import { z } from "zod";
import { categoryOf, type Tags } from "./osm-tags";

/** Reports a problem with the value at a path inside the GeoJSON document. */
export type ReportAt = (path: PropertyKey[], message: string) => void;

/** An outline, then any holes. */
export type Polygon = [LatLng[], ...LatLng[][]];

interface Shapes {
  points: LatLng[];
  lines: LatLng[][];
  polygons: Polygon[];
}

/** A GeoJSON feature, freed of the differences between the tools that export OpenStreetMap. */
export interface MapFeature extends Shapes {
  /** Its position among the file's features. */
  index: number;
  id: string | undefined;
  tags: Tags;
  /** Whether the park gave it an id or category of its own, which shows that it is wanted on the map. */
  chosen: boolean;
}

const MAX_FEATURES = 50_000;
const OSM_ID = /^((node|way|relation)\/|[nwra])?-?\d+$/;
const NOT_DEGREES = "is not a position in degrees. Export the map as WGS 84 (EPSG:4326), longitude first.";

const degrees = (limit: number) => z.number(NOT_DEGREES).min(-limit, NOT_DEGREES).max(limit, NOT_DEGREES);
const position = z
  .tuple([degrees(180), degrees(90)], z.unknown(), NOT_DEGREES)
  .transform(([lng, lat]) => ({ lat, lng }));
const line = z.array(position);

const simpleGeometry = z.discriminatedUnion(
  "type",
  [
    z.object({ type: z.literal("Point"), coordinates: position }),
    z.object({ type: z.literal(["MultiPoint", "LineString"]), coordinates: line }),
    z.object({ type: z.literal(["MultiLineString", "Polygon"]), coordinates: z.array(line) }),
    z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(z.array(line)) }),
  ],
  "is not a GeoJSON geometry. Use a Point, LineString or Polygon, or one of their Multi forms.",
);

const featureSchema = z.object({
  id: z.union([z.string(), z.number()]).nullish(),
  properties: z.looseObject({ tags: z.record(z.string(), z.unknown()).optional().catch(undefined) }).nullish(),
  geometry: z
    .discriminatedUnion("type", [
      simpleGeometry,
      z.object({ type: z.literal("GeometryCollection"), geometries: z.array(simpleGeometry) }),
    ])
    .nullish(),
});

const collectionSchema = z.object({ features: z.array(z.unknown()) });

export function readFeatures(geojson: unknown, report: ReportAt): MapFeature[] {
  const collection = collectionSchema.safeParse(geojson);
  if (!collection.success || collection.data.features.length > MAX_FEATURES) {
    const tooLarge = `has over ${MAX_FEATURES} features. Export only the park and its parking.`;
    report([], collection.success ? tooLarge : "is not a GeoJSON FeatureCollection. Export the map as GeoJSON.");
    return [];
  }

  return collection.data.features.flatMap((raw, index) => {
    const { data, error } = featureSchema.safeParse(raw);
    if (data) return toFeature(data, index);
    // In a wrong projection every coordinate fails, and one per feature says enough.
    for (const { path, message } of error.issues.slice(0, 1)) report(["features", index, ...path], message);
    return [];
  });
}

function toFeature({ id: rawId, properties, geometry }: z.output<typeof featureSchema>, index: number): MapFeature {
  const tags = toTags({ ...properties, ...properties?.tags });
  const featureId = rawId?.toString() ?? tags["@id"];
  // Exporters copy OpenStreetMap's own id into the properties, some without its "node/".
  const idIsCopied = tags.id !== undefined && featureId?.endsWith(`/${tags.id}`) === true;
  const ownId = idIsCopied ? undefined : tags.id;
  const id = ownId ?? featureId;
  // OpenStreetMap has a `category` tag too, with meanings of its own.
  if (id?.includes("/") && OSM_ID.test(id) && !categoryOf(tags)) delete tags.category;

  const geometries = geometry?.type === "GeometryCollection" ? geometry.geometries : geometry ? [geometry] : [];
  const shapes = geometries.map(toShapes);
  const lines = shapes.flatMap((shape) => shape.lines ?? []).filter((points) => points.length > 1);
  // Some exporters write an area as a closed line. A closed footpath or road is a loop, not an area.
  const closedWays = tags.highway && tags.area !== "yes" ? [] : lines.filter(isRing);

  return {
    index,
    id,
    tags,
    chosen: tags.category !== undefined || (ownId !== undefined && !OSM_ID.test(ownId)),
    points: shapes.flatMap((shape) => shape.points ?? []),
    lines: lines.filter((points) => !closedWays.includes(points)),
    polygons: [...shapes.flatMap((shape) => shape.polygons ?? []), ...closedWays.map((ring): Polygon => [ring])],
  };
}

function toTags(properties: Record<string, unknown>): Tags {
  const tags: Tags = {};
  for (const [key, value] of Object.entries(properties)) {
    if (typeof value === "boolean") tags[key] = value ? "yes" : "no";
    else if (typeof value === "number") tags[key] = String(value);
    else if (typeof value === "string" && value.trim()) tags[key] = value.trim();
  }
  return tags;
}

function toShapes({ type, coordinates }: z.output<typeof simpleGeometry>): Partial<Shapes> {
  switch (type) {
    case "Point":
      return { points: [coordinates] };
    case "MultiPoint":
      return { points: coordinates };
    case "LineString":
      return { lines: [coordinates] };
    case "MultiLineString":
      return { lines: coordinates };
    case "Polygon":
      return { polygons: toPolygons([coordinates]) };
    case "MultiPolygon":
      return { polygons: toPolygons(coordinates) };
  }
}

function toPolygons(polygons: LatLng[][][]): Polygon[] {
  return polygons.flatMap(([outline, ...holes]): Polygon[] =>
    outline && outline.length > 2 ? [[outline, ...holes]] : [],
  );
}

function isRing(points: LatLng[]): boolean {
  const [first, last] = [points[0], points.at(-1)];
  return points.length > 3 && first?.lat === last?.lat && first?.lng === last?.lng;
}

export function verticesOf({ points, lines, polygons }: MapFeature): LatLng[] {
  return [...points, ...lines.flat(), ...polygons.flatMap(([outline]) => outline)];
}
