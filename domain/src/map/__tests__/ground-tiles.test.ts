import { describe, expect, it } from "vitest";
import { boxAround } from "../../geo/box";
import { at, path } from "../../paths/__tests__/path-fixtures";
import { aimAt, scaleToFit, visibleBox } from "../camera";
import { drawTile, findTiles, plantTile } from "../ground-tiles";
import { getParkGround } from "../park-ground";

const square = (x, y, side) => [at(x, y), at(x + side, y), at(x + side, y + side), at(x, y + side), at(x, y)];
const animal = (id, x, y) => ({ id, name: id, category: "animal", ...at(x, y) });

const ground = getParkGround(
  {
    boundary: square(0, 0, 512),
    boundaryAnnexes: [],
    paths: [path([0, 200], [512, 200])],
    areas: [
      { kind: "water", rings: [square(40, 40, 20)] },
      { kind: "enclosure", rings: [square(20, 20, 100)] },
      { kind: "zone", rings: [square(0, 0, 80)] },
    ],
  },
  [animal("fenced", 100, 100), animal("unfenced", 180, 100)],
);
const WEST = { x: 0, y: 0, meters: 256 };
const west = plantTile(ground, WEST);

describe("the drawn ground", () => {
  it("paints a pond over its enclosure, and a clearing only for the animal without one", () => {
    expect(drawTile(ground, WEST).areas.map(({ kind }) => kind)).toEqual(["zone", "clearing", "enclosure", "water"]);
  });

  it("leaves out, from afar, an area too small to see", () => {
    const { areas } = drawTile(ground, { x: 0, y: 0, meters: 2048 });
    expect(areas.map(({ kind }) => kind)).toEqual(["zone", "clearing", "enclosure"]);
  });

  it("plants trees, but none on the path", () => {
    expect(west.filter(({ kind }) => kind === "oak").length).toBeGreaterThan(10);
    expect(west.filter(({ y }) => Math.abs(y - 200) < 10)).toEqual([]);
  });

  it("draws a tree on the edge of a tile in both tiles", () => {
    const east = plantTile(ground, { x: 256, y: 0, meters: 256 });
    const along = (edge, scenery) => scenery.filter(({ x }) => Math.abs(x - edge) < 10).map(({ kind, y }) => [kind, y]);
    expect(along(256, west)).not.toEqual([]);
    expect(along(256, west)).toEqual(along(0, east));
  });

  it("keeps its tiles through a small zoom, and halves them on a doubling", () => {
    const box = boxAround({ x: 100, y: 100 }, 50);
    expect(findTiles(box, 1.2)).toEqual([{ x: 0, y: 0, meters: 256 }]);
    expect(findTiles(box, 2).map(({ meters }) => meters)).toEqual([128, 128, 128, 128]);
  });
});

it("frames a route in the part of the view that the controls leave clear", () => {
  const route = { minX: 0, minY: 0, maxX: 50, maxY: 400 };
  const viewport = { width: 360, height: 700 };
  const cover = { top: 100, bottom: 312 };
  const camera = aimAt(route, scaleToFit(route, viewport, cover), cover);
  const onScreen = (y) => (y - visibleBox(camera, viewport, 0).minY) * camera.scale;
  expect([onScreen(0), onScreen(400)]).toEqual([144, 344]);
});
