import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { findRoute } from "../find-route";
import { createDistanceFinder } from "../walking-distances";
import { createWalkingNetwork } from "../walking-network";
import { at, path, steps } from "./path-fixtures";

const ramp = path([0, 0], [0, 100], [100, 100], [100, 0]);
const anyWay = (...paths) => createWalkingNetwork(paths, { stepFree: false });
const stepFree = (...paths) => createWalkingNetwork(paths, { stepFree: true });

describe("findRoute", () => {
  it("takes the steps when they are shorter, and the ramp when steps are to be avoided", () => {
    const paths = [ramp, steps([0, 0], [100, 0])];
    expect(findRoute(anyWay(...paths), at(0, 0), at(100, 0))).toMatchObject({
      meters: expect.closeTo(100, 1),
      stepFree: false,
    });
    expect(findRoute(stepFree(...paths), at(0, 0), at(100, 0))).toMatchObject({
      meters: expect.closeTo(300, 1),
      stepFree: true,
    });
  });

  it("joins a path part-way along, and counts the gap without drawing it", () => {
    const route = findRoute(anyWay(ramp), at(-10, 20), at(0, 70));
    expect(route.meters).toBeCloseTo(60, 1);
    expect(route.points.map(({ lng }) => lng)).toEqual([expect.closeTo(-118, 8), expect.closeTo(-118, 8)]);
    expect(route.points[0].lat).toBeCloseTo(at(0, 20).lat, 8);
  });

  it("finds no way between paths that cross without sharing a coordinate", () => {
    expect(findRoute(anyWay(path([0, 50], [100, 50]), path([50, 0], [50, 90])), at(0, 50), at(50, 0))).toBeNull();
  });

  it("finds no step-free way to a lookout at the top of steps", () => {
    const paths = [ramp, steps([0, 0], [0, -10]), path([0, -10], [5, -10])];
    expect(findRoute(stepFree(...paths), at(0, 100), at(5, -12))).toBeNull();
    expect(findRoute(anyWay(...paths), at(0, 100), at(5, -12))).not.toBeNull();
  });

  it("reaches an enclosure from the visitors' path when an unconnected stub is a little nearer", () => {
    expect(findRoute(anyWay(ramp, path([25, 40], [25, 60])), at(0, 0), at(15, 50)).meters).toBeCloseTo(65, 1);
  });

  it("never walks a road", () => {
    const road = { ...path([0, 0], [100, 0]), kind: "safari", walkable: false };
    expect(findRoute(anyWay(ramp, road), at(0, 0), at(100, 0)).meters).toBeCloseTo(300, 1);
  });

  it("finds no way from far outside the park, or in a park without paths", () => {
    expect(findRoute(anyWay(ramp), at(-400, 0), at(0, 0))).toBeNull();
    expect(findRoute(anyWay(), at(0, 0), at(1, 1))).toBeNull();
  });
});

describe("on random networks", () => {
  const corner = fc.tuple(fc.nat(4), fc.nat(4)).map(([x, y]) => [x * 40 + y * y, y * 40 + x * x * x * 0.1]);
  const way = fc.tuple(corner, corner, fc.boolean()).map(([a, b, level]) => (level ? path(a, b) : steps(a, b)));
  const anywhere = fc.tuple(fc.nat(180), fc.nat(180)).map(([x, y]) => at(x, y));

  it("A* and the distance table agree, in both directions", () => {
    fc.assert(
      fc.property(
        fc.array(way, { maxLength: 40, size: "max" }),
        anywhere,
        anywhere,
        fc.boolean(),
        (paths, a, b, level) => {
          const network = createWalkingNetwork(paths, { stepFree: level });
          const [measured] = createDistanceFinder(network, [a])(b);
          expect(findRoute(network, a, b)?.meters ?? Infinity).toBeCloseTo(measured, 6);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});
