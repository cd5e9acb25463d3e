import { randomUUID } from "node:crypto";
import { TEST_STAFF_TOKEN } from "../scripts/demo-server";
import { button, openTab, openThenGoOffline, scan, scanScreen, text } from "./support/steps";
import { expect, test } from "./support/test";
import { buyTickets, expectTicket, fillCheckout, TEST_CARD } from "./support/ticket-steps";

const field = (page, name) => page.getByRole("textbox", { name });

test("check 8: a closed date cannot be chosen, and two adults and a child come to 75.00", async ({ page }) => {
  await page.goto("/tickets");
  await expect(button(page, "Continue")).toBeDisabled();
  await button(page, /^Choose a date/).click();
  for (let month = 3; month < 12; month++) await button(page, "Next month").click();
  await expect(page.getByRole("radio", { name: "Saturday, December 25, closed" })).toBeDisabled();
  await page.getByRole("radio", { name: /^Sunday, December 26/ }).click();

  for (const type of ["Adult", "Adult", "Child"]) await button(page, `Add one ${type}`).click();
  await expect(text(page, "$75.00")).toBeVisible();
  await button(page, "Continue").click();
  await expect(text(page, "Sunday, December 26, 2027")).toBeVisible();

  await field(page, "E-mail").fill("nobody@");
  await button(page, "Pay $75.00").click();
  await expect(text(page, "Enter your name")).toBeVisible();
  await expect(text(page, "Enter an e-mail address like")).toBeVisible();
});

test("check 9: a declined card fails the order, keeps the form and shows an error", async ({ page }) => {
  await page.goto("/");
  await fillCheckout(page, "decline");
  await button(page, "Pay $75.00").click();
  await expect(page.getByRole("alert")).toContainText("Your card was declined");
  await expect(field(page, "Name")).toHaveValue("Test Buyer");
  await expect(field(page, "E-mail")).toHaveValue("buyer@example.com");

  await field(page, "Card number").fill(TEST_CARD);
  await button(page, "Pay $75.00").click();
  await expectTicket(page);
  await page.goto("/my-tickets");
  await expect(button(page, /Failed/)).toBeVisible();
  await expect(button(page, /Paid/)).toBeVisible();
});

test.describe("in the dark, with the offline copy", () => {
  test.use({ colorScheme: "dark", serviceWorkers: "allow" });

  test("check 10: a paid order has a number and a code that scans, offline too", async ({ page }) => {
    await page.goto("/");
    const paying = page.waitForResponse("**/orders");
    await buyTickets(page);
    const { orderNumber, codePayload } = await (await paying).json();
    await expect(text(page, orderNumber)).toBeVisible();

    await openThenGoOffline(page);
    await page.reload();
    await expect(text(page, "Last updated")).toBeVisible();
    await expect(button(page, /^Today's ticket/)).toBeVisible();
    await button(page, "Buy tickets").click();
    await expect(text(page, "Connect to the internet to use this")).toBeVisible();
    await button(page, "Back").click();

    await openTab(page, "More");
    await button(page, "My tickets").click();
    await button(page, new RegExp(orderNumber)).click();
    await expect.poll(() => scanScreen(page)).toBe(codePayload);

    await button(page, "Delete from this device").click();
    await expect(text(page, "You need this code to get in")).toBeVisible();
    await button(page, "Delete").click();
    await expect(text(page, "No tickets yet")).toBeVisible();
  });
});

test.describe("on a small phone, in the dark", () => {
  test.use({ colorScheme: "dark", viewport: { width: 360, height: 640 } });

  test("a buyer keeps a copy, changes the day, loses the browser's storage, finds the ticket and is admitted", async ({
    page,
    request,
    demo,
  }) => {
    await page.goto("/tickets");
    await button(page, "Next day").click();
    await expect(button(page, /^Choose a date, Thursday/)).toBeVisible();
    await button(page, "Back").click();
    const paying = page.waitForResponse("**/orders");
    await buyTickets(page);
    const { orderNumber, codePayload } = await (await paying).json();
    await expect(text(page, "3 guests")).toBeVisible();
    await expect(page.getByRole("img", { name: "Ticket code" })).toBeInViewport({ ratio: 1 });
    await expect.poll(() => scanScreen(page)).toBe(codePayload);

    await button(page, "Save it as a picture").click();
    const [download] = await Promise.all([page.waitForEvent("download"), button(page, "To gallery").click()]);
    expect(await scan(await download.path())).toBe(codePayload);
    await button(page, "Back").click();

    await button(page, "Change date").click();
    await page.getByRole("radio", { name: /^Wednesday, March 10/ }).click();
    await button(page, "Move to Wed, Mar 10").click();
    await expect(page.getByRole("heading", { name: "Wednesday, March 10, 2027" })).toBeVisible();

    await page.goto("/health");
    const browser = await page.context().newCDPSession(page);
    await browser.send("Storage.clearDataForOrigin", { origin: demo.url, storageTypes: "all" });
    await page.goto("/my-tickets");
    await expect(text(page, "No tickets yet")).toBeVisible();
    await button(page, "Find my tickets").click();
    await field(page, "Order number").fill(` ${orderNumber.toLowerCase().replace("-", " ")}`);
    await field(page, "E-mail").fill("Buyer@Example.com ");
    await button(page, "Find tickets").click();
    await expectTicket(page);
    await expect.poll(() => scanScreen(page)).toBe(codePayload);

    const headers = { authorization: `Bearer ${TEST_STAFF_TOKEN}` };
    const data = { id: randomUUID(), ticket: await scanScreen(page) };
    expect(await (await request.post("/gate/scans", { headers, data })).json()).toMatchObject({
      result: "admit",
      people: 3,
    });
    await page.reload();
    await expect(button(page, "Share ticket")).toBeVisible();
    await expect(button(page, "Change date")).toHaveCount(0);
  });
});
