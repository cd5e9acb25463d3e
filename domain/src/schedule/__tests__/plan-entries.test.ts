import { describe, expect, test } from "vitest";
import { findOverlaps, listPlanEntries, slotTiming, toPlanItem } from "../plan-entries";
import { findUpcoming } from "../upcoming-items";

const DAY = "2027-03-10";
const item = (id, start, end, rest = {}) => ({
  id,
  title: id,
  type: "show",
  date: DAY,
  start,
  end,
  cancelled: false,
  ...rest,
});
const meeting = (id, time) => ({ id, date: DAY, time, note: "", position: { lat: 0, lng: 0 } });
const park = (schedule, firstDay = DAY) => ({ schedule, parkInfo: { openDays: [{ date: firstDay }] } });
const planOf = (starred, content = park(starred), meetings = []) =>
  listPlanEntries(
    starred.map((row) => toPlanItem(row, "2027-03-01T00:00:00Z")),
    meetings,
    content,
  );
const ids = (rows) => rows.map(({ id }) => id);

describe("the plan", () => {
  const seals = item("seals", "14:00", "14:30");

  test("stars and meetings come in order of date and time", () => {
    const starred = [item("tomorrow", "09:00", "09:30", { date: "2027-03-11" }), seals];
    expect(ids(planOf(starred, park(starred), [meeting("lunch", "12:00")]))).toEqual(["lunch", "seals", "tomorrow"]);
  });

  test.each([
    ["is as it was", park([seals]), { status: "on", movedFrom: undefined }],
    ["has moved", park([item("seals", "15:00", "15:30")]), { status: "on", start: "15:00", movedFrom: "14:00" }],
    ["is cancelled", park([{ ...seals, cancelled: true }]), { status: "cancelled" }],
    ["has vanished", park([]), { status: "withdrawn", title: "seals", start: "14:00" }],
    ["has left the content with its day", park([], "2027-03-11"), { status: "on", title: "seals" }],
  ])("a starred item that %s stays in it", (_, content, expected) => {
    expect(planOf([seals], content)).toMatchObject([expected]);
  });

  test("only entries that are on and share some time overlap", () => {
    const starred = [
      seals,
      item("just before", "13:30", "14:00"),
      item("across the end", "14:29", "15:00"),
      item("called off", "14:00", "14:30", { cancelled: true }),
      item("another day", "14:00", "14:30", { date: "2027-03-11" }),
    ];
    const meetings = [meeting("at the start", "14:00"), meeting("during", "14:10"), meeting("at the end", "14:30")];
    const plan = planOf(starred, park(starred), meetings);
    expect(ids(findOverlaps(seals, plan))).toEqual(["at the start", "during", "across the end"]);
  });

  test("an item runs from its start until its end, and a meeting for its one minute", () => {
    const timings = (slot, times) => times.map((time) => slotTiming(slot, { date: DAY, time }));
    expect(timings(seals, ["13:59", "14:00", "14:29", "14:30"])).toEqual(["ahead", "running", "running", "over"]);
    expect(timings({ ...seals, end: "14:00" }, ["14:00", "14:01"])).toEqual(["running", "over"]);
    expect(slotTiming(seals, { date: "2027-03-11", time: "09:00" })).toBe("over");
  });
});

test("the next shows pass over what has begun or is cancelled, and reach the same day next week", () => {
  const content = park([
    item("begun", "10:00", "11:00"),
    item("starting", "10:30", "11:00"),
    item("called off", "12:00", "12:30", { cancelled: true }),
    item("talk", "13:00", "13:30", { type: "talk" }),
    item("next week", "09:00", "09:30", { date: "2027-03-17" }),
    item("one too many", "10:00", "10:30", { date: "2027-03-17" }),
  ]);
  const shows = findUpcoming(content, { date: DAY, time: "10:30" }, ({ type }) => type === "show", 2);
  expect(ids(shows)).toEqual(["starting", "next week"]);
});
