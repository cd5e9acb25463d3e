import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import sharp from "sharp";
import { afterAll } from "vitest";

export type ParkFiles = Record<string, string | Buffer | undefined>;

const METERS_PER_DEGREE = 111_195;

/** A GeoJSON position, in meters east and north of a spot on the equator. */
export const at = (east: number, north: number) => [east / METERS_PER_DEGREE, north / METERS_PER_DEGREE];

export const square = (east: number, north: number, size: number) => [
  at(east, north),
  at(east + size, north),
  at(east + size, north + size),
  at(east, north + size),
  at(east, north),
];

export const feature = (type: string, coordinates: unknown, properties: object, id?: string | number) => ({
  type: "Feature",
  id,
  properties,
  geometry: { type, coordinates },
});

export const mapOf = (...features: object[]) => ({ type: "FeatureCollection", features });

export const BOUNDARY = feature("Polygon", [square(0, 0, 200)], { tourism: "zoo" });

const SMALLEST_PARK: ParkFiles = {
  "park.yaml": "name: Test Park\ntimeZone: America/Los_Angeles\n",
  "privacy.md": "We keep your name.",
  "terms.md": "Be kind.",
  "map.geojson": JSON.stringify(
    mapOf(
      BOUNDARY,
      feature("LineString", [at(100, 0), at(100, 150)], { highway: "footway" }),
      feature("Point", at(100, 0), { id: "gate", entrance: "main" }),
      feature("Point", at(110, 50), { id: "lion-rock", attraction: "animal", name: "Lion Rock" }),
      feature("Point", at(90, 150), { id: "stage", amenity: "theatre", name: "Stage" }),
    ),
  ),
};

const root = mkdtempSync(join(tmpdir(), "park-folders-"));
afterAll(() => rmSync(root, { recursive: true }));

/** A new folder with a park.yaml, its policies, a map with the places gate, lion-rock and stage, and these files. */
export function writeParkFolder(files: ParkFiles = {}): string {
  const folder = mkdtempSync(join(root, "park-"));
  for (const [name, content] of Object.entries({ ...SMALLEST_PARK, ...files })) {
    if (content === undefined) continue;
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), content);
  }
  return folder;
}

export const picture = (width: number, height: number, background = "#c80", channels: 3 | 4 = 3) =>
  sharp({ create: { width, height, channels, background } });
