import { expect, it } from "vitest";
import { expandCapacities } from "../../../content/park-calendar";
import { problemsIn, read } from "../../__tests__/support/read-fixture";

const hours = (...rows: string[]) => ({ "hours.csv": ["from,to,openTime,closeTime,Capacity", ...rows].join("\n") });
const tickets = (...rows: string[]) => ({
  "tickets.csv": [
    "id,name,price,active,Entry From,Requires",
    ...rows,
    "adult,Adult,30,,,",
    "over-65,Senior,24,no,,",
  ].join("\n"),
});

it("keeps a day's capacity under later hours, until a row gives another or lifts it", async () => {
  const { source } = await read(
    hours(
      ',,9am,5pm,"1,200"',
      "7/1/2027,7/31/2027,9am,7pm,",
      "7/2/2027,7/2/2027,9am,7pm,0",
      "7/3/2027,7/3/2027,9am,7pm,Unlimited",
    ),
  );
  const { days } = expandCapacities(source, "2027-06-15");
  expect(["06-30", "07-01", "07-02", "07-03"].map((day) => days[`2027-${day}`])).toEqual([1200, 1200, 0, undefined]);
});

it("does not close a day that someone meant to limit", async () => {
  expect(await problemsIn(hours(",,9am,5pm,", "7/4/2027,7/4/2027,,,500"))).toContain(
    'row 3, capacity: "500" is on a row with no times, which closes the park.',
  );
});

it.each(["adult|over-65", "ADULT | Over 65", "Adult or Senior", '"adult, senior, Adult"'])(
  "reads requires %j",
  async (cell) => {
    const { source } = await read(tickets(`baby,Baby,0,,,${cell}`));
    expect(source.ticketTypes.map(({ requires }) => requires)).toEqual([["adult", "over-65"], undefined, undefined]);
  },
);

it.each([
  ["adlt", 'row 2, requires: "adlt" is not a ticket type in this file. Did you mean "adult"?'],
  ["adult|Baby", '"Baby" is this ticket itself.'],
  ["Adult", '"Adult" could be "adult" or "member".'],
])("refuses requires %j", async (cell, message) => {
  expect(await problemsIn(tickets(`baby,Baby,0,,,${cell}`, "member,Adult,20,,,"))).toContain(message);
});

it("warns of a ticket that nobody can buy, or enter on", async () => {
  const { warnings } = await read({ ...hours(",,9am,5pm,"), ...tickets("baby,Baby,0,,,senior", "late,Late,9,,5 PM,") });
  expect(warnings).toEqual([
    expect.stringContaining("row 2, requires names only tickets that are not active"),
    expect.stringContaining('row 3, id: "late" has an entryFrom that is not before closing on Jun 15, 2027'),
  ]);
});
