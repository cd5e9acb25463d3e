import { readFile } from "node:fs/promises";
import { button, openSynced, openTab, openThenGoOffline, text } from "./support/steps";
import { expect, test } from "./support/test";

const radio = (page, name) => page.getByRole("radio", { name, exact: true });

test.describe("with the app installed", () => {
  test.use({ serviceWorkers: "allow" });

  test("check 1: a fresh install with no connection asks to connect once", async ({ page, context }) => {
    // Installing brings the app alone, as a store does.
    await context.route("**/content/**", (route) => route.abort());
    await page.goto("/");
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null, undefined, { timeout: 60_000 });
    await context.setOffline(true);
    await context.unroute("**/content/**");

    await page.reload();
    await openTab(page, "Animals");
    await expect(text(page, "Connect once to download park info").last()).toBeVisible();

    await context.setOffline(false);
    await expect(button(page, /^African lion/)).toBeVisible();
  });

  test("after a restart with no signal, shows, attractions, events, the guide and About can be read", async ({
    page,
  }) => {
    await openThenGoOffline(page);
    await page.goto("/more");

    for (const [taps, words] of [
      [["Shows", /^Seal Splash/], "Times today"],
      [["Attractions", /^Safari Drive/], "Accessibility"],
      [["Events", /^World Giraffe Day/], "Add to device calendar"],
      [[/guide$/i, "Hours"], "When we are closed"],
      [["About"], "Our mission"],
    ]) {
      for (const name of taps) await button(page, name).click();
      await expect(text(page, words)).toBeVisible();
      await expect(text(page, /^Last updated Mar 10/)).toBeVisible();
      for (let depth = taps.length; depth > 0; depth--) await button(page, "Back").click();
    }
  });
});

test("check 2: in airplane mode a species shows its text, its pictures and when it was updated", async ({ page }) => {
  await openSynced(page);
  await page.context().setOffline(true);
  await openTab(page, "Animals");
  await radio(page, "Birds").click();
  await page.getByRole("searchbox").fill(" GÍRAFFE ");
  await expect(text(page, "No animals match")).toBeVisible();
  await radio(page, "Mammals").click();
  await button(page, /^Reticulated giraffe/).click();

  await expect(text(page, "Fun facts")).toBeVisible();
  await expect(text(page, /seen from the Safari Drive/)).toBeVisible();
  await expect(text(page, /^Last updated Mar 10/)).toBeVisible();
  await radio(page, "Reticulated giraffe, photo 3 of 3").click();
  const picture = page.getByRole("img", { name: "Reticulated giraffe, photo 3 of 3" }).last();
  await expect(picture).toBeInViewport({ ratio: 0.9 });
  await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);

  await button(page, "Find on map").click();
  await expect(page).toHaveURL(/\/map/);
});

test("check 12: subscribing needs consent, and then succeeds", async ({ page }) => {
  const subscribe = button(page, "Subscribe");
  const email = page.getByRole("textbox", { name: "E-mail" });
  const consent = page.getByRole("checkbox", { name: /^I agree/ });

  await page.goto("/subscribe");
  await email.fill("ada@");
  await expect(subscribe).toBeDisabled();
  await consent.click();
  await subscribe.click();
  await expect(text(page, /^Enter an e-mail address/)).toBeVisible();
  await email.fill("ada@example.com");
  await button(page, "Privacy policy").click();
  await expect(text(page, "When you subscribe")).toBeVisible();
  await button(page, "Back").click();
  await subscribe.click();
  await expect(text(page, "You're subscribed")).toBeVisible();

  await button(page, "Use another address").click();
  await email.fill("ADA@example.com");
  await consent.click();
  await subscribe.click();
  await expect(text(page, "You're already on the list")).toBeVisible();
});

test("an event leads from the calendar to its tickets, and the guide and About can be read", async ({ page }) => {
  await page.goto("/events");
  for (let month = 0; month < 4; month++) await button(page, "Next month").click();
  await expect(page.getByRole("radio", { name: /July \d+, 1 event/ })).toHaveCount(17);
  await radio(page, "Monday, July 26, 1 event").click();
  await button(page, /^Summer Twilights/).click();
  await button(page, "Tickets").click();
  await expect(page).toHaveURL(/tickets\?eventId=summer-twilights/);
  await expect(button(page, "Choose a date, Saturday, July 10")).toBeVisible();

  await page.goto("/guide");
  await button(page, "Hours").click();
  await expect(text(page, "When we are closed")).toBeVisible();

  await page.goto("/about");
  await expect(text(page, "Our mission")).toBeVisible();
  await expect(page.getByRole("radio", { name: /^Photo gallery/ })).toHaveCount(6);
});

for (const timezoneId of ["Etc/GMT-3", "Etc/GMT+8"]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("a one-day event downloads as that one day", async ({ page }) => {
      await page.goto("/events/world-giraffe-day");
      const [file] = await Promise.all([page.waitForEvent("download"), button(page, "Add to device calendar").click()]);
      const calendar = await readFile(await file.path(), "utf8");
      expect(calendar).toContain("DTSTART;VALUE=DATE:20270621\r\nDTEND;VALUE=DATE:20270622");
    });
  });
}
