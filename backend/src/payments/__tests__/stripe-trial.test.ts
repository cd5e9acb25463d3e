import { randomUUID } from "node:crypto";
import { APP_RETURN_URL, type OrderAnswer } from "@park/domain/orders/order-schema";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { ordersApi, TICKET_PARK } from "../../__tests__/support/purchases";
import { sendWebhook, startStripeFake } from "../../__tests__/support/stripe-fake";
import { asGate, asStaff, startTestServer, type TestServer } from "../../__tests__/support/test-server";
import { createStripeClient, createStripeProcessor, type StripeSettings } from "../stripe-processor";

const { STRIPE_SECRET_KEY: secretKey = "", STRIPE_PUBLISHABLE_KEY: publishableKey = "" } = process.env;

describe.runIf(/^[sr]k_test_/.test(secretKey))("the trial run, with the test keys in the environment", () => {
  const settings = { secretKey, publishableKey, webhookSecret: "whsec_trial", apiUrl: "https://api.stripe.com" };
  runTrial(async () => ({ settings: () => settings }));
});

// The same steps keep this file working, and show where the fake and Stripe differ.
describe("the trial run, with the fake", () => runTrial(startStripeFake));

/** The server's side of the trial run in docs/operations.md. The card field and the bank's window need a person. */
function runTrial(connect: () => Promise<{ settings(): StripeSettings; stop?(): Promise<unknown> }>) {
  let account: Awaited<ReturnType<typeof connect>>;
  let dashboard: ReturnType<typeof createStripeClient>;
  let server: TestServer;
  let api: ReturnType<typeof ordersApi>;
  beforeAll(async () => {
    account = await connect();
    dashboard = createStripeClient(account.settings());
    const processor = createStripeProcessor(account.settings());
    server = await startTestServer({ park: TICKET_PARK, processor, standIn: undefined });
    api = ordersApi(server.app);
  });
  afterAll(() => Promise.all([server.stop(), account.stop?.()]));

  const post = async (url: string, headers: object, payload: object) =>
    (await server.app.inject({ method: "POST", url, headers, payload })).json();
  const scan = async ({ codePayload }: OrderAnswer) =>
    (await post("/gate/scans", asGate, { id: randomUUID(), ticket: codePayload })).result;
  const stored = ({ id }: OrderAnswer) => server.context.orders.store.find(id);
  const intentOf = async (order: OrderAnswer) => dashboard.paymentIntents.retrieve((await stored(order)).paymentId);

  it.each(["tom&ann@example.org", "ann@bücher.example.org"])("sells %s a ticket that admits once", async (email) => {
    const order = await api.buy({ paymentToken: "pm_card_visa", buyer: { name: "Ann", email } });
    expect(order.status).toBe("paid");
    expect(await intentOf(order)).toMatchObject({ amount: 7500, metadata: { order_number: order.orderNumber } });
    expect([await scan(order), await scan(order)]).toEqual(["admit", "already_used"]);
  });

  it.each([
    ["pm_card_visa_chargeDeclinedInsufficientFunds", "insufficient_funds"],
    ["pm_of_another_account", "cancelled"],
  ])("fails %s as %s, and cancels its payment", async (paymentToken, reason) => {
    const order = await api.buy({ paymentToken });
    expect(order).toMatchObject({ status: "failed", reason });
    expect((await intentOf(order)).status).toBe("canceled");
  });

  it.each([APP_RETURN_URL, undefined])("fails an order left at the bank, with returnUrl %s", async (returnUrl) => {
    const order = await api.buy({ paymentToken: "pm_card_threeDSecure2Required", returnUrl });
    expect(order).toMatchObject({ status: "pending", nextAction: { type: "authenticate" } });
    server.setNow(new Date(server.context.now() + 17 * 60_000).toISOString());
    await server.context.orders.sweep();
    expect([(await stored(order)).status, (await intentOf(order)).status]).toEqual(["failed", "canceled"]);
  });

  it("refunds an order from the ticket office", async () => {
    const order = await api.buy({ paymentToken: "pm_card_visa" });
    const refunded = await post("/staff/refunds", asStaff, { orderNumber: order.orderNumber });
    expect([refunded.refundStatus, await scan(order)]).toEqual(["succeeded", "refunded"]);
  });

  it("refunds a part once, and then the rest", async () => {
    const order = await api.buy({ paymentToken: "pm_card_visa" });
    const refund = (tickets?: object[]) => post("/staff/refunds", asStaff, { orderNumber: order.orderNumber, tickets });
    const child = [{ ticketTypeId: "child", refundedQty: 1 }];
    const answers = [await refund(child), await refund(child), await refund()];
    expect(answers.map(({ returnedMinor }) => returnedMinor)).toEqual([1500, 1500, 7500]);
  });

  it("follows a refund that was made in Stripe", async () => {
    const order = await api.buy({ paymentToken: "pm_card_visa" });
    const object = await dashboard.refunds.create({ payment_intent: (await stored(order)).paymentId });
    // Stripe cannot reach this machine, so the test signs and delivers the webhook itself.
    const event = { id: "evt_trial", object: "event", type: "refund.created", data: { object } };
    expect((await sendWebhook(server.url, event, account.settings().webhookSecret)).status).toBe(204);
    expect((await api.get(order.id)).status).toBe("refunded");
  });
}
