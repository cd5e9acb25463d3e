import { boxAround, type Box } from "../geo/box";
import { closestOnLine, isInsideRings, type Point } from "../geo/plane";
import { noise } from "./noise";
import { findAreas, type GroundArea, type ParkGround } from "./park-ground";

export type SceneryKind = "oak" | "pine" | "acacia" | "bush" | "tuft" | "rock" | "wave";

export interface Plant extends Point {
  kind: SceneryKind;
}

type Surface = GroundArea["kind"] | "grounds" | "outside";

/** Each spot picks one entry from its surface's list at random. Null leaves the spot bare. */
const PLANTING: Partial<Record<Surface, (SceneryKind | null)[]>> = {
  woods: ["oak", "pine", "oak", "pine", "oak"],
  grounds: ["oak", "oak", "pine", "oak", "bush", "tuft", null, null, null, null, null, null],
  zone: ["oak", "oak", "bush", "bush", "tuft", null, null, null],
  grass: ["tuft", "tuft", "bush", null, null, null, null],
  clearing: ["tuft", null, null, "rock", null],
  enclosure: ["tuft", "tuft", "rock", "bush", "acacia", null, null, null, null, null, null],
  sand: ["rock", "acacia", "tuft", null, null, null, null, null],
  water: ["wave", null, null],
  outside: ["oak", "pine", null, null, null, null, null, null, null, null, null, null],
};

/** In drawing units, so that scenery is as dense and as large at every zoom, as on an illustrated map. */
const SPACING = 19;
const CLEARANCE = 9;
const PATH_HALF_WIDTH_METERS = 2;

/** Decoration for a part of the park. It depends only on position, so neighboring tiles agree along their edge. */
export function plantScenery(ground: ParkGround, box: Box, unitsPerMeter: number): Plant[] {
  const spacing = SPACING / unitsPerMeter;
  const clearance = CLEARANCE / unitsPerMeter;
  const planted = [];
  for (let row = Math.floor(box.minY / spacing); row * spacing < box.maxY; row++) {
    for (let column = Math.floor(box.minX / spacing); column * spacing < box.maxX; column++) {
      const spot = {
        x: (column + (row % 2) / 2 + 0.7 * noise(column, row, 1)) * spacing,
        y: (row + 0.7 * noise(column, row, 2)) * spacing,
      };
      const choices = PLANTING[findSurface(ground, spot)];
      const kind = choices?.[Math.floor(noise(column, row, 3) * choices.length)];
      if (kind && isClear(ground, spot, clearance)) planted.push({ ...spot, kind });
    }
  }
  return planted;
}

function findSurface(ground: ParkGround, spot: Point): Surface {
  const top = findAreas(ground, boxAround(spot, 0))
    .reverse()
    .find(({ rings }) => isInsideRings(spot, rings));
  return top?.kind ?? (isInsideRings(spot, ground.grounds) ? "grounds" : "outside");
}

const SOFT_EDGED: Surface[] = ["zone", "woods", "grass", "clearing"];

/** Nothing is drawn over a path, a fence, a wall or a shore. */
function isClear(ground: ParkGround, spot: Point, clearance: number): boolean {
  const pathClearance = clearance + PATH_HALF_WIDTH_METERS;
  const comesWithin = (limit: number) => (line: Point[]) => closestOnLine(spot, line).distance < limit;
  const paths = ground.lines.search(boxAround(spot, pathClearance)).map(({ points }) => points);
  const edges = ground.areas
    .search(boxAround(spot, clearance))
    .flatMap(({ kind, rings }) => (SOFT_EDGED.includes(kind) ? [] : rings));
  return !paths.some(comesWithin(pathClearance)) && !edges.some(comesWithin(clearance));
}
