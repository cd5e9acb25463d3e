import { boxOf, centerOf, doBoxesTouch, growBox, heightOf, widthOf, type Box } from "../geo/box";
import { distanceBetween, type Point } from "../geo/plane";
import { findAreas, type GroundArea, type GroundLine, type ParkGround } from "./park-ground";
import { plantScenery, type Plant } from "./scenery";

/** A tile's side in its own drawing units, which are about one dp each on screen. */
export const TILE_UNITS = 256;
/** Strokes and trees reach this far into a tile from outside it. */
const BLEED_UNITS = 16;
/**
 * Bends and areas smaller than this are too small to see and are left out, which from afar is most of a large park's
 * detail.
 */
const SMALLEST_UNITS = { fine: { bend: 1, area: 3 }, rough: { bend: 2, area: 12 } };

/** A square of the park, named by its north-west corner. */
export interface Tile extends Point {
  meters: number;
}

/** All in the tile's units; the strings are SVG path data. */
export interface TileDrawing {
  unitsPerMeter: number;
  grounds: string;
  areas: { kind: GroundArea["kind"]; layer: number; outline: string }[];
  lines: Record<GroundLine["kind"], string>;
}

/** Tiles halve with each doubling of the scale, so small zooms and all pans keep the ones already drawn. */
export function findTiles(box: Box, scale: number): Tile[] {
  const meters = TILE_UNITS / 2 ** Math.round(Math.log2(scale));
  const tiles: Tile[] = [];
  for (let row = Math.floor(box.minY / meters); row * meters < box.maxY; row++) {
    for (let column = Math.floor(box.minX / meters); column * meters < box.maxX; column++) {
      tiles.push({ x: column * meters, y: row * meters, meters });
    }
  }
  return tiles;
}

/** One coarse tile of the whole park, to show wherever a fast gesture outruns the fine ones. */
export function findOverviewTile({ bounds }: ParkGround): Tile {
  const meters = 1.1 * Math.max(widthOf(bounds), heightOf(bounds));
  const { x, y } = centerOf(bounds);
  return { x: x - meters / 2, y: y - meters / 2, meters };
}

export function drawTile(ground: ParkGround, tile: Tile, detail: keyof typeof SMALLEST_UNITS = "fine"): TileDrawing {
  const smallest = SMALLEST_UNITS[detail];
  const unitsPerMeter = TILE_UNITS / tile.meters;
  const reach = reachOf(tile);
  const trace = (points: Point[]) =>
    toPathData(thinOut(points, smallest.bend / unitsPerMeter).map((point) => toUnits(tile, point)));
  const isLargeEnough = (area: Box) => Math.max(widthOf(area), heightOf(area)) * unitsPerMeter >= smallest.area;
  const outline = (rings: Point[][]) => rings.map((ring) => `${trace(ring)}Z`).join("");

  const lines = { path: "", steps: "", road: "", safari: "" };
  for (const { kind, points } of ground.lines.search(reach)) lines[kind] += trace(points);

  return {
    unitsPerMeter,
    grounds: outline(ground.grounds),
    areas: findAreas(ground, reach)
      .filter(isLargeEnough)
      .map(({ kind, layer, rings }) => ({ kind, layer, outline: outline(rings) })),
    lines,
  };
}

/** In the tile's units. */
export function plantTile(ground: ParkGround, tile: Tile): Plant[] {
  return plantScenery(ground, reachOf(tile), TILE_UNITS / tile.meters).map((plant) => ({
    ...plant,
    ...toUnits(tile, plant),
  }));
}

/** The segments of a line that touch the tile. As a walk shortens, most tiles thus have nothing to redraw. */
export function traceInTile(tile: Tile, line: Point[]): string {
  const reach = reachOf(tile);
  return line
    .map((_, index) => line.slice(index, index + 2))
    .filter((segment) => doBoxesTouch(boxOf(segment), reach))
    .map((segment) => toPathData(segment.map((point) => toUnits(tile, point))))
    .join("");
}

/** Leaves out each point that lies within `gap` of the last one kept. Both ends stay. */
function thinOut(points: Point[], gap: number): Point[] {
  let kept: Point | undefined;
  return points.filter((point, index) => {
    if (kept && index < points.length - 1 && distanceBetween(point, kept) < gap) return false;
    kept = point;
    return true;
  });
}

function reachOf({ x, y, meters }: Tile): Box {
  return growBox({ minX: x, minY: y, maxX: x + meters, maxY: y + meters }, (BLEED_UNITS / TILE_UNITS) * meters);
}

function toUnits(tile: Tile, { x, y }: Point): Point {
  return { x: ((x - tile.x) / tile.meters) * TILE_UNITS, y: ((y - tile.y) / tile.meters) * TILE_UNITS };
}

export function toPathData(points: Point[]): string {
  const tenths = (value: number) => Math.round(value * 10) / 10;
  return points.map(({ x, y }, index) => `${index === 0 ? "M" : "L"}${tenths(x)} ${tenths(y)}`).join("");
}
