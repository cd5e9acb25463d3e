import { TEST_STAFF_TOKEN } from "../scripts/demo-server";
import { COMMAND } from "../scripts/build-backend";
import { run } from "../scripts/workspace";
import { button, text } from "./support/steps";
import { stubStripeScript } from "./support/stripe-script";
import { expect, test } from "./support/test";
import { expectTicket, fillBuyer, fillCheckout } from "./support/ticket-steps";
import { findAxeFaultsInBothThemes } from "./tour/checks";

test.beforeEach(async ({ page }) => {
  await page.route("**/content/sync*", async (route) => {
    const json = await (await route.fetch()).json();
    if (json.parkInfo) json.parkInfo.payment = { processor: "stripe", publishableKey: "pk_test_stand_in" };
    await route.fulfill({ json });
  });
});

test("Stripe's form loads only at checkout, passes the bank's check, and a refund reaches the phone", async ({
  page,
  demo,
}) => {
  const secrets = [];
  const scripts = await stubStripeScript(page, (secret) => void secrets.push(secret));
  let order;
  await page.route("**/orders", async (route) => {
    order = await (await route.fetch()).json();
    const nextAction = { type: "authenticate", clientSecret: "secret" };
    await route.fulfill({ status: 201, json: { ...order, status: "pending", codePayload: null, nextAction } });
  });

  await page.goto("/");
  await expect(button(page, "Buy tickets")).toBeVisible();
  expect(scripts).toEqual([]);
  await fillCheckout(page, "test-ok");
  expect(await findAxeFaultsInBothThemes(page)).toEqual([]);
  await button(page, "Pay $75.00").click();
  await expectTicket(page);
  expect(secrets).toEqual(["secret"]);

  await run([process.execPath, COMMAND, "refund", order.orderNumber, "--server", demo.url], {
    env: { STAFF_TOKEN: TEST_STAFF_TOKEN },
    stdio: "ignore",
  });
  await page.reload();
  await expect(text(page, "This order was refunded")).toBeVisible();
  await expect(page.getByRole("img", { name: "Ticket code" })).toHaveCount(0);
  expect(await findAxeFaultsInBothThemes(page)).toEqual([]);
});

test("a payment left in the bank's window can be cancelled and paid again, or finished", async ({ page }) => {
  let approves = false;
  let atBank = 0;
  let waiting;
  await stubStripeScript(page, () => {
    atBank++;
    if (!approves) return new Promise(() => {});
  });
  // The demo's processor never asks for the bank, so the order reaches it only once the bank has approved.
  await page.route(/\/orders(\/[^/]+)?$/, async (route) => {
    if (route.request().method() === "POST") waiting = route.request().postDataJSON();
    if (approves && atBank === 3) {
      return route.fulfill({ response: await page.request.post("/orders", { data: waiting }) });
    }
    const { id, visitDate, expectedTotalMinor: totalMinor } = waiting;
    const nextAction = { type: "authenticate", clientSecret: "secret" };
    const order = { id, visitDate, totalMinor, orderNumber: "BANK-WAIT", lines: [], codePayload: null };
    await route.fulfill({ json: { ...order, status: "pending", nextAction } });
  });

  async function payAndKill(visit) {
    await button(page, "Pay $75.00").click();
    await expect.poll(() => atBank).toBe(visit);
    await page.goto("/");
    await expect(page.getByRole("alert")).toContainText("Your bank is waiting");
  }

  await page.goto("/");
  await fillCheckout(page, "test-ok");
  await payAndKill(1);
  await button(page, "Cancel payment").click();
  await button(page, "Go to checkout").click();
  await fillBuyer(page, "test-ok");
  await payAndKill(2);

  approves = true;
  await button(page, "Finish payment").click();
  await button(page, "Show my ticket").click();
  await expectTicket(page);
});
