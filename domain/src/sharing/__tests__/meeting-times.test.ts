import { describe, expect, it } from "vitest";
import { meetingDays } from "../meeting-times";

const openDays = [
  { date: "2027-06-05", open: true, openTime: "09:00", closeTime: "17:00" },
  { date: "2027-06-06", open: false, openTime: null, closeTime: null },
  { date: "2027-06-07", open: true, openTime: "10:10", closeTime: "10:30" },
] as const;

describe("the times offered for a meeting", () => {
  it("are the quarter hours still to come while the park is open", () => {
    expect(meetingDays(openDays, { date: "2027-06-05", time: "16:30" })).toEqual([
      { date: "2027-06-05", times: ["16:45", "17:00"] },
      { date: "2027-06-07", times: ["10:15", "10:30"] },
    ]);
  });

  it("are not limited in a park that lists no hours", () => {
    expect(meetingDays([], { date: "2027-06-05", time: "23:31" })[0]).toEqual({ date: "2027-06-05", times: ["23:45"] });
  });
});
