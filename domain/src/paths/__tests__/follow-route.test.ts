import { describe, expect, it } from "vitest";
import { isOutsidePark, measureBeeline } from "../../geo/whereabouts";
import { findRoute } from "../find-route";
import { followRoute, hasArrived, summarizeRoute } from "../follow-route";
import { createWalkingNetwork } from "../walking-network";
import { at, path } from "./path-fixtures";

const fix = (x, y, accuracyM = 5) => ({ ...at(x, y), accuracyM });

describe("a walk under way", () => {
  const direct = path([0, 0], [0, 200]);
  const deadEnd = path([0, 0], [10, 0], [10, 100], [80, 100]);
  const network = createWalkingNetwork([direct, deadEnd], { stepFree: false });
  const goal = at(-20, 200);
  const route = findRoute(network, at(0, 0), goal);

  it("shortens as the visitor walks, even when the fix drifts onto the next path", () => {
    expect(followRoute(network, route, fix(9, 80), goal).meters).toBeCloseTo(9 + 120 + 20, 1);
  });

  it("is searched anew once they have strayed", () => {
    expect(followRoute(network, route, fix(60, 100), goal).meters).toBeCloseTo(50 + 100 + 10 + 200 + 20, 1);
  });

  it("ends where the path comes nearest to the place", () => {
    expect(hasArrived(followRoute(network, route, fix(0, 150), goal))).toBe(false);
    expect(hasArrived(followRoute(network, route, fix(0, 195), goal))).toBe(true);
  });

  it("can be told in words", () => {
    const places = [
      { id: "otters", ...at(-15, 90) },
      { id: "far", ...at(80, 100) },
      { id: "behind", ...at(0, -5) },
    ];
    expect(summarizeRoute(network, route, places)).toMatchObject({ setOff: "S", passes: [{ id: "otters" }] });
  });
});

describe("the visitor's whereabouts", () => {
  const square = (x) => [at(x, 0), at(x + 100, 0), at(x + 100, 100), at(x, 100)];
  const park = { boundary: square(0), boundaryAnnexes: [square(500)] };

  it("are outside the park only by more than the fix's accuracy", () => {
    expect(isOutsidePark(fix(-30, 50, 10), park)).toBe(true);
    expect(isOutsidePark(fix(-30, 50, 40), park)).toBe(false);
  });

  it("are inside in any part of the grounds", () => {
    expect([fix(50, 50), fix(550, 50), fix(300, 50)].map((one) => isOutsidePark(one, park))).toEqual([
      false,
      false,
      true,
    ]);
  });

  it("give a distance and a compass point to anywhere", () => {
    expect(measureBeeline(at(0, 0), at(-300, -400))).toMatchObject({
      meters: expect.closeTo(500, -1),
      compassPoint: "NW",
    });
    expect(measureBeeline(at(0, 0), at(-1, -400)).compassPoint).toBe("N");
  });
});
