import { button, doubleTap, middleOf, text } from "./support/steps";
import { expect, test as base } from "./support/test";
import { expectTicket, fillBuyer, fillCheckout } from "./support/ticket-steps";
import { findAxeFaultsInBothThemes } from "./tour/checks";

const test = base.extend({
  /** The amounts charged since the journey began. */
  charged: async ({ request }, provide) => {
    const list = async () => (await (await request.get("/stand-in/charges")).json()).map((each) => each.amountMinor);
    const before = (await list()).length;
    await provide(async () => (await list()).slice(before));
  },
  setSwitches: async ({ request }, provide) => {
    const set = (data) => request.put("/stand-in", { data });
    await provide(set);
    await set({ priceMismatch: false, timeout: false });
  },
});

test("a double tap on Pay shows a changed price for review, and charges only once it is accepted", async ({
  page,
  charged,
  setSwitches,
}) => {
  await page.goto("/");
  await fillCheckout(page);
  await setSwitches({ priceMismatch: true });
  const review = page.getByRole("dialog", { name: "Prices changed, please review" });
  await button(page, "Pay $75.00").click({ trial: true });
  await doubleTap(page, await middleOf(button(page, "Pay $75.00")), 300, () => page.waitForResponse("**/orders"));
  await expect(review.getByRole("group", { name: "Total: before $75.00, now $78.00" })).toBeVisible();
  expect(await findAxeFaultsInBothThemes(page)).toEqual([]);

  await page.keyboard.press("Escape");
  await expect(button(page, /^Pay/)).toHaveCount(0);
  await button(page, "Review the changes").click();
  await button(page, "Accept $78.00").click();
  expect(await charged()).toEqual([]);
  await button(page, "Pay $78.00").click();
  await expectTicket(page);
  expect(await charged()).toEqual([7800]);
});

test("a lost answer is announced after a reopening, and the same tickets are not charged again unasked", async ({
  page,
  charged,
}) => {
  await page.goto("/");
  await page.route("**/orders", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await fillCheckout(page);
  await button(page, "Pay $75.00").click();
  await expect(page.getByRole("alert")).toContainText("Your payment is not confirmed yet");

  await page.goto("/");
  await expect(page.getByRole("dialog", { name: "Your payment went through" })).toBeVisible();
  await button(page, "OK").click();
  await expect(button(page, /^Today's ticket.*Paid/)).toBeVisible();
  await fillCheckout(page);
  await button(page, "Pay $75.00").click();
  await expect(page.getByRole("dialog", { name: "You already have these tickets" })).toBeVisible();
  await button(page, "Close").click({ position: { x: 20, y: 100 } });
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page).toHaveURL(/checkout$/);

  await button(page, "Pay $75.00").click();
  await button(page, "Show my ticket").click();
  await expectTicket(page);
  await expect(text(page, "You're booked")).toHaveCount(0);
  expect(await charged()).toEqual([7500]);
});

test("of two windows on the same checkout one pays, and the other asks before paying again", async ({
  page,
  context,
  charged,
}) => {
  await page.goto("/");
  await fillCheckout(page);
  const other = await context.newPage();
  // A window that has not heard of the first one's payment must be stopped by what is stored.
  await other.addInitScript(() => (BroadcastChannel.prototype.addEventListener = () => {}));
  await other.goto("/checkout");
  await fillBuyer(other);
  await button(page, "Pay $75.00").click();
  await expect(text(page, "You're booked")).toBeVisible();

  await button(other, "Pay $75.00").click();
  await expect(other.getByRole("alert")).toHaveText("You already have these tickets");
  expect(await charged()).toEqual([7500]);

  await button(other, "Buy again").click();
  await fillBuyer(other);
  await button(other, "Pay $75.00").click();
  await expect(text(other, "You're booked")).toBeVisible();
  expect(await charged()).toEqual([7500, 7500]);
  await button(page, "Back").click();
  await expect(button(page, /^Today's ticket/)).toHaveCount(2);
});

/** The browser times a request out by a clock that tests cannot move, so this has the page's own timers do it. */
function timeRequestsByPageClock() {
  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function (body) {
    const timer = setTimeout(() => this.dispatchEvent(new ProgressEvent("timeout")), this.timeout);
    this.addEventListener("loadend", () => clearTimeout(timer));
    this.timeout = 0;
    send.call(this, body);
  };
}

test("a server that never answers gives way to Retry after 15 seconds, and then to the confirmation", async ({
  page,
  charged,
  setSwitches,
}) => {
  await page.addInitScript(timeRequestsByPageClock);
  await setSwitches({ timeout: true });
  await Promise.all([page.waitForRequest("**/content/sync*"), page.goto("/")]);
  await page.clock.fastForward(15_000);
  await expect(text(page, "Connect once to download park info")).toBeVisible({ timeout: 5000 });
  await setSwitches({ timeout: false });
  await button(page, "Retry").click();

  await fillCheckout(page);
  await setSwitches({ timeout: true });
  await button(page, "Pay $75.00").click();
  await expect.poll(charged).toEqual([7500]);
  await page.clock.fastForward(5000);
  await expect(button(page, "Pay $75.00")).toHaveAttribute("aria-busy", "true");
  await page.clock.fastForward(10_000);
  await expect(page.getByRole("alert")).toContainText("We have no answer", { timeout: 5000 });

  await Promise.all([page.waitForRequest("**/orders/*"), button(page, "Retry").click()]);
  await setSwitches({ timeout: false });
  await page.clock.fastForward(20_000);
  await expect(text(page, "You're booked")).toBeVisible();
  expect(await charged()).toEqual([7500]);
});
