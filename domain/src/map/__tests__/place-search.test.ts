import { describe, expect, it } from "vitest";
import { at, path } from "../../paths/__tests__/path-fixtures";
import { createWalkingNetwork } from "../../paths/walking-network";
import { createPlaceSearch, rankByWalk } from "../place-search";

const place = (id, x, y, more = {}) => ({ id, name: id, category: "restroom", ...at(x, y), ...more });

describe("the nearest place", () => {
  const aroundTheLake = path([0, 0], [0, 200], [40, 200], [40, 0]);
  const network = createWalkingNetwork([aroundTheLake], { stepFree: false });
  const rank = (...places) =>
    rankByWalk(network, places, at(0, 0)).map(({ place, meters }) => [place.id, Math.round(meters)]);

  it("is the nearest on foot, not across the lake, and those without a path come last", () => {
    expect(rank(place("remote", 900, 0), place("far", 500, 0), place("across", 40, 0), place("along", 0, 150))).toEqual(
      [
        ["along", 150],
        ["across", 440],
        ["far", Infinity],
        ["remote", Infinity],
      ],
    );
  });

  it("measures a safari animal to the start of the drive", () => {
    expect(rank(place("zebra", 900, 900, { seenFrom: "drive" }), place("drive", 0, 100))).toContainEqual([
      "zebra",
      100,
    ]);
  });
});

describe("search", () => {
  const search = createPlaceSearch(
    [
      place("cafe", 0, 0, { name: "Café Želva", category: "food" }),
      place("rock", 0, 0, { category: "animal" }),
      place("wc", 0, 0),
    ],
    [{ commonName: "African lion", scientificName: "Panthera leo", mapPointIds: ["rock"] }],
    ({ category }) => (category === "restroom" ? "toilets" : ""),
  );

  it("forgives case and accents", () => {
    expect([...search("ZELVA cafe").keys()]).toEqual(["cafe"]);
  });

  it("finds a place by a species that lives there, and says which", () => {
    expect([...search("lion")]).toEqual([["rock", { speciesName: "African lion" }]]);
  });

  it("finds a place by another word for its category", () => {
    expect([...search("toilet").keys()]).toEqual(["wc"]);
  });
});
