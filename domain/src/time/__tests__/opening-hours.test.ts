import { expect, test } from "vitest";
import { openingStatus, visitableDays } from "../opening-hours";

const open = (date) => ({ date, open: true, openTime: "09:00", closeTime: "17:00" });
const closed = (date) => ({ date, open: false, openTime: null, closeTime: null });
const DAYS = [open("2027-01-04"), closed("2027-01-05"), open("2027-01-06"), open("2028-01-04"), open("2028-01-05")];

test.each([
  ["2027-01-04", "08:59", { state: "notYetOpen", today: DAYS[0] }],
  ["2027-01-04", "09:00", { state: "open", today: DAYS[0] }],
  ["2027-01-04", "17:00", { state: "closedForTheDay", next: DAYS[2] }],
  ["2027-01-05", "12:00", { state: "closedToday", next: DAYS[2] }],
  ["2029-01-01", "12:00", { state: "unknown", next: undefined }],
])("on %s at %s the park knows whether it is open", (date, time, status) => {
  expect(openingStatus(DAYS, { date, time })).toEqual(status);
});

test("today sells until closing time, and nothing sells beyond 365 days", () => {
  const dates = (time) => visitableDays(DAYS, { date: "2027-01-04", time }).map(({ date }) => date);
  expect(dates("16:59")).toEqual(["2027-01-04", "2027-01-06", "2028-01-04"]);
  expect(dates("17:00")).toEqual(["2027-01-06", "2028-01-04"]);
});
