import { expect, test } from "vitest";
import { reminderTime } from "../reminder-times";

const dueAt = (date, start) => new Date(reminderTime({ date, start }, "America/Los_Angeles")).toISOString();

test("a reminder is due 15 minutes before the start, by the park's clock", () => {
  expect(dueAt("2027-03-10", "14:00")).toBe("2027-03-10T21:45:00.000Z");
});

test("a reminder allows for the clocks changing before its day", () => {
  expect(dueAt("2027-03-15", "09:00")).toBe("2027-03-15T15:45:00.000Z");
});
