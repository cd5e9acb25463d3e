import { APP_RETURN_URL } from "@park/domain/orders/order-schema";
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { ordersApi, purchase, TICKET_PARK } from "../../__tests__/support/purchases";
import { runCommand } from "../../__tests__/support/run-command";
import { REVOKED_KEY, sendWebhook, type StripeFake, startStripeFake } from "../../__tests__/support/stripe-fake";
import { startTestServer, TEST_NOW, type TestServer } from "../../__tests__/support/test-server";
import { BULK_PAYMENTS_PER_SECOND, waitForBulkTurn } from "../bulk-pace";
import { createStripeProcessor } from "../stripe-processor";

const VISA = "pm_card_visa";
const SECURE = "pm_card_threeDSecure2Required";

let stripe: StripeFake;
let server: TestServer;
let api: ReturnType<typeof ordersApi>;
let clock = Date.parse(TEST_NOW);

beforeAll(async () => {
  stripe = await startStripeFake();
  const processor = createStripeProcessor(stripe.settings());
  server = await startTestServer({ park: TICKET_PARK, processor, standIn: undefined });
  api = ordersApi(server.app);
});
afterAll(() => Promise.all([server.stop(), stripe.stop()]));
afterEach(() => {
  stripe.interfereWith();
  stripe.account.refundOutcome = "succeeded";
  stripe.account.canCharge = true;
  stripe.account.events.length = 0;
});

const belongsTo = (order) => (intent) => intent.metadata.order_number === order.orderNumber;
const intentOf = (order) => [...stripe.account.intents.values()].findLast(belongsTo(order));
const chargesOf = (order) => stripe.account.charges.filter(belongsTo(order));
const refundsOf = (order) => stripe.account.refundsOf(intentOf(order).id);
/** Unlike GET /orders/:id, this does not ask Stripe. */
const stored = (order) => server.context.orders.store.find(order.id);
const refund = (order) => runCommand(["refund", order.orderNumber, "--server", server.url]);

/** Checks that the last refusal in the log has these fields, and the id of the request that Stripe refused. */
function expectRefusalLogged(fields: object, { logs } = server) {
  const { requestId } = stripe.exchanges.findLast(({ statusCode }) => statusCode !== 200);
  const line = logs.findLast((line) => line.includes("the card processor refused a request"));
  expect(JSON.parse(line)).toMatchObject({ ...fields, requestId });
}

function failAt(name: string, phase: string) {
  stripe.interfereWith((call) => (call.name === name && call.phase === phase ? "error" : undefined));
}

async function sweepAfter(minutes: number) {
  clock += minutes * 60_000;
  server.setNow(new Date(clock).toISOString());
  await server.context.orders.sweep();
}

/** Sweeps each time that the order is due, and returns the minutes between those times. */
async function waitsBetweenSweeps(order, count: number) {
  const waits = [];
  while (waits.length < count) {
    waits.push(((await stored(order)).sweepAt.getTime() - clock) / 60_000);
    await sweepAfter(waits.at(-1));
  }
  return waits;
}

async function deliverBackwardsTwice() {
  const events = stripe.account.events.splice(0).reverse();
  for (const event of [...events, ...events]) expect((await sendWebhook(server.url, event)).status).toBe(204);
}

describe("paying", () => {
  it("tells the app to use Stripe, and has no stand-in routes", async () => {
    const { parkInfo } = (await server.app.inject("/content/sync")).json();
    expect(parkInfo.payment).toEqual({ processor: "stripe", publishableKey: "pk_test_fake" });
    expect((await server.app.inject({ method: "PUT", url: "/stand-in", payload: {} })).statusCode).toBe(404);
    expect(await api.buy({ paymentToken: "test-ok" })).toMatchObject({ status: "failed" });
  });

  it("sends a receipt that names the order number, and keeps the order's secrets from Stripe", async () => {
    const order = await api.buy({ paymentToken: VISA });
    expect(order.status).toBe("paid");
    expect(chargesOf(order)).toMatchObject([
      {
        amount: 7500,
        receipt_email: "ada@example.org",
        description: `Ticket Park tickets for Tuesday, June 15, 2027, order ${order.orderNumber}. To get them on any phone, enter this number under "Find my tickets": ${server.url}/my-tickets/find`,
      },
    ]);
    expect(JSON.stringify(intentOf(order))).not.toContain(order.id);
  });

  it.each([
    ["pm_card_visa_chargeDeclined", "card_declined"],
    ["pm_card_visa_chargeDeclinedStolenCard", "card_declined"],
    ["pm_card_visa_chargeDeclinedInsufficientFunds", "insufficient_funds"],
    ["pm_card_chargeDeclinedExpiredCard", "expired_card"],
    ["pm_card_chargeDeclinedIncorrectCvc", "incorrect_details"],
  ])("fails %s as %s, and cancels its intent", async (paymentToken, reason) => {
    const order = await api.buy({ paymentToken });
    expect(order).toMatchObject({ status: "failed", reason });
    expect(intentOf(order).status).toBe("canceled");
  });

  it.each([
    ["tom&ann@example.org", "tom&ann@example.org"],
    ["ann@Bücher.example", "ann@xn--bcher-kva.example"],
  ])("sends the receipt for %s to %s", async (email, receipt_email) => {
    const order = await api.buy({ paymentToken: VISA, buyer: { name: "Ann", email } });
    expect(chargesOf(order)).toMatchObject([{ receipt_email }]);
  });

  it("leaves Stripe out of a free order, and refuses a total under its minimum", async () => {
    const free = await api.buy({ lines: [{ ticketTypeId: "infant", qty: 1 }], expectedTotalMinor: 0 });
    expect([free.status, intentOf(free)]).toEqual(["paid", undefined]);
    expect(await api.buy({ lines: [{ ticketTypeId: "token", qty: 1 }], expectedTotalMinor: 25 })).toEqual({
      code: "invalid",
      message: "Card payments start at $0.50.",
    });
  });
});

describe("when Stripe refuses a request, and not the card", () => {
  const NEUTRAL = { status: "failed", reason: "cancelled" };

  it("a card made with another account's key fails the order neutrally, and never trips the brake", async () => {
    for (let buyer = 0; buyer < 11; buyer++) {
      const order = (await api.post(purchase({ paymentToken: "pm_of_another_account" }), "203.0.113.1")).json();
      expect(order).toMatchObject(NEUTRAL);
      expect(intentOf(order).status).toBe("canceled");
      expectRefusalLogged({ code: "resource_missing", param: "payment_method", paymentId: intentOf(order).id });
    }
  });

  it("an account that cannot charge yet fails the order at once", async () => {
    stripe.account.canCharge = false;
    expect(await api.buy({ paymentToken: VISA })).toMatchObject(NEUTRAL);
    expectRefusalLogged({ code: "testmode_charges_only" });
  });

  it("a wrong secret key fails a new order, and leaves one that may yet charge pending", async () => {
    const processor = createStripeProcessor(stripe.settings(REVOKED_KEY));
    const other = await startTestServer({ db: server.db, processor });
    onTestFinished(other.stop);
    expect(await ordersApi(other.app).buy({ paymentToken: VISA })).toMatchObject(NEUTRAL);
    expectRefusalLogged({ type: "StripeAuthenticationError" }, other);

    const { id } = await api.buy({ paymentToken: SECURE });
    expect((await ordersApi(other.app).cancel(id)).status).toBe("pending");
    expect((await api.cancel(id)).status).toBe("failed");
  });
});

describe("3-D Secure", () => {
  it("returns to the app only for a phone that asks, and to no other address", async () => {
    const returnUrlSentFor = async (returnUrl?: string) => {
      await api.buy({ paymentToken: VISA, returnUrl });
      return stripe.exchanges.at(-1).params.get("return_url");
    };
    expect(await returnUrlSentFor(APP_RETURN_URL)).toBe("wildlifepark://safepay");
    expect(await returnUrlSentFor()).toBeNull();
    expect(await api.buy({ paymentToken: SECURE, returnUrl: "https://example.org" })).toMatchObject({
      code: "invalid",
    });
  });

  it.each([
    [true, { status: "paid" }],
    [false, { status: "failed", reason: "authentication_failed" }],
  ])("stays pending until the bank answers %s", async (passes, outcome) => {
    const order = await api.buy({ paymentToken: SECURE });
    expect(order).toMatchObject({ status: "pending", codePayload: null, nextAction: { type: "authenticate" } });
    expect(await api.get(order.id)).toEqual(order);

    stripe.account.authenticate(order.nextAction.clientSecret, passes);
    expect(await api.get(order.id)).toMatchObject(outcome);
  });

  it("cannot charge once the buyer has cancelled, and cannot be cancelled once it has charged", async () => {
    const [early, late] = [await api.buy({ paymentToken: SECURE }), await api.buy({ paymentToken: SECURE })];
    expect(await api.cancel(early.id)).toMatchObject({ status: "failed", reason: "cancelled" });
    for (const order of [early, late]) stripe.account.authenticate(order.nextAction.clientSecret, true);
    expect(await api.cancel(late.id)).toMatchObject({ status: "paid" });
    expect(chargesOf(early)).toEqual([]);
  });

  it("is given fifteen minutes, and then swept", async () => {
    const order = await api.buy({ paymentToken: SECURE });
    expect(await waitsBetweenSweeps(order, 3)).toEqual([1, 1, 1]);
    await sweepAfter(11);
    expect((await stored(order)).status).toBe("pending");
    await sweepAfter(1);
    expect([(await stored(order)).status, intentOf(order).status]).toEqual(["failed", "canceled"]);
  });
});

describe("when Stripe does not answer", () => {
  const STEPS = [
    ["create", "before", "failed"],
    ["create", "after", "failed"],
    ["confirm", "before", "failed"],
    ["confirm", "after", "paid"],
  ];

  it.each(STEPS)("at %s (%s), the order stays pending until the sweep finds it %s", async (name, phase, status) => {
    failAt(name, phase);
    const order = await api.buy({ paymentToken: VISA });
    expect(order.status).toBe("pending");
    stripe.interfereWith();
    await sweepAfter(1);
    expect((await stored(order)).status).toBe(status);
    expect(chargesOf(order)).toHaveLength(status === "paid" ? 1 : 0);
  });

  it.each(STEPS)("at %s (%s), sending the order again pays once", async (name, phase) => {
    const request = purchase({ paymentToken: VISA });
    failAt(name, phase);
    await api.post(request);
    stripe.interfereWith();
    const order = (await api.post(request)).json();
    expect([order.status, chargesOf(order).length]).toEqual(["paid", 1]);
  });

  it("a declined order is not called failed before its intent is cancelled", async () => {
    failAt("cancel", "before");
    const order = await api.buy({ paymentToken: "pm_card_chargeDeclinedExpiredCard" });
    await sweepAfter(60);
    expect((await api.cancel(order.id)).status).toBe("pending");
    stripe.interfereWith();
    expect(await api.get(order.id)).toMatchObject({ status: "failed", reason: "expired_card" });
  });
});

describe("webhooks", () => {
  it("settle an order whose phone never came back, in whatever order they arrive", async () => {
    const order = await api.buy({ paymentToken: SECURE });
    stripe.account.authenticate(order.nextAction.clientSecret, true);
    await deliverBackwardsTwice();
    expect((await stored(order)).status).toBe("paid");
  });

  it("are refused with a wrong signature, and asked for again when Stripe cannot be read", async () => {
    const order = await api.buy({ paymentToken: SECURE });
    stripe.account.authenticate(order.nextAction.clientSecret, true);
    const event = stripe.account.events.at(-1);
    expect((await sendWebhook(server.url, event, "whsec_other")).status).toBe(400);
    failAt("retrieve", "before");
    expect((await sendWebhook(server.url, event)).status).toBe(503);
    expect((await stored(order)).status).toBe("pending");
  });

  it("void the tickets of an order that was refunded in Stripe's dashboard", async () => {
    const order = await api.buy({ paymentToken: VISA });
    stripe.account.refund(intentOf(order).id);
    await deliverBackwardsTwice();
    expect((await api.get(order.id)).status).toBe("refunded");
  });
});

describe("refunds", () => {
  it.each(["before", "after"])("are finished by the sweep when Stripe fails %s making one", async (phase) => {
    const order = await api.buy({ paymentToken: VISA });
    failAt("refund", phase);
    expect((await refund(order)).stdout).toContain("will be refunded");
    expect((await api.get(order.id)).status).toBe("refunded");
    stripe.interfereWith();
    await sweepAfter(1);
    expect([(await stored(order)).refundStatus, refundsOf(order).length]).toEqual(["succeeded", 1]);
  });

  it("can pend, then fail, and then be made again", async () => {
    const order = await api.buy({ paymentToken: VISA });
    stripe.account.refundOutcome = "pending";
    expect((await refund(order)).stdout).toContain("is being refunded");
    await refund(order);
    stripe.account.finishRefund(refundsOf(order)[0], "failed");
    await deliverBackwardsTwice();
    expect((await runCommand(["orders", order.orderNumber, "--server", server.url])).stdout).toContain("refund failed");

    stripe.account.refundOutcome = "succeeded";
    expect((await refund(order)).stdout).toContain("is refunded");
    expect(refundsOf(order).map(({ status }) => status)).toEqual(["failed", "succeeded"]);
  });

  it("say so when Stripe refuses", async () => {
    const order = await api.buy({ paymentToken: VISA });
    stripe.account.refundOutcome = "disputed";
    expect(await refund(order)).toMatchObject({
      exitCode: 1,
      stdout: expect.stringContaining("could NOT be refunded"),
    });
    expectRefusalLogged({ code: "charge_disputed", paymentId: intentOf(order).id });
  });
});

describe("the sweep", () => {
  // The server's clock has run on by hours, perhaps past closing time.
  const buyAhead = () => api.buy({ paymentToken: VISA, visitDate: "2027-07-01" });

  it("asks less and less often about a refund that stays pending, down to hourly, and still sees it end", async () => {
    const order = await buyAhead();
    stripe.account.refundOutcome = "pending";
    await refund(order);
    expect(await waitsBetweenSweeps(order, 9)).toEqual([1, 1, 2, 4, 8, 16, 32, 60, 60]);

    stripe.account.finishRefund(refundsOf(order)[0], "succeeded");
    await sweepAfter(60);
    expect(await stored(order)).toMatchObject({ refundStatus: "succeeded", sweepAt: null });
  });

  it("backs off from a refund that Stripe never answers, and starts afresh once it does", async () => {
    const order = await buyAhead();
    failAt("refund", "before");
    await refund(order);
    expect(await waitsBetweenSweeps(order, 4)).toEqual([1, 1, 2, 4]);

    stripe.interfereWith();
    stripe.account.refundOutcome = "pending";
    expect(await waitsBetweenSweeps(order, 2)).toEqual([8, 1]);
    stripe.account.finishRefund(refundsOf(order)[0], "succeeded");
    await deliverBackwardsTwice();
  });

  it("backs off from a payment that Stripe never answers about", async () => {
    stripe.interfereWith(({ name }) => (name === "create" ? undefined : "error"));
    const order = await buyAhead();
    expect(await waitsBetweenSweeps(order, 4)).toEqual([1, 1, 2, 4]);
    stripe.interfereWith();
    expect((await api.cancel(order.id)).status).toBe("failed");
  });

  it("keeps to one pace with every other server", async () => {
    const other = await startTestServer({
      db: server.db,
      processor: server.context.orders.processor,
      now: () => clock,
    });
    failAt("confirm", "after");
    const orders = await Promise.all(Array.from({ length: 6 }, buyAhead));
    const onCall = vi.fn();
    stripe.interfereWith(onCall);

    await waitForBulkTurn(server.db, 0);
    const startedAt = Date.now();
    await Promise.all([sweepAfter(1), other.context.orders.sweep()]);
    await waitForBulkTurn(server.db, 0);
    const seconds = (Date.now() - startedAt) / 1000;
    await other.stop();

    for (const order of orders) expect((await stored(order)).status).toBe("paid");
    expect(onCall.mock.calls.filter(([{ phase }]) => phase === "before")).toHaveLength(2 * orders.length);
    expect(orders.length / seconds).toBeLessThan(BULK_PAYMENTS_PER_SECOND + 0.1);
  });
});
