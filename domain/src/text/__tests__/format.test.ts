import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createFormat, PLAIN_FORMAT } from "../format";

const us = createFormat({ today: "2027-12-30" });
const abroad = createFormat({ today: "2027-12-30", uses24HourClock: true, usesMeters: true });

describe("times", () => {
  it.each([
    ["00:00", "12:00 AM"],
    ["09:05", "9:05 AM"],
    ["12:00", "12:00 PM"],
    ["14:30", "2:30 PM"],
    ["23:59", "11:59 PM"],
  ])("%s is %s, and stays as it is on the 24-hour clock", (time, written) => {
    expect([us.time(time), abroad.time(time)]).toEqual([written, time]);
  });

  it("takes the planner's minutes, rounded", () => {
    expect([us.time(719.6), us.timeRange(600, 620)]).toEqual(["12:00 PM", "10:00–10:20 AM"]);
  });

  it("says AM or PM once for a range within half a day", () => {
    expect(us.timeRange("14:30", "15:00")).toBe("2:30–3:00 PM");
    expect(us.timeRange("11:45", "12:05")).toBe("11:45 AM–12:05 PM");
    expect(us.timeRange("14:30", "14:30")).toBe("2:30 PM");
    expect(abroad.timeRange("09:00", "11:00")).toBe("09:00–11:00");
  });

  it("gives a length in hours and minutes", () => {
    expect([0, 25, 60, 125].map(us.duration)).toEqual(["0 min", "25 min", "1 hr", "2 hr 5 min"]);
  });
});

describe("dates", () => {
  it.each([
    ["long", "Friday, December 31", "Saturday, January 1, 2028"],
    ["short", "Fri, Dec 31", "Sat, Jan 1, 2028"],
    ["monthDay", "Dec 31", "Jan 1, 2028"],
    ["full", "Friday, December 31, 2027", "Saturday, January 1, 2028"],
    ["stamp", "December 31, 2027", "January 1, 2028"],
  ] as const)("a %s date is %s this year, and %s in the next", (style, thisYear, nextYear) => {
    expect([us.date("2027-12-31", style), us.date("2028-01-01", style)]).toEqual([thisYear, nextYear]);
  });

  it("names the year of a range's end, and of a past moment", () => {
    expect(us.dateRange("2027-12-26", "2028-01-02")).toBe("Sun, Dec 26 – Sun, Jan 2, 2028");
    expect(us.dateRange("2027-12-26", "2027-12-26")).toBe("Sun, Dec 26");
    expect(us.dateTime({ date: "2026-12-30", time: "14:05" })).toBe("Dec 30, 2026, 2:05 PM");
  });

  it("calls the next two days by name", () => {
    const days = ["2027-12-30", "2027-12-31", "2028-01-01"];
    expect(days.map((day) => us.day(day, "monthDay"))).toEqual(["Today", "Tomorrow", "Jan 1, 2028"]);
    expect(us.dayInSentence("2027-12-31")).toBe("tomorrow");
  });

  it("always names the year when today is not known", () => {
    expect(PLAIN_FORMAT.day("2027-12-30", "short")).toBe("Thu, Dec 30, 2027");
  });
});

describe("distances", () => {
  it.each([
    [0.4, "10 ft", "5 m"],
    [12, "40 ft", "10 m"],
    [80, "260 ft", "80 m"],
    [204, "650 ft", "200 m"],
    [297, "950 ft", "300 m"],
    [298, "0.2 mi", "300 m"],
    [996, "0.6 mi", "1 km"],
    [1600, "1 mi", "1.6 km"],
    [19_500, "12 mi", "20 km"],
  ])("%d meters is %s or %s", (meters, inUs, inMetric) => {
    expect([us.distance(meters), abroad.distance(meters)]).toEqual([inUs, inMetric]);
  });

  it("never grows as the walker comes closer", () => {
    const METERS_IN = { ft: 0.3048, mi: 1609.344, m: 1, km: 1000 };
    const readBack = (text: string) => parseFloat(text) * METERS_IN[text.split(" ")[1]];
    const steps = fc.tuple(fc.constantFrom(us, abroad), fc.nat(2000), fc.nat(20));
    fc.assert(
      fc.property(
        steps,
        ([format, near, more]) => readBack(format.distance(near)) <= readBack(format.distance(near + more)),
      ),
      { seed: 1, numRuns: 3000 },
    );
  });
});

it("keeps a number on one line with its unit where text wraps", () => {
  const { time, distance, duration } = createFormat({ keepsTogether: true });
  expect([time("14:30"), distance(12), duration(65)]).toEqual(["2:30\u00a0PM", "40\u00a0ft", "1\u00a0hr 5\u00a0min"]);
});
