import { expect, test } from "vitest";
import { orderAnswerSchema, tolerantOrderAnswerSchema } from "../order-schema";

const order = {
  id: "97484d8a-68a3-47e9-abb9-0889c6e76350",
  orderNumber: "WMR7-P949",
  status: "failed",
  totalMinor: 3000,
  visitDate: "2027-03-10",
  lines: [],
  codePayload: null,
};

test.each([{ reason: "card_frozen" }, { nextAction: { type: "redirect", url: "https://bank.example" } }])(
  "the app reads an order without a newer server's %j, which the server's own schema refuses",
  (unknown) => {
    expect(tolerantOrderAnswerSchema.parse({ ...order, ...unknown })).toEqual(order);
    expect(orderAnswerSchema.safeParse({ ...order, ...unknown }).success).toBe(false);
  },
);

test("the app keeps a reason and a next step that it knows, and never guesses a status", () => {
  const known = { ...order, reason: "expired_card", nextAction: { type: "authenticate", clientSecret: "secret" } };
  expect(tolerantOrderAnswerSchema.parse(known)).toEqual(known);
  expect(tolerantOrderAnswerSchema.safeParse({ ...order, status: "disputed" }).success).toBe(false);
});
