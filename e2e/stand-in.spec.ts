import { button, openTab, text } from "./support/steps";
import { expect, test } from "./support/test";
import { expectTicket, fillCheckout } from "./support/ticket-steps";

test("at midnight, Try a visit moves the app to 10:30 at the entrance, until it is ended", async ({ page }) => {
  await page.clock.setSystemTime("2027-03-11T07:50:00Z");
  await page.goto("/");
  await expect(text(page, "Closed for the day")).toBeVisible();
  await expect(text(page, "Opens tomorrow at 9:00 AM")).toBeVisible();
  await button(page, "Try a visit").click();
  await expect(text(page, /it is 10:3\d on Thursday, March 11/)).toBeVisible();
  await expect(text(page, "Open now")).toBeVisible();
  await expect(button(page, /^Barnyard Parade, 10:45\sAM/)).toBeVisible();

  // This browser has given no permission to locate it.
  await button(page, /^Save parking spot/).click();
  await button(page, "Save here").click();
  await expect(text(page, "You are at your car")).toBeVisible();
  await button(page, "Back").click();

  await button(page, "Back to real time").click();
  await openTab(page, "Schedule");
  await button(page, "See tomorrow").click();
  await expect(button(page, /^Choose a date, Thursday, March 11/)).toBeVisible();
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

test("a server that never answers gives way to Retry after 15 seconds, and charges once", async ({ page, request }) => {
  const hang = (timeout) => request.put("/stand-in", { data: { timeout } });
  const countCharges = async () => (await (await request.get("/stand-in/charges")).json()).length;
  const chargesBefore = await countCharges();
  await page.addInitScript(timeRequestsByPageClock);

  try {
    await hang(true);
    await Promise.all([page.waitForRequest("**/content/sync*"), page.goto("/")]);
    await page.clock.fastForward(15_000);
    await expect(text(page, "Connect once to download park info")).toBeVisible({ timeout: 5000 });
    await hang(false);
    await button(page, "Retry").click();

    await fillCheckout(page);
    await hang(true);
    await button(page, "Pay $75.00").click();
    await expect.poll(countCharges).toBe(chargesBefore + 1);
    await page.clock.fastForward(5000);
    await expect(button(page, "Pay $75.00")).toHaveAttribute("aria-busy", "true");
    await page.clock.fastForward(10_000);
    await expect(page.getByRole("alert")).toContainText("We have no answer", { timeout: 5000 });
  } finally {
    await hang(false);
  }
  await button(page, "Retry").click();
  await expectTicket(page);
  expect(await countCharges()).toBe(chargesBefore + 1);
});
