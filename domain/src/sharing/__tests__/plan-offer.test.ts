import { describe, expect, it } from "vitest";
import { reviewPlan } from "../plan-offer";

const item = (id: string, start: string, end: string, more = {}) => ({
  id,
  title: id,
  type: "show",
  date: "2027-06-05",
  start,
  end,
  cancelled: false,
  ...more,
});

const schedule = [
  item("seals", "14:00", "14:30"),
  item("lions", "14:15", "14:45"),
  item("otters", "14:30", "15:00"),
  item("owls", "09:30", "10:00"),
  item("drums", "14:40", "15:10", { cancelled: true }),
  item("lions-tomorrow", "14:15", "14:45", { date: "2027-06-06" }),
];

const planOf = (ids: string[]) =>
  schedule.filter(({ id }) => ids.includes(id)).map((own) => ({ ...own, status: own.cancelled ? "cancelled" : "on" }));

const review = (itemIds: string[], plannedIds: string[], meetings?) =>
  reviewPlan(
    { kind: "plan", itemIds, meetings },
    { schedule, plan: planOf(plannedIds), now: { date: "2027-06-05", time: "10:00" } },
  );

describe("a friend's plan", () => {
  it("is listed in time order, with what cannot be added marked and what is unknown counted", () => {
    const { offered, missingCount } = review(["drums", "lions", "seals", "owls", "owls", "unicorns"], ["seals"]);

    expect(offered.map(({ entry, status }) => `${entry.id} ${status}`)).toEqual([
      "owls over",
      "seals planned",
      "lions open",
      "drums cancelled",
    ]);
    expect(missingCount).toBe(1);
  });

  it("clashes only with what the receiver will attend at that time on that day", () => {
    const { offered } = review(["lions", "otters", "lions-tomorrow"], ["seals", "drums"]);

    expect(offered.map(({ clashes }) => clashes.map(({ id }) => id))).toEqual([["seals"], [], []]);
  });

  it("lists its meetings among the items, and marks one that falls in the receiver's show", () => {
    const meeting = (note, time) => ({ kind: "meeting", lat: 1, lng: 2, date: "2027-06-05", time, note });
    const meetings = [meeting("ice cream", "14:20"), meeting("gate", "09:00"), meeting("car", "17:00")];
    const { offered } = review(["otters"], ["seals"], meetings);

    expect(offered.map(({ entry, status, clashes }) => [entry.title, status, clashes.length])).toEqual([
      ["gate", "over", 0],
      ["ice cream", "open", 1],
      ["otters", "open", 0],
      ["car", "open", 0],
    ]);
  });
});
