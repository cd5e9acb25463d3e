import { expect } from "@playwright/test";
import { button } from "./steps";

export const TEST_CARD = "4242 4242 4242 4242";

/** From Home to a filled-in checkout for two adults and a child. */
export async function fillCheckout(page, card = TEST_CARD) {
  await button(page, "Buy tickets").click();
  await button(page, "Add one Adult").click();
  await button(page, "Add one Adult").click();
  await button(page, "Add one Child").click();
  await button(page, "Continue").click();
  await fillBuyer(page, card);
}

export async function fillBuyer(page, card = TEST_CARD) {
  await page.getByRole("textbox", { name: "Name" }).fill("Test Buyer");
  await page.getByRole("textbox", { name: "E-mail" }).fill("buyer@example.com");
  await page.getByRole("textbox", { name: "Card number" }).fill(card);
}

export const expectTicket = (page) => expect(page.getByRole("img", { name: "Ticket code" })).toBeVisible();

/** From Home to the paid ticket. */
export async function buyTickets(page) {
  await fillCheckout(page);
  await button(page, "Pay $75.00").click();
  await expectTicket(page);
}
