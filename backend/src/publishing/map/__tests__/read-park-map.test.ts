import { isPointInPolygon } from "geolib";
import { describe, expect, it } from "vitest";
import { at, BOUNDARY, feature, mapOf, square } from "../../__tests__/support/park-folder-fixture";
import { readParkMap } from "../read-park-map";

const position = (east: number, north: number) => ({ lng: at(east, north)[0], lat: at(east, north)[1] });
const way = (tags: object, points = [at(10, 10), at(20, 10)]) => feature("LineString", points, tags);
const point = (tags: object, east = 50, north = 50, id?: string) => feature("Point", at(east, north), tags, id);
const read = (...features: object[]) => readParkMap(mapOf(BOUNDARY, ...features));
const placesIn = (...features: object[]) => read(...features).places.filter((place) => !place.mainEntrance);
const entranceOf = (...features: object[]) => read(...features).places.filter((place) => place.mainEntrance);

describe("the boundary", () => {
  it("is the largest zoo, with its smaller parts as annexes", () => {
    const zoo = feature("MultiPolygon", [[square(500, 0, 50)], [square(0, 0, 400)]], { tourism: "zoo" });
    const { boundary, boundaryAnnexes } = read(zoo);
    expect(boundary[2]).toEqual(position(400, 400));
    expect(boundaryAnnexes.map((ring) => ring[0])).toEqual([position(500, 0)]);
  });

  it("is drawn around the paths and places when the map has none", () => {
    const { boundary } = readParkMap(mapOf(way({ highway: "footway" }), point({ attraction: "animal" }, 300, 80)));
    const inside = [position(10, 10), position(300, 80), position(300, 300)].map((p) => isPointInPolygon(p, boundary));
    expect(inside).toEqual([true, true, false]);
  });
});

describe("paths", () => {
  it.each([
    [{ highway: "footway", access: "customers" }, "path", true, true],
    [{ highway: "path", access: "private" }, "path", false, true],
    [{ highway: "path", access: "no", foot: "yes" }, "path", true, true],
    [{ highway: "pedestrian", foot: "no" }, "path", false, true],
    [{ highway: "footway", wheelchair: false }, "path", true, false],
    [{ highway: "steps" }, "steps", true, false],
    [{ highway: "service", foot: "yes" }, "road", false, true],
    [{ highway: "track", safari: true }, "safari", false, true],
  ])("reads %j as a %s", (tags, kind, walkable, stepFree) => {
    expect(read(way(tags)).paths).toMatchObject([{ kind, walkable, stepFree }]);
  });

  it("keeps coordinates exactly, without their altitudes", () => {
    const lines = [
      [[0.00012345678901, 0.0001, 250], at(30, 30)],
      [at(30, 30), at(40, 30)],
    ];
    const { paths } = read(feature("MultiLineString", lines, { highway: "footway" }));
    expect(paths.map((path) => path.points[0])).toEqual([{ lng: 0.00012345678901, lat: 0.0001 }, position(30, 30)]);
  });

  it("walks a plaza along its outline, and draws no plaza inside a loop of footway", () => {
    const plaza = feature("Polygon", [square(10, 10, 20)], { highway: "pedestrian", area: "yes" });
    const { paths, areas } = read(plaza, way({ highway: "footway" }, square(50, 50, 20)));
    expect(paths.map(({ walkable, points }) => [walkable, points.length])).toEqual([
      [true, 5],
      [true, 5],
    ]);
    expect(areas.map((area) => area.kind)).toEqual(["plaza"]);
  });
});

describe("places", () => {
  it("are named in English, else locally, else by their category", () => {
    const places = placesIn(
      point({ attraction: "animal", name: "lvi", "name:en": "lions" }),
      point({ amenity: "cafe", name: 1930 }),
      point({ amenity: "toilets" }),
      point({ amenity: "cafe", category: "firstaid" }),
    );
    expect(places.map(({ name, category }) => `${name}/${category}`)).toEqual([
      "lions/animal",
      "1930/food",
      "Restroom/restroom",
      "First aid/firstaid",
    ]);
  });

  it("take their id from the id property, else the feature, else themselves", () => {
    const unnamed = point({ amenity: "toilets" });
    const nested = point({ type: "node", id: 7, tags: { amenity: "cafe" } }, 9, 9, "node/7");
    const ids = placesIn(point({ id: "lions", attraction: "animal" }, 5, 5, "node/1"), nested, unnamed).map(
      ({ id }) => id,
    );
    expect(ids).toEqual(["lions", "node/7", placesIn(unnamed)[0].id]);
  });

  it("lie inside an enclosure that is a curved closed way", () => {
    const horseshoe = [
      [0, 0],
      [90, 0],
      [90, 90],
      [70, 90],
      [70, 20],
      [20, 20],
      [20, 90],
      [0, 90],
      [0, 0],
    ];
    const { areas, places } = read(
      way(
        { attraction: "animal", barrier: "fence" },
        horseshoe.map(([x, y]) => at(x, y)),
      ),
    );
    expect(areas[0].kind).toBe("enclosure");
    expect(isPointInPolygon(places[1], areas[0].rings[0])).toBe(true);
  });

  it("leave out the town, the furniture and what is closed to visitors, but not nearby parking", () => {
    const { places, areas, paths } = read(
      point({ amenity: "bench" }),
      point({ tourism: "information", name: "Lions" }),
      point({ entrance: "yes" }, 100, 100),
      point({ amenity: "toilets", access: "private" }),
      point({ amenity: "fast_food", id: "node/4" }, -60, 50),
      point({ amenity: "parking", name: "Near" }, -200, 50),
      point({ amenity: "parking", name: "Far" }, -2000, 50),
      point({ amenity: "cafe", name: "Ours", id: "roadside-cafe" }, -2000, 50),
      feature("Polygon", [square(-60, 0, 20)], { building: "yes" }),
      way({ highway: "footway" }, [at(-3000, 0), at(-2900, 0)]),
      { type: "Feature", geometry: null, properties: null },
    );
    expect(places.map((place) => place.name)).toEqual(["Entrance", "Near", "Ours"]);
    expect([...areas, ...paths]).toEqual([]);
  });

  it("survive an export's repeated ids and OpenStreetMap's own category tag", () => {
    const toilets = (east: number) => point({ amenity: "toilets", category: "public" }, east, 5, "node/1");
    expect(placesIn(toilets(5), toilets(5), toilets(90))).toMatchObject([position(5, 5), position(90, 5)]);
  });

  it("are found in a GeometryCollection", () => {
    const geometry = { type: "GeometryCollection", geometries: [{ type: "Point", coordinates: at(5, 5) }] };
    expect(placesIn({ geometry, properties: { amenity: "toilets" } })).toMatchObject([position(5, 5)]);
  });
});

describe("the main entrance", () => {
  const network = way({ highway: "footway" }, [at(100, 2), at(100, 100), at(100, 190)]);
  const strayPath = way({ highway: "footway" }, [at(0, 100), at(10, 100)]);

  it("is the one tagged so on the park's edge, not the main door of an animal house", () => {
    const entrances = [point({ entrance: "main", name: "House" }, 100, 100), point({ entrance: "main" }, 0, 100)];
    expect(entranceOf(network, ...entrances)).toMatchObject([{ name: "Main entrance", category: "exit" }]);
  });

  it("is otherwise beside a gate from which most of the park can be reached", () => {
    const gates = [point({ barrier: "gate" }, 0, 100), point({ barrier: "gate" }, 100, 200)];
    expect(entranceOf(strayPath, network, ...gates)).toMatchObject([position(100, 190)]);
  });

  it("is otherwise where the footpaths come closest to the edge", () => {
    expect(entranceOf(strayPath, network)).toMatchObject([position(100, 2)]);
  });
});

it("refuses a map that is not in degrees", () => {
  expect(() => read(feature("Point", [1603000, 6466000], {}))).toThrow(/WGS 84/);
});
