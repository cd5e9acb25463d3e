import { expect, test } from "vitest";
import { eventsFrom, runsOn } from "../event-days";
import { createSpeciesSearch } from "../species-search";

const search = createSpeciesSearch([
  { commonName: "Ring-tailed lemur", group: "mammal" },
  { commonName: "Nēnē", group: "bird" },
  { commonName: "Bald eagle", group: "bird" },
]);
const names = (...args) => search(...args).map(({ commonName }) => commonName);

test("a species search forgives case, accents, spaces and word order", () => {
  expect(names(" NENE ")).toEqual(["Nēnē"]);
  expect(names("lemur ringtailed")).toEqual(["Ring-tailed lemur"]);
});

test("a group narrows the species, which come in alphabetical order", () => {
  expect(names("", "bird")).toEqual(["Bald eagle", "Nēnē"]);
  expect(names("lemur", "bird")).toEqual([]);
});

test("an event runs on every day from its first to its last", () => {
  const fair = { id: "fair", startDate: "2027-09-30", endDate: "2027-10-02" };
  const talk = { id: "talk", startDate: "2027-10-01", endDate: "2027-10-01" };
  const days = ["2027-09-29", "2027-09-30", "2027-10-01", "2027-10-02", "2027-10-03"];
  expect(days.map((day) => [fair, talk].filter((event) => runsOn(event, day)))).toEqual([
    [],
    [fair],
    [fair, talk],
    [fair],
    [],
  ]);
  expect(eventsFrom([talk, fair], "2027-09-29")).toEqual([fair, talk]);
});
