import { button, openTab, text } from "./support/steps";
import { expect, test } from "./support/test";
import { COLOR_RULES, findAxeFaults, findClippedText, findRawValues, findSmallTargets } from "./tour/checks";
import { allowFontScale, setFontScale, setTheme, settle } from "./tour/looks";
import { TOUR } from "./tour/tour";

// A screen that kept moving all the same would never settle.
test.use({ contextOptions: { reducedMotion: "reduce" } });

/** `npm test -- --all` sets this. */
const EVERY_LOOK = Boolean(process.env.TEST_ALL);
const PROMISE = EVERY_LOOK
  ? "axe passes in both themes, targets fit a thumb, and text at 200% is whole"
  : "axe passes in the light theme, and targets fit a thumb";

for (const [title, leg] of Object.entries(TOUR)) {
  test(`${title}: ${PROMISE}`, async ({ page }) => {
    test.slow();
    const faults: string[] = [];
    const themes: ("light" | "dark")[] = ["light", "dark"];
    if (EVERY_LOOK) await allowFontScale(page);

    await leg(page, async (name, sign) => {
      const note = (look: string, found: string[]) => faults.push(...found.map((it) => `${name}, ${look}: ${it}`));
      await expect(sign).toBeVisible();
      await settle(page);
      note("words", await findRawValues(page));
      note(themes[0], [...(await findAxeFaults(page)), ...(await findSmallTargets(page))]);
      if (!EVERY_LOOK) return;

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

test("the keyboard reaches only the screen in front, and the one beneath comes back as it was left", async ({
  page,
}) => {
  async function tabThrough() {
    const reached = new Set();
    for (let presses = 0; presses < 40; presses++) {
      await page.keyboard.press("Tab");
      reached.add(
        await page.evaluate(() => (document.activeElement.closest("[aria-hidden=true]") ? "covered" : "shown")),
      );
    }
    return [...reached];
  }
  const farDown = button(page, /zebra/);

  await page.goto("/");
  await openTab(page, "More");
  await expect(text(page, "Appearance")).toBeVisible();
  expect(await tabThrough()).toEqual(["shown"]);

  await openTab(page, "Animals");
  await expect(button(page, /^African lion/)).toBeVisible();
  await page.getByRole("searchbox").fill("e");
  await expect(button(page, /^African lion/)).toBeHidden();
  // The list keeps only the rows near the window, so this far down earlier rows are gone.
  for (const name of [/^Four-toed hedgehog/, /^Harbor seal/, /^Mule deer/]) await button(page, name).hover();
  await farDown.hover();
  await expect(button(page, /^Four-toed hedgehog/)).toHaveCount(0);
  const left = await farDown.boundingBox();
  await farDown.click();
  await expect(text(page, "Fun facts")).toBeVisible();
  expect(await tabThrough()).toEqual(["shown"]);

  await button(page, "Back").click();
  await expect.poll(() => farDown.boundingBox()).toEqual(left);

  // The list reports the end of a scroll a moment later. The clock waits until its screen is covered.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await farDown.evaluate((row) => {
    let list = row;
    while (list.scrollTop === 0) list = list.parentElement;
    list.dispatchEvent(new Event("scroll"));
  });
  await openTab(page, "Map");
  await expect(farDown).toBeHidden();
  await page.clock.runFor(200);
  await page.clock.resume();
  const pin = button(page, /^Lion Rock/);
  await button(page, "Zoom in").click();
  await settle(page);
  const pinLeft = await pin.boundingBox();
  await openTab(page, "Animals");
  await settle(page);
  // By now the list has chosen again which rows to draw.
  await page.clock.runFor(500);
  await settle(page);
  expect(await farDown.boundingBox()).toEqual(left);
  await expect(page.getByRole("searchbox")).toHaveValue("e");
  await openTab(page, "Map");
  await settle(page);
  expect(await pin.boundingBox()).toEqual(pinLeft);
});
