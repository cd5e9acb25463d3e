import { describe, expect, it } from "vitest";
import { currentNotice, expandEvents, expandHours, expandSchedule } from "../park-calendar";

const TODAY = "2027-06-15";
const ALWAYS_OPEN = { weekdays: [], openTime: "09:00", closeTime: "17:00" };

describe("opening hours", () => {
  const days = expandHours(
    [
      ALWAYS_OPEN,
      { from: "12-01", to: "02-29", weekdays: [2] },
      { from: "2027-12-28", to: "2027-12-28", weekdays: [], openTime: "10:00", closeTime: "21:00" },
    ],
    TODAY,
  );

  it("run from today to 365 days ahead", () => {
    expect([days[0].date, days.at(-1).date, days.length]).toEqual([TODAY, "2028-06-14", 366]);
  });

  it.each([
    ["2027-11-30", "17:00"],
    ["2027-12-07", null],
    ["2027-12-08", "17:00"],
    ["2027-12-28", "21:00"],
    ["2028-02-29", null],
    ["2028-03-07", "17:00"],
  ])("follow the last row that covers %s", (date, closeTime) => {
    expect(days.find((day) => day.date === date)).toMatchObject({ open: closeTime !== null, closeTime });
  });

  it("are unknown, not closed, when the park lists none", () => {
    expect(expandHours([], TODAY)).toEqual([]);
  });
});

it("repeats a timetable row on open days, and keeps an item's id through a move or a cancellation", () => {
  const days = expandHours([ALWAYS_OPEN, { weekdays: [3] }], TODAY);
  const owls = {
    id: "owls",
    title: "Owls",
    type: "talk",
    start: "14:00",
    end: "14:20",
    weekdays: [],
    to: "2027-06-18",
  };
  const changes = [
    { timetableId: "owls", date: "2027-06-17", cancelled: false, start: "15:00" },
    { timetableId: "owls", date: "06-18", cancelled: true },
  ];
  expect(expandSchedule({ timetable: [owls], changes }, days)).toMatchObject([
    { id: "owls-2027-06-15", start: "14:00", end: "14:20", cancelled: false },
    { id: "owls-2027-06-17", start: "15:00", end: "15:20", cancelled: false },
    { id: "owls-2027-06-18", start: "14:00", end: "14:20", cancelled: true },
  ]);
});

it("repeats a yearly event from its first year, with the plain id on the nearest occurrence", () => {
  const lights = { id: "lights", startDate: "2026-12-20", endDate: "2027-01-05", yearly: true };
  const occurrences = (today: string) => expandEvents([lights], today).map(({ id, startDate }) => `${id} ${startDate}`);
  expect(occurrences("2031-01-02")).toEqual(["lights 2030-12-20", "lights-2031-12-20 2031-12-20"]);
  expect(occurrences("2031-01-06")).toEqual(["lights 2031-12-20"]);
  expect(occurrences("2025-06-01")).toEqual([]);
});

it("shows the notice through its last day", () => {
  const lastDay = (until: string, today = TODAY) => currentNotice({ text: "Paths are icy", until }, today)?.until;
  expect([lastDay(TODAY), lastDay("2027-06-14"), lastDay("12-31"), lastDay("02-29", "2027-01-01")]).toEqual([
    TODAY,
    undefined,
    "2027-12-31",
    "2027-02-28",
  ]);
});
