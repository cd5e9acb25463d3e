import { describe, expect, it } from "vitest";
import { at } from "../../paths/__tests__/path-fixtures";
import { toMinutesOfDay } from "../../time/park-time";
import { findScheduleChanges, haveChoicesChanged } from "../changes";
import { listUntickedPast, measureProgress, setExtraMinutes, setStopStatus } from "../progress";
import { findNextStop, toTimeline } from "../timeline";
import { describeLeftOut, describeStops, PARK, plan, request, wishes, withItem } from "./day-fixtures";

const day = request({
  wishes: wishes("species:lion", "show:birds", "species:zebra"),
  options: { arrive: "10:40", leave: "12:45" },
});
const planned = plan(day);

function replan(itinerary, time: string, position = null, next = { ...day, options: request().options }) {
  return plan(next, measureProgress(itinerary, next, { time: toMinutesOfDay(time), position }));
}

describe("during the day", () => {
  const tight = plan({
    ...day,
    wishes: wishes("species:lion", "show:birds"),
    options: { ...day.options, leave: "11:40" },
  });

  it("moves later stops up when one is skipped, and back when that is undone", () => {
    expect(describeStops(tight)).toEqual(["10:45 lions", "11:00 birds-am"]);
    const skipped = setStopStatus(tight, "place:lions", "skipped");
    expect(toTimeline(skipped).stops).toMatchObject([{ number: 1, freeMinutes: 10, walk: { meters: 650 } }]);
    expect(setStopStatus(skipped, "place:lions", "pending")).toEqual(tight);
  });

  it("shows what a longer stay would make the visitor late for", () => {
    const { stops } = toTimeline(setExtraMinutes(tight, "place:lions", 10));
    expect(stops.map(({ lateMinutes }) => lateMinutes)).toEqual([0, 10]);
    expect(toTimeline(setExtraMinutes(tight, "birds-am", 10)).spareMinutes).toBe(-10);
  });

  it("follows the clock for a visitor who ticks nothing off, and the ticks for one who does", () => {
    const next = (itinerary, time: string) => findNextStop(toTimeline(itinerary), toMinutesOfDay(time))?.stop.id;
    expect(next(tight, "10:50")).toBe("place:lions");
    expect(next(tight, "10:56")).toBe("birds-am");
    expect(next(setStopStatus(tight, "place:lions", "done"), "10:50")).toBe("birds-am");
    expect(next(setStopStatus(tight, "birds-am", "done"), "16:00")).toBe("place:lions");
    expect(next(setStopStatus(tight, "place:lions", "done"), "11:30")).toBeUndefined();
  });
});

describe("a replan", () => {
  it("has past stops to ask about only if the visitor has ticked none off", () => {
    const noon = toMinutesOfDay("12:00");
    expect(listUntickedPast(planned, noon).map(({ id }) => id)).toEqual(["place:lions", "birds-am"]);
    expect(listUntickedPast(setStopStatus(planned, "place:lions", "done"), noon)).toEqual([]);
  });

  it("starts from the time and place now, and repeats nothing done or skipped", () => {
    const progressed = setStopStatus(setStopStatus(planned, "place:lions", "done"), "birds-am", "skipped");
    const itinerary = replan(progressed, "13:00", at(650, 325));
    expect(describeStops(itinerary)).toEqual(["13:05 safari"]);
    expect(toTimeline(itinerary)).toMatchObject({ stops: [{ number: 2 }], meters: 325 + 325 + 1300 });
    expect(haveChoicesChanged(itinerary, day)).toBe(false);

    const unskipped = setStopStatus(itinerary, itinerary.earlier[1].id, "pending");
    expect(haveChoicesChanged(unskipped, day)).toBe(true);
    expect(describeStops(replan(unskipped, "13:00"))).toContain("15:00 birds-pm");
  });

  it("starts from the last stop ticked off when the phone gives no position", () => {
    expect(replan(setStopStatus(planned, "place:lions", "done"), "13:00").start.position).toEqual(at(325, 0));
  });

  it("starts from the entrance when no path leads from where the visitor is", () => {
    expect(replan(planned, "13:00", at(5000, 5000)).start.atEntrance).toBe(true);
  });

  it("lets the visitor finish a show that they are at, but not one that they missed", () => {
    expect(describeStops(replan(planned, "11:10", at(640, 0)))[0]).toBe("11:00 birds-am");
    expect(describeStops(replan(planned, "11:10", at(0, 650)))).toContain("15:00 birds-pm");
  });

  it("keeps the extra time that a stop was given", () => {
    const itinerary = replan(setExtraMinutes(planned, "place:lions", 20), "12:00");
    expect(itinerary.stops.find(({ id }) => id === "place:lions").extraMinutes).toBe(20);
  });

  it("leaves everything out when there is only time to walk to the gate", () => {
    const itinerary = replan(planned, "16:55", at(650, 650));
    expect(itinerary.stops).toEqual([]);
    expect(describeLeftOut(itinerary)).toHaveLength(3);
  });
});

describe("a change to the schedule", () => {
  it.each([
    ["cancelled", withItem("birds-am", { cancelled: true })],
    ["cancelled", withItem("birds-am", { id: "another" })],
    ["moved", withItem("birds-am", { start: "12:00", end: "12:30" })],
    ["relocated", withItem("birds-am", { mapPointId: "pool" })],
  ])("is reported as %s until the visitor replans", (kind, park) => {
    expect(findScheduleChanges(planned, park)).toMatchObject([{ kind, stop: { id: "birds-am" } }]);
    expect(findScheduleChanges(replan(planned, "10:40", null, { ...day, park }), park)).toEqual([]);
  });

  it("is not reported for a show that the itinerary does not have, or has done with", () => {
    expect(findScheduleChanges(planned, PARK)).toEqual([]);
    expect(findScheduleChanges(planned, withItem("birds-pm", { cancelled: true }))).toEqual([]);
    const seen = setStopStatus(planned, "birds-am", "done");
    expect(findScheduleChanges(seen, withItem("birds-am", { cancelled: true }))).toEqual([]);
  });
});

it("notices stars and wishes that were added or removed after planning", () => {
  expect(haveChoicesChanged(planned, day)).toBe(false);
  expect(haveChoicesChanged(planned, { ...day, stars: ["parade"] })).toBe(true);
  expect(haveChoicesChanged(planned, { ...day, wishes: wishes("species:lion") })).toBe(true);
});

it("does not take a star that the park cancelled for one that the visitor removed", () => {
  const starred = request({ stars: ["lion-talk"] });
  expect(haveChoicesChanged(plan(starred), { ...starred, park: withItem("lion-talk", { cancelled: true }) })).toBe(
    false,
  );
});
