import { expect, it } from "vitest";
import { defaultOptions, fitsHours, keepToHours } from "../day-options";

const day = { date: "2027-03-10", open: true, openTime: "09:00", closeTime: "17:00" };

it.each([
  ["2027-03-09", "15:00", { arrive: "09:00", lunch: true }],
  ["2027-03-10", "07:00", { arrive: "09:00", lunch: true }],
  ["2027-03-10", "10:42", { arrive: "10:42", lunch: true }],
  ["2027-03-10", "13:30", { arrive: "13:30", lunch: false }],
])("on %s at %s offers what is left of the park's hours", (date, time, expected) => {
  expect(defaultOptions(day, { date, time })).toMatchObject({ ...expected, leave: "17:00" });
});

it("pulls a visit inside hours that have been shortened", () => {
  const options = defaultOptions(day, { date: "2027-03-09", time: "12:00" });
  const shortened = { ...day, openTime: "10:00", closeTime: "15:00" };
  expect(fitsHours(options, day)).toBe(true);
  expect(fitsHours(options, shortened)).toBe(false);
  expect(keepToHours(options, shortened)).toMatchObject({ arrive: "10:00", leave: "15:00" });
});
