import { button, openTab, text } from "./support/steps";
import { expect, test } from "./support/test";

const star = (page, name) => page.getByRole("checkbox", { name: `Star ${name}` });

test("check 6: a starred show is in My plan, and its reminder fires 15 minutes before", async ({ page }) => {
  await page.addInitScript(() => {
    window.shown = [];
    window.Notification = class {
      static permission = "granted";
      constructor(title, { body }) {
        window.shown.push({ title, body });
      }
    };
  });
  const shown = () => page.evaluate(() => window.shown);

  await page.goto("/");
  await openTab(page, "Schedule");
  await star(page, "Wings of the Wild at 11:30 AM").click();
  await page.getByRole("radio", { name: "My plan" }).click();
  await expect(page.getByRole("switch", { name: "Reminder for Wings of the Wild" })).toBeChecked();

  await page.clock.pauseAt("2027-03-10T19:14:40Z");
  await page.clock.runFor(10_000);
  expect(await shown()).toEqual([]);
  await page.clock.runFor(20_000);
  expect(await shown()).toEqual([
    { title: "Wings of the Wild", body: expect.stringContaining("Starts at 11:30\u00a0AM") },
  ]);
});

test("at 13:00 what has ended is folded away, and overlapping stars are flagged, kept and deleted", async ({
  page,
}) => {
  await page.clock.setSystemTime("2027-03-10T21:00:00Z");
  await page.goto("/schedule");
  await expect(button(page, /^1:00\sPM, Gorilla Keeper Talk.*On now/)).toBeInViewport();
  await expect(star(page, "Penguin Breakfast")).toHaveCount(0);
  await button(page, "Show 6 that have ended").click();
  await expect(star(page, "Penguin Breakfast")).toBeVisible();

  await star(page, "Scales and Tails at 1:30 PM").click();
  await star(page, "Lion Feeding at 1:45 PM").click();
  await expect(text(page, "Overlaps Lion Feeding")).toBeVisible();

  await page.goto("/schedule?view=plan");
  await button(page, "Delete Lion Feeding from my plan").click();
  await expect(text(page, "Overlaps")).toHaveCount(0);
  await button(page, "Undo").click();
  await button(page, "Delete Lion Feeding from my plan").click();
  await button(page, "Delete Scales and Tails from my plan").click();
  await expect(text(page, "Nothing in your plan yet — star items in the schedule")).toBeVisible();
});
