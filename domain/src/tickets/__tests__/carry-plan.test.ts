import { expect, it } from "vitest";
import { carryPlan } from "../carry-plan";
import { toPlanItem } from "../../schedule/plan-entries";

const [FROM, TO] = ["2027-03-10", "2027-03-11"];
const ADDED = "2027-03-01T00:00:00.000Z";
const item = (title, date, start, rest = {}): any => {
  return { id: `${title}-${date}-${start}`, title, date, start, end: "23:00", type: "talk", cancelled: false, ...rest };
};
const stars = [item("Seals", FROM, "14:00"), item("Owls", FROM, "11:00")].map((each) => toPlanItem(each, ADDED));
const schedule = [
  item("Seals", TO, "10:00"),
  item("Seals", TO, "15:00"),
  item("Owls", TO, "11:00", { cancelled: true }),
];

it("takes each star to the nearest time of the same thing, and names those that are not on", () => {
  const carried = carryPlan({ items: stars, meetings: [] }, TO, schedule, { date: FROM, time: "09:00" });
  expect(carried.items).toMatchObject([{ scheduleItemId: `Seals-${TO}-15:00`, reminderId: `Seals-${TO}-15:00` }]);
  expect(carried.lost).toEqual(["Owls"]);
});

it("names the second of two stars when the new day has that thing only once", () => {
  const twice = [stars[0], toPlanItem(item("Seals", FROM, "16:00"), ADDED)];
  const carried = carryPlan({ items: twice, meetings: [] }, TO, schedule, { date: TO, time: "12:00" });
  expect([carried.items.length, carried.lost]).toEqual([1, ["Seals"]]);
});

it("stars nothing that has already begun", () => {
  expect(carryPlan({ items: stars, meetings: [] }, TO, schedule, { date: TO, time: "15:00" }).items).toEqual([]);
});

it("keeps a meeting's time and place, and a reminder that was off stays off", () => {
  const meeting = { id: "old", date: FROM, time: "12:00", note: "Lunch", position: { lat: 1, lng: 2 }, addedAt: ADDED };
  const plan = { items: [{ ...stars[0], reminderId: undefined }], meetings: [meeting] };
  const carried = carryPlan(plan, TO, schedule, { date: FROM, time: "09:00" });
  expect(carried.meetings).toEqual([{ ...meeting, id: `${TO},12:00,1,2`, date: TO }]);
  expect(carried.items[0].reminderId).toBeUndefined();
});
