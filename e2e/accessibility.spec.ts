import { expect, test } from "./support/test";
import { COLOR_RULES, findAxeFaults, findClippedText, findSmallTargets } from "./tour/checks";
import { allowFontScale, setFontScale, setTheme, settle } from "./tour/looks";
import { TOUR } from "./tour/tour";

// A screen that kept moving all the same would never settle.
test.use({ contextOptions: { reducedMotion: "reduce" } });

for (const [title, leg] of Object.entries(TOUR)) {
  test(`${title}: axe passes in both themes, targets fit a thumb, and text at 200% is whole`, async ({ page }) => {
    test.slow();
    const faults: string[] = [];
    const themes: ("light" | "dark")[] = ["light", "dark"];
    await allowFontScale(page);

    await leg(page, async (name, sign) => {
      const note = (look: string, found: string[]) => faults.push(...found.map((it) => `${name}, ${look}: ${it}`));
      await expect(sign).toBeVisible();
      await settle(page);
      note(themes[0], [...(await findAxeFaults(page)), ...(await findSmallTargets(page))]);
      // The next stop begins in the theme that this one ends in, which saves a switch.
      await setTheme(page, themes.reverse()[0]);
      note(themes[0], await findAxeFaults(page, COLOR_RULES));
      await setFontScale(page, 2);
      note("200%", await findClippedText(page));
      await setFontScale(page, 1);
    });

    expect(faults).toEqual([]);
  });
}
