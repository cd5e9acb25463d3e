import fc from "fast-check";
import { expect, it } from "vitest";
import { calendarDay, date, entryFrom, time, weekdays } from "../calendar-cells";
import { capacity, minutes, price, yesOrNo } from "../cells";

const cells = { calendarDay, date, time, weekdays, minutes, price, yesOrNo, capacity, entryFrom };

it.each([
  ["date", "2027-03-04", "2027-03-04"],
  ["date", "2027/3/4", "2027-03-04"],
  ["date", "2027-03-04 00:00:00", "2027-03-04"],
  ["date", "6/30/2027", "2027-06-30"],
  ["date", "30.06.2027", "2027-06-30"],
  ["date", "03/04/2027", "2027-03-04"],
  ["date", "3/4/27", "2027-03-04"],
  ["date", "4-Mar-27", "2027-03-04"],
  ["date", "Thursday, March 4, 2027", "2027-03-04"],
  ["date", "March 4, 2027", "2027-03-04"],
  ["date", "04-Mar-2027", "2027-03-04"],
  ["calendarDay", "02-29", "02-29"],
  ["calendarDay", "1-Jun", "06-01"],
  ["calendarDay", "Every June 1", "06-01"],
  ["calendarDay", "6/1/2027", "2027-06-01"],
  ["calendarDay", "2027-06-01", "2027-06-01"],
  ["time", "9:00", "09:00"],
  ["time", "05:30", "05:30"],
  ["time", "14:30:00", "14:30"],
  ["time", "2:30:00 PM", "14:30"],
  ["time", "12:15\u202Fa.m.", "00:15"],
  ["time", "9am", "09:00"],
  ["weekdays", "sat | Sunday", [0, 6]],
  ["weekdays", "Fri-Mon, Wed", [0, 1, 3, 5, 6]],
  ["weekdays", "Monday to Friday", [1, 2, 3, 4, 5]],
  ["weekdays", "Weekends", [0, 6]],
  ["weekdays", "Daily", []],
  ["minutes", "25 min", 25],
  ["price", "$30", 3000],
  ["price", "19,9", 1990],
  ["price", "$1,200.00", 120000],
  ["price", "15.00 USD", 1500],
  ["yesOrNo", "TRUE", true],
  ["yesOrNo", "No", false],
  ["capacity", "1,200", 1200],
  ["capacity", "1\u00A0200", 1200],
  ["capacity", "1200.00", 1200],
  ["capacity", "0", 0],
  ["capacity", "No limit", null],
  ["entryFrom", "3 PM", { time: "15:00" }],
  ["entryFrom", "3 hours before closing", { minutesBeforeClosing: 180 }],
  ["entryFrom", "90 minutes before close", { minutesBeforeClosing: 90 }],
  ["entryFrom", "1.5 Hours Before Closing", { minutesBeforeClosing: 90 }],
  ["entryFrom", "2 hr 15 min before closing time", { minutesBeforeClosing: 135 }],
])("reads the %s %j", (kind, written, value) => {
  expect(cells[kind].parse(written)).toEqual(value);
});

it.each([
  ["date", "3.4.2027", "Write either 2027-03-04 or 2027-04-03"],
  ["date", "30/06/2027", "has its day before its month"],
  ["date", "3/24/1927", "is not a date"],
  ["date", "2027-02-30", "is not a date"],
  ["date", "46450", "Format the cell as a date"],
  ["calendarDay", "3/4", "every June 30"],
  ["calendarDay", "30-06", "is not a date"],
  ["time", "2:30", "Add AM or PM"],
  ["time", "24:00", "Write 23:59"],
  ["time", "14:30 AM", "is not a time"],
  ["time", "0.375", "Format the cell as a time"],
  ["weekdays", "T", "is not a weekday"],
  ["minutes", "1.5", "whole number"],
  ["price", "1,200", "is not a price"],
  ["price", "1.234", "is not a price"],
  ["price", "-5", "is not a price"],
  ["price", "€30", "is not a price"],
  ["yesOrNo", "maybe", "true or false"],
  ["capacity", "1.200", "has a point in it"],
  ["capacity", "12,50", "is not a whole number"],
  ["capacity", "-1", "is not a whole number"],
  ["capacity", "none", '0 to sell none, or "unlimited"'],
  ["capacity", "99999999999", "is over 9,999,999"],
  ["entryFrom", "3:00", "Add AM or PM"],
  ["entryFrom", "3 hours", "3 hours before closing"],
  ["entryFrom", "3 before closing", "does not give hours or minutes"],
  ["entryFrom", "0 minutes before closing", "at least 1 minute"],
  ["entryFrom", "90 hours before closing", "less than 24 hours"],
])("refuses the %s %j", (kind, written, message) => {
  expect(cells[kind].safeParse(written).error?.issues[0].message).toContain(message);
});

it("reads every price to the exact cent", () => {
  const exact = fc.property(fc.nat(999_999), (cents) => price.parse((cents / 100).toFixed(2)) === cents);
  fc.assert(exact, { seed: 1 });
});
