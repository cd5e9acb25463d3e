import { TEST_STAFF_TOKEN } from "../scripts/demo-server";
import { COMMAND } from "../scripts/build-backend";
import { run } from "../scripts/workspace";
import { button, text } from "./support/steps";
import { stubStripeScript } from "./support/stripe-script";
import { expect, test } from "./support/test";
import { expectTicket, fillCheckout } from "./support/ticket-steps";
import { findAxeFaultsInBothThemes } from "./tour/checks";

test("Stripe's form loads only at checkout, passes the bank's check, and a refund reaches the phone", async ({
  page,
  demo,
}) => {
  const secrets = [];
  const scripts = await stubStripeScript(page, (secret) => void secrets.push(secret));
  await page.route("**/content/sync*", async (route) => {
    const json = await (await route.fetch()).json();
    if (json.parkInfo) json.parkInfo.payment = { processor: "stripe", publishableKey: "pk_test_stand_in" };
    await route.fulfill({ json });
  });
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
