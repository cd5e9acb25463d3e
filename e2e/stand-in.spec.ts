import { button, openTab, text } from "./support/steps";
import { expect, test } from "./support/test";

test("at midnight, Try a visit moves the app to 10:30 at the entrance, until it is ended", async ({ page }) => {
  await page.clock.setSystemTime("2027-03-11T07:50:00Z");
  await page.goto("/");
  await expect(text(page, "Closed for the day")).toBeVisible();
  await expect(text(page, "Opens tomorrow at 9:00 AM")).toBeVisible();
  await button(page, "Try a visit").click();
  await expect(text(page, /it is 10:3\d\sAM on Thursday, March 11/)).toBeVisible();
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
