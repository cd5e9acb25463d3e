import { button, text } from "./support/steps";
import { expect, test } from "./support/test";

const AT_THE_GATE = { latitude: 33.4751, longitude: -116.835, accuracy: 8 };
const AT_THE_RESTROOMS = { latitude: 33.4756, longitude: -116.83446, accuracy: 8 };

const pins = (page) => page.getByTestId(/^pin-/);
const pinKinds = async (page) => [
  ...new Set(await pins(page).evaluateAll((all) => all.map((pin) => pin.dataset.testid))),
];
const chip = (page, name) => page.getByRole("checkbox", { name, exact: true });
const heading = (page, name) => page.getByRole("heading", { name, exact: true });

async function choose(page, query, row) {
  await button(page, "Search animals and places").click();
  await page.getByRole("searchbox").fill(query);
  await button(page, row).click();
}

test("check 7: the restroom filter leaves only restrooms, and a pin leads to a walk", async ({ page }) => {
  await page.goto("/map");
  await expect.poll(() => pinKinds(page)).toContain("pin-animal");
  await expect(text(page, "Sample map of a fictional park")).toBeVisible();

  await button(page, /^Main Entrance and \d+ more places/).tap();
  await expect(button(page, /^Trading Post/)).toBeVisible();

  await chip(page, "Restrooms").click();
  await expect.poll(() => pinKinds(page)).toEqual(["pin-restroom"]);
  await chip(page, "Restrooms").click();
  await expect.poll(() => pinKinds(page)).toContain("pin-animal");

  await test.step("search finds a place by its species, and the sheet opens its page", async () => {
    await choose(page, "PANTHÉRA leo", /^Lion Rock.*African lion lives here/i);
    await expect(heading(page, "Lion Rock")).toBeVisible();
    await expect(text(page, /^Next: .* at \d+:\d\d\s[AP]M/)).toBeVisible();
    // The map follows the sheet a moment later.
    await expect(button(page, "Lion Rock, Animal")).toBeInViewport();
    await button(page, "Details").click();
    await expect(page).toHaveURL("/animals/african-lion");
    await button(page, "Back").click();
    await button(page, "Close").click();
    await button(page, "Lion Rock, Animal").tap();
    await expect(heading(page, "Lion Rock")).toBeVisible();
    await button(page, "Giraffe Deck, Animal").press("Enter");
    await expect(heading(page, "Giraffe Deck")).toBeVisible();
  });

  await test.step("a pin tapped while the map glides opens, wherever the glide then takes it", async () => {
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 30_000));
    await button(page, "Close").click();
    await button(page, "Zoom out").click();
    await page.clock.runFor(32);
    await button(page, "Lion Rock, Animal").tap();
    await page.clock.resume();
    await expect(heading(page, "Lion Rock")).toBeVisible();
  });

  await test.step("without location, a walk starts at the entrance and can avoid steps", async () => {
    await choose(page, "lookout", /^Lookout Tower, Attraction ·/);
    await button(page, "Walk there").click();
    await expect(button(page, /^From Main Entrance/i)).toBeVisible();
    await expect(text(page, "9 min · 0.3 mi")).toBeVisible();
    await chip(page, "Step-free").click();
    await expect(text(page, "10 min · 0.4 mi")).toBeVisible();
  });

  await test.step("the setting is remembered, and a safari animal is reached through the drive", async () => {
    await page.goto("/map?walkTo=plains-zebra");
    await expect(text(page, /is seen from Safari Drive/i)).toBeVisible();
    await expect(chip(page, "Step-free")).toBeChecked();
  });
});

test.describe("with location allowed", () => {
  test.use({ permissions: ["geolocation"], geolocation: AT_THE_GATE });

  test("the map moves by hand, walks the visitor to the nearest restroom and knows when they leave", async ({
    page,
    context,
  }) => {
    await page.goto("/map");
    const dot = page.getByRole("img", { name: "You are here" });
    const dotAt = async () => dot.boundingBox();
    await expect(dot).toBeInViewport();

    await test.step("drag and wheel", async () => {
      const before = await dotAt();
      await page.mouse.move(100, 400);
      await page.mouse.down();
      await page.mouse.move(100, 300, { steps: 5 });
      await expect.poll(async () => before.y - (await dotAt()).y).toBeGreaterThan(50);
      await page.mouse.up();
      await page.mouse.wheel(0, -1200);
      await expect(dot).not.toBeInViewport();
      await button(page, "My location").click();
      await expect(dot).toBeInViewport();
    });

    await button(page, "Nearest restroom").click();
    await expect(button(page, "From my location")).toBeVisible();
    await expect(page.getByTestId("route-line").first()).toBeAttached();
    await context.setGeolocation(AT_THE_RESTROOMS);
    await expect(text(page, "You have arrived")).toBeVisible();

    await context.setGeolocation({ latitude: 33.5, longitude: -116.9, accuracy: 20 });
    await expect(text(page, "You're outside the park")).toBeVisible();
    await expect(button(page, /^From Main Entrance/i)).toBeVisible();
    await button(page, "End walk").click();

    await page.getByTestId("drawn-map").click({ position: { x: 40, y: 300 }, delay: 700 });
    await expect(heading(page, "Dropped pin")).toBeVisible();
  });
});
