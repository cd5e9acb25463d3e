import { randomUUID } from "node:crypto";
import { Readable } from "node:stream";
import { parse } from "csv-parse/sync";
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from "vitest";
import { ordersApi, TICKET_PARK } from "../../__tests__/support/purchases";
import { runCommand } from "../../__tests__/support/run-command";
import { sendWebhook, type StripeFake, startStripeFake } from "../../__tests__/support/stripe-fake";
import { asStaff, startTestServer, type TestServer } from "../../__tests__/support/test-server";
import { createStripeProcessor } from "../../payments/stripe-processor";

let stripe: StripeFake;
let server: TestServer;
beforeAll(async () => {
  stripe = await startStripeFake();
  server = await startTestServer({ park: TICKET_PARK, processor: createStripeProcessor(stripe.settings()) });
});
afterAll(() => Promise.all([server.stop(), stripe.stop()]));
afterEach(() => {
  stripe.interfereWith();
  stripe.account.refundOutcome = "succeeded";
  stripe.account.events.length = 0;
  vi.restoreAllMocks();
});

const run = (...args: string[]) => runCommand([...args, "--server", server.url]);
const post = (url: string, payload: object) => server.app.inject({ method: "POST", url, payload, headers: asStaff });
const buy = (overrides = {}) => ordersApi(server.app).buy({ paymentToken: "pm_card_visa", ...overrides });
const stored = (order) => server.context.orders.store.find(order.id);
const scan = async (order) => (await post("/gate/scans", { id: randomUUID(), ticket: order.codePayload })).json();
const paymentOf = (order) => stripe.account.charges.find(({ metadata }) => metadata.order_number === order.orderNumber);
const refundsOf = (order) => stripe.account.refundsOf(paymentOf(order).id);
const amountsOf = (order) => refundsOf(order).flatMap(({ status, amount }) => (status === "failed" ? [] : amount));
const refundPart = (order, tickets: string) => run("refund", order.orderNumber, "--tickets", tickets);
const askForOne = ({ orderNumber }, ticketTypeId: string) =>
  post("/staff/refunds", { orderNumber, tickets: [{ ticketTypeId, refundedQty: 1 }] });
const sweep = async (order) => server.context.orders.settlement.returnMoney(await stored(order));

async function deliverWebhooks() {
  for (const event of stripe.account.events.splice(0)) await sendWebhook(server.url, event);
}

function failRefundsAt(phase: string) {
  stripe.interfereWith((call) => (call.name === "refund" && call.phase === phase ? "error" : undefined));
}

function typeAtTerminal(answer: string) {
  vi.spyOn(process, "stdin", "get").mockReturnValue(Object.assign(Readable.from([`${answer}\n`]), { isTTY: true }));
  return vi.spyOn(process.stderr, "write").mockReturnValue(true);
}

describe("a part refund", () => {
  it("returns that ticket's price, leaves the others valid, and can be followed by the rest", async () => {
    const order = await buy();
    expect((await refundPart(order, "Child=1")).stdout).toBe(
      `Order ${order.orderNumber}: 1 Child ($15.00) is refunded.\nStill valid: 2 Adult.\n`,
    );
    expect((await refundPart(order, "child=1")).stderr).toContain("no Child left to refund");
    expect(await scan(order)).toMatchObject({ result: "admit", people: 2 });
    await run("refund", order.orderNumber);
    expect(amountsOf(order)).toEqual([1500, 6000]);
  });

  it("makes the order refunded when it takes the last ticket", async () => {
    const order = await buy();
    await refundPart(order, "adult=1");
    expect((await refundPart(order, "adult=1,child=1")).stdout).toContain("No ticket is left");
    expect([(await stored(order)).status, amountsOf(order)]).toEqual(["refunded", [3000, 4500]]);
  });

  it("moves no money for a free ticket, and keeps one valid when all the money has gone back", async () => {
    const lines = [
      { ticketTypeId: "adult", qty: 1 },
      { ticketTypeId: "infant", qty: 2 },
    ];
    const order = await buy({ lines, expectedTotalMinor: 3000 });
    expect(await refundPart(order, "infant=1")).toMatchObject({ exitCode: 0 });
    expect(amountsOf(order)).toEqual([]);
    await refundPart(order, "adult=1");
    await deliverWebhooks();
    expect([amountsOf(order), (await scan(order)).people]).toEqual([[3000], 1]);
  });

  it("refuses what the order does not have, and a request that it does not understand", async () => {
    const order = await buy();
    for (const tickets of ["adult=3", "senior=1", "child", "child=0", "child=1.5", "adult=1,adult=1", ""]) {
      expect((await refundPart(order, tickets)).exitCode).toBe(1);
    }
    expect((await askForOne(order, "senior")).statusCode).toBe(422);
    expect((await post("/staff/refunds", { orderNumber: order.orderNumber, ticket: [] })).statusCode).toBe(400);
    expect(amountsOf(order)).toEqual([]);
  });

  it("returns each ticket's money once when many ask at the same time", async () => {
    const order = await buy();
    await Promise.all(["child", "adult", "child", "adult", "child"].map((type) => askForOne(order, type)));
    await askForOne(order, "child");
    expect(stripe.account.refundedOf(paymentOf(order).id)).toBe(4500);
    expect(await stored(order)).toMatchObject({ refundStatus: "succeeded", returnedMinor: 4500 });
  });

  it.each(["before", "after"])("is made once if Stripe fails %s it and then forgets its key", async (phase) => {
    const order = await buy();
    failRefundsAt(phase);
    expect((await refundPart(order, "adult=1")).stdout).toContain("will be refunded");
    stripe.interfereWith();
    stripe.forgetKeys();
    expect((await refundPart(order, "adult=1")).stdout).toContain("Still valid: 1 Adult, 1 Child");
    expect(amountsOf(order)).toEqual([3000]);
  });

  it("is made once when the command's answer is lost", async () => {
    const order = await buy();
    const send = fetch;
    vi.spyOn(globalThis, "fetch")
      .mockImplementationOnce(send)
      .mockImplementationOnce((...request) => send(...request).then(() => Promise.reject()));
    expect((await refundPart(order, "adult=1")).stdout).toContain("Still valid: 1 Adult, 1 Child");
    expect(amountsOf(order)).toEqual([3000]);
  });

  it("can be tried again after a refusal and after the bank sends it back, and voids no more", async () => {
    const order = await buy();
    stripe.account.refundOutcome = "disputed";
    expect((await refundPart(order, "adult=1")).exitCode).toBe(1);
    stripe.account.refundOutcome = "pending";
    expect((await refundPart(order, "adult=1")).stdout).toContain("is being refunded");
    stripe.account.finishRefund(refundsOf(order)[0], "failed");
    await deliverWebhooks();
    stripe.account.refundOutcome = "succeeded";
    expect((await refundPart(order, "adult=1")).stdout).toContain("is refunded.\nStill valid: 1 Adult, 1 Child");
    expect(amountsOf(order)).toEqual([3000]);
  });

  it("adds to an earlier dashboard refund, and counts one that is made while it is owed", async () => {
    const order = await buy();
    // No webhook comes, as for an order that was part-refunded before the park kept these figures.
    stripe.account.refund(paymentOf(order).id, 500);
    await refundPart(order, "child=1");
    failRefundsAt("before");
    await refundPart(order, "adult=1");
    stripe.interfereWith();
    stripe.account.refund(paymentOf(order).id, 3000);
    expect(await sweep(order)).toMatchObject({ status: "paid", refundStatus: "succeeded" });
    expect(amountsOf(order)).toEqual([500, 1500, 3000]);
  });

  it("is seen to fail even if the order moves while Stripe is asked", async () => {
    const order = await buy();
    await refundPart(order, "child=1");
    stripe.account.events.length = 0;
    stripe.account.finishRefund(refundsOf(order)[0], "failed");
    stripe.interfereWith(async () => void (await post(`/orders/${order.id}/move`, { visitDate: "2027-06-17" })));
    await deliverWebhooks();
    expect(await stored(order)).toMatchObject({ visitDate: "2027-06-17", refundStatus: "failed", returnedMinor: 0 });
  });
});

describe("at a terminal, a refund", () => {
  it("says that the party has entered, and goes ahead only on a yes", async () => {
    const order = await buy();
    await scan(order);
    const prompt = typeAtTerminal("no");
    expect(await run("refund", order.orderNumber)).toMatchObject({
      stdout: expect.stringContaining("3 people already entered"),
      stderr: "Nothing was refunded.\n",
    });
    expect(prompt.mock.calls.join()).toContain("returns $75.00");
    expect(amountsOf(order)).toEqual([]);

    await run("refund", order.orderNumber, "--tickets", "child=1", "--yes");
    typeAtTerminal("yes");
    await run("refund", order.orderNumber);
    expect(amountsOf(order)).toEqual([1500, 6000]);
  });
});

describe("a day's refund", () => {
  it("needs --yes in a script, reports failures, and finishes when it is run again", async () => {
    const visitDate = "2027-07-05";
    const orders = [await buy({ visitDate }), await buy({ visitDate })];
    await refundPart(orders[0], "child=1");
    expect(await run("refund", "--date", visitDate)).toMatchObject({
      exitCode: 1,
      stdout: "To refund for Monday, July 5, 2027: 2 orders, $135.00.\n",
    });
    expect((await stored(orders[1])).status).toBe("paid");

    stripe.account.refundOutcome = "disputed";
    expect(await run("refund", "--date", visitDate, "--yes")).toMatchObject({
      exitCode: 1,
      stdout: expect.stringContaining("Refunded: 1 order, $15.00 (1 in part)\nNot returned: 2 orders, $135.00"),
    });
    stripe.account.refundOutcome = "succeeded";
    expect((await run("refund", "--date", visitDate, "--yes")).stdout).toContain(
      "Refunded: 2 orders, $150.00\nPending",
    );
    expect(await run("refund", "--date", visitDate, "--yes")).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining("No order is left"),
    });
    expect(orders.map(amountsOf)).toEqual([[1500, 6000], [7500]]);
  });

  it("leaves an order that the office has moved to another day", async () => {
    const order = await buy({ visitDate: "2027-07-06" });
    expect((await run("move", order.orderNumber, "2027-06-20")).stderr).toContain("not on sale");
    expect((await run("move", order.orderNumber, "2027-07-07")).stdout).toContain("now for Wednesday, July 7, 2027");
    const response = await post("/staff/refunds", { orderNumber: order.orderNumber, withDay: "2027-07-06" });
    expect([response.json().code, (await stored(order)).status]).toEqual(["order_moved", "paid"]);
  });
});

describe("orders", () => {
  it("totals money that is kept, returned and not returned apart, and exports each", async () => {
    const visitDate = "2027-07-08";
    await refundPart(await buy({ visitDate }), "child=1");
    stripe.account.refundOutcome = "pending";
    await refundPart(await buy({ visitDate }), "adult=1");
    stripe.account.refundOutcome = "disputed";
    await run("refund", (await buy({ visitDate })).orderNumber);

    expect((await run("orders", visitDate)).stdout).toContain(`
Paid: 2 orders, $105.00
  3 Adult
  1 Child
Refunded: 1 order, $15.00 (1 in part)
Not returned: 2 orders, $105.00
  on its way: 1 order, $30.00
  refund failed: 1 order, $75.00
`);
    const [heading, ...rows] = parse((await run("orders", visitDate, "--csv")).stdout, { bom: true });
    expect(heading.join()).toBe(
      "orderNumber,status,refundStatus,visitDate,tickets,people,entered,total,buyerName,buyerEmail,createdAt,paymentId," +
        "refundedTickets,returned,notReturned",
    );
    expect(rows.map((row) => row.slice(-3).join(" | ")).sort()).toEqual([
      "1 Adult | 0.00 | 30.00",
      "1 Child | 15.00 | 0.00",
      "2 Adult, 1 Child | 0.00 | 75.00",
    ]);
  });

  it("finds a buyer by any part of their name, however it is typed", async () => {
    const { orderNumber } = await buy({ buyer: { name: "Zoë O’Brien Martínez", email: "zoe@example.org" } });
    for (const words of [["Martinez"], ["MARTÍNEZ", "zoe"], ["o'brien"]]) {
      expect((await run("orders", ...words)).stdout).toContain(orderNumber);
    }
    expect((await run("orders", "Zoe Smith")).stdout).toBe("No orders found.\n");
    expect((await run("orders", "%")).exitCode).toBe(1);
  });
});

describe("forget", () => {
  it("erases a person everywhere, and leaves a ticket that admits and that no address finds", async () => {
    const email = "Grace@bücher.example";
    const [order, other] = [await buy({ buyer: { name: "Grace Hopper", email } }), await buy()];
    await post("/subscriptions", { email, firstName: "Grace", consent: true });
    const find = async (email: string) =>
      (await post("/tickets/find", { orderNumber: order.orderNumber, email })).statusCode;

    expect((await run("forget", email)).stderr).toContain("Nothing was erased");
    expect(await find(email)).toBe(200);
    expect((await run("forget", "grace@xn--bcher-kva.example", "--yes")).stdout).toContain(
      "1 order and 1 subscription",
    );
    expect((await run("forget", email, "--yes")).stdout).toContain("No order or subscription");

    const { rows } = await server.db.execute("select o::text from orders o union select s::text from subscribers s");
    expect(JSON.stringify(rows)).not.toMatch(/grace|hopper/i);
    expect([await find(email), await find(""), await find(" ")]).toEqual([404, 404, 404]);
    expect(await scan(order)).toMatchObject({ result: "admit", people: 3 });
    expect((await run("orders", order.orderNumber)).stdout).toMatch(/\$75\.00 .*\(erased\)/);
    expect((await stored(other)).buyerName).toBe("Ada Lovelace");
  });
});
