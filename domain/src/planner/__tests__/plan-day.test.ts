import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { at } from "../../paths/__tests__/path-fixtures";
import { findRoute } from "../../paths/find-route";
import { toClockTime, toMinutesOfDay } from "../../time/park-time";
import { haveChoicesChanged } from "../changes";
import { planHighlights } from "../highlights";
import { itinerarySchema } from "../itinerary-schema";
import { listCovered, listWanted } from "../list-goals";
import { runToEnd } from "../steps";
import { toTimeline } from "../timeline";
import { describeLeftOut, describeStops, networkFor, PARK, plan, request, wishes, withItem } from "./day-fixtures";

describe("planDay", () => {
  it("goes round the loop once, from the entrance and back to it", () => {
    const day = request({ wishes: wishes("place:giraffe-deck", "species:lion", "attraction:safari", "place:arena") });
    const { stops, meters } = toTimeline(plan(day));
    expect(stops).toHaveLength(4);
    expect(meters).toBe(2600);
  });

  it("picks the time of a wanted show that leaves a star alone", () => {
    const itinerary = plan(request({ wishes: wishes("show:birds"), stars: ["lion-talk"] }));
    expect(describeStops(itinerary)).toEqual(["11:10 lion-talk", "15:00 birds-pm"]);
  });

  it("does not see a wanted show again when one of its times is starred", () => {
    const itinerary = plan(request({ wishes: wishes("show:birds"), stars: ["birds-pm"] }));
    expect(describeStops(itinerary)).toEqual(["15:00 birds-pm"]);
    expect(itinerary.leftOut).toEqual([]);
  });

  it("makes the safari drive one stop for all its animals, within its hours", () => {
    const itinerary = plan(request({ wishes: wishes("species:giraffe", "species:zebra") }));
    expect(describeStops(itinerary)).toEqual(["10:00 safari"]);
    expect(itinerary.stops[0].covers.map(({ name }) => name)).toEqual(["zebra", "giraffe"]);
  });

  it("sees a species that is kept in two places at the nearer", () => {
    expect(describeStops(plan(request({ wishes: wishes("species:giraffe") })))).toEqual(["09:10 giraffe-deck"]);
  });

  it("flags two stars that cannot both be reached, with the walk between them", () => {
    const { stops, leftOut } = plan(request({ stars: ["birds-am", "seals-am"] }));
    expect(stops.map(({ id }) => id)).toEqual(["seals-am"]);
    expect(leftOut).toMatchObject([
      { want: { name: "birds-am" }, reason: "clash", rival: "seals-am", walkMinutes: 15, gapMinutes: 5 },
    ]);
  });

  it("keeps a meeting point at a dropped pin, and gives up a show for it", () => {
    const meetings = [{ id: "m", title: "Meet", time: "11:40", ...at(650, 300) }];
    const itinerary = plan(request({ meetings, wishes: wishes("show:seals") }));
    expect(describeStops(itinerary)).toEqual(["11:40 Meet"]);
    expect(describeLeftOut(itinerary)).toEqual(["seals: clash"]);
  });

  it("keeps the time of a star that names no place, and adds no walk for it", () => {
    const itinerary = plan(request({ stars: ["parade"], wishes: wishes("species:lion") }));
    expect(describeStops(itinerary)).toContain("14:00 parade");
    expect(toTimeline(itinerary).meters).toBe(650);
  });

  it("has lunch at the place that is on the way, or a picnic where there is none", () => {
    const day = request({ wishes: wishes("species:lion"), options: { lunch: true } });
    expect(plan(day).stops.find(({ kind }) => kind === "lunch").placeId).toBe("cafe");

    const park = { ...PARK, mapPoints: PARK.mapPoints.filter(({ category }) => category !== "food") };
    expect(describeStops(plan({ ...day, park }))).toContain("11:30 lunch");
  });

  it("says why each thing was left out", () => {
    const itinerary = plan(
      request({
        park: withItem("seals-am", { cancelled: true }),
        wishes: wishes(
          ...["show:seals", "show:puppets", "show:birds", "species:peacock", "species:withdrawn"],
          ...["attraction:lookout", "species:lion", "place:giraffe-deck"],
        ),
        options: { leave: "09:35", stepFree: true },
      }),
    );
    expect(describeStops(itinerary)).toEqual(["09:05 lions"]);
    expect(describeLeftOut(itinerary).sort()).toEqual([
      "birds: outsideVisit",
      "giraffe-deck: noTime",
      "lookout: noRoute",
      "peacock: notOnMap",
      "puppets: notShowing",
      "seals: cancelled",
    ]);
  });

  it("offers highlights that all fit, around the stars", () => {
    const day = request({ stars: ["lion-talk"] });
    const { itinerary, wishes: picked } = runToEnd(planHighlights(day, networkFor(day)));
    expect(itinerary.stops.map(({ id }) => id)).toEqual(
      expect.arrayContaining(["place:safari", "lion-talk", "birds-pm"]),
    );
    expect(itinerary.leftOut).toEqual([]);
    expect(haveChoicesChanged(itinerary, { ...day, wishes: picked })).toBe(false);
  });
});

describe("any day", () => {
  const everyWish = wishes(
    ...PARK.species.map(({ id }) => `species:${id}`),
    ...PARK.attractions.map(({ id }) => `attraction:${id}`),
    ...PARK.shows.map(({ id }) => `show:${id}`),
    ...PARK.mapPoints.map(({ id }) => `place:${id}`),
  );
  const clockTime = (from: number, to: number) => fc.integer({ min: from * 60, max: to * 60 }).map(toClockTime);
  const days = fc
    .record({
      wishes: fc.shuffledSubarray(everyWish),
      stars: fc.shuffledSubarray(PARK.schedule.map(({ id }) => id)),
      options: fc.record({
        arrive: clockTime(9, 12),
        leave: clockTime(12, 17),
        pace: fc.constantFrom("relaxed", "steady", "brisk"),
        stepFree: fc.boolean(),
        lunch: fc.boolean(),
      }),
    })
    .map(request);

  it("can be walked on the real paths in time, and accounts once for all that was asked", () => {
    fc.assert(
      fc.property(days, (day) => {
        const itinerary = itinerarySchema.parse(JSON.parse(JSON.stringify(plan(day))));
        const timeline = toTimeline(itinerary);
        const network = networkFor(day);
        let last = { position: at(0, 0), ends: toMinutesOfDay(day.options.arrive) };
        for (const { stop, walk, begins, ends } of timeline.stops) {
          expect(Math.abs(findRoute(network, last.position, stop.position).meters - walk.meters)).toBeLessThan(1);
          expect(begins).toBeGreaterThanOrEqual(Math.max(last.ends + walk.minutes, stop.opens));
          expect(ends).toBeLessThanOrEqual(stop.endsBy ?? stop.opens + stop.minutes);
          last = { position: stop.position, ends };
        }
        expect(timeline.ends).toBeLessThanOrEqual(toMinutesOfDay(day.options.leave));

        const accounted = [...listCovered(itinerary.stops), ...itinerary.leftOut.map(({ want }) => want.id)];
        expect(accounted.sort()).toEqual(listWanted(day).sort());
      }),
      { seed: 7, numRuns: 60 },
    );
  });

  it("is the same whatever order things were chosen or published in", () => {
    const reversed = (rows: object) =>
      Object.fromEntries(Object.entries(rows).map(([name, list]) => [name, [...list].reverse()]));
    fc.assert(
      fc.property(days, (day) => {
        const shuffled = { ...day, ...reversed({ wishes: day.wishes, stars: day.stars }), park: reversed(day.park) };
        expect(plan(shuffled)).toEqual(plan(day));
      }),
      { seed: 7, numRuns: 20 },
    );
  });
});
