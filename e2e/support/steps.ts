import { expect } from "@playwright/test";
import jsQR from "jsqr";
import sharp from "sharp";

export const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });

/** Screens beneath the one on top stay in the page, hidden. */
export const text = (page, words) => page.getByText(words).filter({ visible: true });

export const openTab = (page, name) => page.getByRole("tab", { name }).click();

/** Stops the page's timers until `page.clock.resume()`. The clock may only be stopped at a time still to come. */
export async function stopClock(page) {
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
}

/**
 * Two real touches in one place, `gapMs` apart on the page's clock. The clock stands still until `between` has seen the
 * first touch's result, so that a busy machine cannot stretch the gap.
 */
export async function doubleTap(page, { x, y }, gapMs, between = async () => {}) {
  await stopClock(page);
  await page.touchscreen.tap(x, y);
  await between();
  await page.clock.runFor(gapMs);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
}

export async function middleOf(control) {
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Opens Home and waits until the content, its pictures and any offline copy are stored. */
export async function openSynced(page) {
  await page.goto("/");
  await expect(text(page, /Ready for no signal|This browser cannot reopen the app/)).toBeVisible({ timeout: 60_000 });
}

/** As `openSynced`, then cuts the network so that reloads come from the offline copy. Needs `serviceWorkers: "allow"`. */
export async function openThenGoOffline(page) {
  await openSynced(page);
  await page.context().setOffline(true);
}

/** Reads the QR code on the screen as a camera would, from pixels. */
export async function scanScreen(page) {
  return scan(await page.screenshot());
}

export async function scan(picture) {
  const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, { inversionAttempts: "dontInvert" })?.data;
}
