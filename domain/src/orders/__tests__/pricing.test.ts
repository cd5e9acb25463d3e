import { expect, test } from "vitest";
import { countTickets, formatMoney, priceLines, ticketTypesOnSale, totalMinor } from "../pricing";

const type = (id, order, priceMinor, rest = {}) => ({ id, name: id, order, priceMinor, active: true, ...rest });
const TYPES = [
  type("child", 2, 1500),
  type("adult", 1, 3000),
  type("summer", 3, 1400, { validFrom: "2027-07-10", validTo: "2027-07-26" }),
  type("retired", 4, 100, { active: false }),
];
const want = (quantities) => Object.entries(quantities).map(([ticketTypeId, qty]) => ({ ticketTypeId, qty }));

test("two adults and a child come to $75.00, in the price list's order", () => {
  const { lines, unavailableIds } = priceLines(want({ child: 1, adult: 2 }), TYPES, "2027-03-10");
  expect(lines.map(({ name, qty }) => [name, qty])).toEqual([
    ["adult", 2],
    ["child", 1],
  ]);
  expect([formatMoney(totalMinor(lines)), countTickets(lines), unavailableIds]).toEqual(["$75.00", 3, []]);
});

test.each([
  ["2027-07-09", false],
  ["2027-07-10", true],
  ["2027-07-26", true],
  ["2027-07-27", false],
])("a type's first and last days both count: for a visit on %s, on sale is %s", (date, onSale) => {
  expect(ticketTypesOnSale(TYPES, date).some(({ id }) => id === "summer")).toBe(onSale);
});

test("what is unknown, retired or out of season is named and not priced, unless none of it is wanted", () => {
  const priced = priceLines(want({ ghost: 1, retired: 1, summer: 1, gone: 0, adult: 0 }), TYPES, "2027-03-10");
  expect(priced).toEqual({ lines: [], unavailableIds: ["ghost", "retired", "summer"] });
});

test("money keeps its cents and groups its thousands", () => {
  expect([0, 5, 1999, 123_456].map(formatMoney)).toEqual(["$0.00", "$0.05", "$19.99", "$1,234.56"]);
});
