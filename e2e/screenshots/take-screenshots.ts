import sharp from "sharp";
import { expect, test } from "../support/test";
import { allowFontScale, setFontScale, setTheme } from "../tour/looks";
import { TOUR } from "../tour/tour";

/** These are committed. The rest, which are for looking over a change, stay in test-results/tour/. */
const FOR_THE_README = [
  "home-light",
  "tickets-light",
  "itinerary-light",
  "map-walk-light",
  "map-sheet-dark",
  "booth-editor-dark",
];

for (const [title, leg] of Object.entries(TOUR)) {
  test(title, async ({ page }, { project: { name: phone } }) => {
    test.slow();
    await allowFontScale(page);

    async function shoot(name: string) {
      const picture = await page.screenshot({ path: `test-results/tour/${phone}/${name}.png` });
      if (phone !== "small" || !FOR_THE_README.includes(name)) return;
      await sharp(picture).webp({ quality: 80 }).toFile(`screenshots/${name}.webp`);
    }

    await leg(page, async (name, sign) => {
      await expect(sign).toBeVisible();
      for (const theme of ["dark", "light"] as const) {
        await setTheme(page, theme);
        await shoot(`${name}-${theme}`);
      }
      await setFontScale(page, 2);
      await shoot(`${name}-large`);
      await setFontScale(page, 1);
    });
  });
}
