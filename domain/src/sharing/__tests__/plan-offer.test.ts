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

const review = (itemIds: string[], plannedIds: string[]) =>
  reviewPlan(itemIds, { schedule, plan: planOf(plannedIds), now: { date: "2027-06-05", time: "10:00" } });

describe("a friend's plan", () => {
  it("is listed in time order, with what cannot be added marked and what is unknown counted", () => {
    const { items, missingCount } = review(["drums", "lions", "seals", "owls", "owls", "unicorns"], ["seals"]);

    expect(items.map(({ item, status }) => `${item.id} ${status}`)).toEqual([
      "owls over",
      "seals planned",
      "lions open",
      "drums cancelled",
    ]);
    expect(missingCount).toBe(1);
  });

  it("clashes only with what the receiver will attend at that time on that day", () => {
    const { items } = review(["lions", "otters", "lions-tomorrow"], ["seals", "drums"]);

    expect(items.map(({ clashes }) => clashes.map(({ id }) => id))).toEqual([["seals"], [], []]);
  });
});
