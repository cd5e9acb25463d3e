import fc from "fast-check";
import { expect, test } from "vitest";
import { foldSchedule, unfoldSchedule } from "../schedule-folding";

const DATES = ["2027-03-10", "2027-03-11", "2027-12-31"];
const byId = (items) => items.toSorted((a, b) => (a.id < b.id ? -1 : 1));

const item = fc.record(
  {
    id: fc.array(fc.constantFrom("talk", "-", "$&", ...DATES), { minLength: 1, maxLength: 4 }).map((id) => id.join("")),
    date: fc.constantFrom(...DATES),
    start: fc.constantFrom("09:00", "14:00"),
    end: fc.constant("15:00"),
    type: fc.constant("talk"),
    title: fc.constantFrom("Lions", "2027-03-10"),
    cancelled: fc.boolean(),
    showId: fc.constant("lions"),
  },
  { requiredKeys: ["id", "date", "start", "end", "type", "title", "cancelled"] },
);

test("a folded schedule unfolds to the same items, whatever their ids", () => {
  fc.assert(
    fc.property(fc.uniqueArray(item, { selector: ({ id }) => id, maxLength: 30 }), (schedule) => {
      const stored = JSON.parse(JSON.stringify(foldSchedule(schedule)));
      expect(byId(unfoldSchedule(stored))).toEqual(byId(schedule));
    }),
    { seed: 1 },
  );
});

test("an item that repeats is kept once, apart from the day on which it is cancelled", () => {
  const slot = { start: "09:00", end: "09:15", type: "talk", title: "Lions" };
  const schedule = DATES.map((date, day) => ({ id: `lions-${date}`, date, ...slot, cancelled: day === 1 }));

  expect(foldSchedule(schedule).slots.map(({ heldOn }) => heldOn)).toEqual(["101", "010"]);
});
