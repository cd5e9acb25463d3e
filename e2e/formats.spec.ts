import { button, text } from "./support/steps";
import { expect, test } from "./support/test";

for (const [locale, hours, walk] of [
  ["de-DE", "09:00–17:00", "9 min · 550 m"],
  ["en-GB", "09:00–17:00", "9 min · 0.3 mi"],
]) {
  test.describe(`a browser in ${locale}`, () => {
    test.use({ locale });

    test("gets the clock and the units that are usual there", async ({ page }) => {
      await page.goto("/");
      await expect(text(page, `Today's hours: ${hours}`)).toBeVisible();
      await page.goto("/map");
      await button(page, "List of places").click();
      await page.getByRole("searchbox").fill("lookout");
      await expect(text(page, `Attraction · ${walk}`)).toBeVisible();
    });
  });
}
