import fc from "fast-check";
import { expect, it } from "vitest";
import { followTicket, takeShare, toHeldTicket } from "../held-ticket";
import { advance } from "../purchase-machine";
import { EMPTY_BASKET } from "../purchase-schema";
import { canChangeDate } from "../visit-days";

const WINDOW = { id: "window", inFront: true };
const adults = { ticketTypeId: "adult", name: "Adult", qty: 2, priceMinor: 3000 };
const base = { id: "order", orderNumber: "ABCD-2345", status: "paid", totalMinor: 6000, codePayload: "code" };
const HISTORY: any[] = [
  { visitDate: "2027-03-10", lines: [adults] },
  { visitDate: "2027-03-11", lines: [adults] },
  { visitDate: "2027-03-11", lines: [{ ...adults, refundedQty: 1 }] },
  { visitDate: "2027-03-10", lines: [{ ...adults, refundedQty: 1 }] },
  { visitDate: "2027-03-10", lines: [{ ...adults, refundedQty: 1 }], status: "refunded" },
].map((state, index) => ({ ...base, ...state, revision: index + 1 }));
const BUYER = { buyerName: "Test Buyer", createdAt: "2027-03-01T00:00:00.000Z" };

it("ends on the newest answer, in whatever order and by whichever route the answers come", () => {
  const arrival = fc.record({ index: fc.nat(HISTORY.length - 1), byFinding: fc.boolean() });
  const property = fc.property(fc.array(arrival, { minLength: 1 }), (arrivals) => {
    // As 0.2.0 stored it, with no revision.
    let purchase = { basket: EMPTY_BASKET, orders: [{ ...HISTORY[0], ...BUYER, revision: undefined }] };
    for (const { index, byFinding } of arrivals) {
      const event: any = byFinding
        ? { type: "found", order: { ...HISTORY[index], ...BUYER }, email: "buyer@example.com" }
        : { type: "answered", answers: [HISTORY[index]] };
      purchase = advance(purchase, event, WINDOW);
    }
    expect(purchase.orders).toMatchObject([HISTORY[Math.max(...arrivals.map(({ index }) => index))]]);
    expect(purchase.orders[0].announceIn).toBeUndefined();
  });
  fc.assert(property, { seed: 20270311, numRuns: 300 });
});

it("has a friend's copy end on the newest answer too", () => {
  const shared = { kind: "ticket", ...HISTORY[0] };
  const property = fc.property(fc.array(fc.nat(HISTORY.length - 1), { minLength: 1 }), (indexes) => {
    const followed = indexes.reduce((ticket, index) => followTicket(ticket, HISTORY[index]), shared);
    expect(toHeldTicket(followed)).toEqual(HISTORY[Math.max(...indexes)]);
  });
  fc.assert(property, { seed: 20270311 });
});

it("takes a newer link to a friend's ticket, and never an older one", () => {
  const link = (index) => ({ kind: "ticket", ...HISTORY[index] });
  const moved = followTicket(link(0), HISTORY[1]);
  expect(toHeldTicket(takeShare(moved, link(0))).visitDate).toBe("2027-03-11");
  expect(toHeldTicket(takeShare(moved, { ...link(0), revision: undefined })).visitDate).toBe("2027-03-11");
  expect(toHeldTicket(takeShare(moved, link(3))).visitDate).toBe("2027-03-10");
});

it.each([
  [{}, "2027-03-10", true],
  [{}, "2027-03-11", false],
  [{ dayClosed: true }, "2027-09-01", true],
  [{ entered: true }, "2027-03-10", false],
  [{ status: "refunded" }, "2027-03-09", false],
])("an order for March 10 with %o can change its date on %s: %s", (state, today, allowed) => {
  expect(canChangeDate({ ...HISTORY[0], ...state }, today)).toBe(allowed);
});
