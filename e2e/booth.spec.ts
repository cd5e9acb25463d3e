import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { boothPage, difference, quarteredPhoto, QUARTERS, readQuarters } from "./booth/booth-page";
import { button, openTab, openThenGoOffline, text } from "./support/steps";
import { expect, test } from "./support/test";

test.describe("from a cold start with no signal", () => {
  test.use({ serviceWorkers: "allow" });

  test("check 11: a 48 MP library photo is framed, saved to the gallery and My booth photos, and deleted", async ({
    page,
  }) => {
    const booth = boothPage(page);
    await openThenGoOffline(page);
    await page.goto("/booth");
    await booth.choose("Frame: Spotted!");

    await booth.pick(Buffer.from("not a picture"));
    await expect(text(page, /isn’t a picture/)).toBeVisible();

    const gps = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "33/1 28/1 30/1" } };
    await booth.pick(await quarteredPhoto(8064, 6048).withExif(gps).jpeg().toBuffer());
    await booth.tool("Frames");
    await booth.choose("Frame: Jungle");
    await expect(booth.button("Undo")).toBeEnabled();
    const saved = await booth.save();

    const metadata = await sharp(saved).metadata();
    expect(metadata).toMatchObject({ format: "jpeg", width: 1536, height: 2048 });
    expect(metadata.exif).toBeUndefined();
    const overlay = await readFile("sample-park/images/booth/jungle.png");
    const framed = await quarteredPhoto(1536, 2048)
      .composite([{ input: overlay }])
      .png()
      .toBuffer();
    expect(await difference(saved, framed)).toBeLessThan(3);

    await booth.button("View").click();
    await button(page, /^Booth photo from/).click();
    await booth.button("Delete").click();
    await expect(text(page, /A copy in your gallery stays/)).toBeVisible();
    await booth.button("Delete").last().click();
    await expect(text(page, "No booth photos yet")).toBeVisible();
  });
});

test("a selfie is dressed with a dragged, scaled and turned sticker, and exported as the editor showed it", async ({
  page,
}) => {
  const booth = boothPage(page);
  await page.goto("/booth");
  await page.context().grantPermissions(["camera"]);
  await booth.choose("Frame: Wanted");
  await booth.button("Take a photo").click();
  await expect(booth.button("Take the photo")).toBeEnabled();
  await expect(page.locator("video")).toHaveJSProperty("videoWidth", 2048);
  await booth.button("Take the photo").click();

  await booth.tool("Stickers");
  await booth.button("Add monkey").click();
  await booth.button("Delete sticker").waitFor();
  const outline = page.getByTestId("selection-outline");
  const placed = await outline.boundingBox();
  await booth.twist(placed, 2);
  // Twice the size, and an eighth of a turn makes a square's box √2 as wide.
  await expect.poll(async () => (await outline.boundingBox()).width / placed.width).toBeCloseTo(2 * Math.SQRT2, 0);
  await booth.button("Undo").click();
  await expect.poll(() => outline.boundingBox()).toEqual(placed);
  for (const [marker, dx, dy] of [
    ["selection-outline", -40, 30],
    ["selection-handle", -10, 50],
  ] as const) {
    const box = await page.getByTestId(marker).boundingBox();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + dx, y + dy, { steps: 8 });
    await page.mouse.up();
  }
  await expect.poll(async () => (await outline.boundingBox()).width).toBeGreaterThan(placed.width * 1.4);
  await booth.button("Undo").click();
  await expect.poll(async () => (await outline.boundingBox()).width).toBeCloseTo(placed.width, 0);
  expect((await outline.boundingBox()).x).toBeLessThan(placed.x - 25);
  await booth.button("Redo").click();

  await booth.tool("Text");
  await booth.button("Add caption").click();
  await page.getByRole("textbox", { name: "Caption" }).fill("Caught at last 🍌");
  await booth.button("Done").click();
  await booth.button("Edit caption").waitFor();
  await booth.tool("Looks");
  await booth.choose("Vintage");

  await booth.button("New photo").click();
  await expect(text(page, "Discard this picture?")).toBeVisible();
  await booth.button("Cancel").click();

  await booth.picture.click({ position: { x: 8, y: 8 } });
  await expect(outline).toHaveCSS("opacity", "0");
  const preview = await booth.picture.screenshot();
  expect(await difference(await booth.save(), preview)).toBeLessThan(5);
});

test("photos of any orientation, shape or size fill the frame upright, on a phone that has never synced", async ({
  page,
}) => {
  const booth = boothPage(page);
  await page.route("**/content/**", (route) => route.abort());
  await page.goto("/booth");

  // How the upright picture lies in a file of each orientation: mirrored first, then turned clockwise.
  const stored = [
    [false, 0],
    [true, 0],
    [false, 180],
    [true, 180],
    [true, 270],
    [false, 270],
    [true, 90],
    [false, 90],
  ] as const;
  for (const [index, [mirrored, degrees]] of stored.entries()) {
    const pixels = await quarteredPhoto(300, 400).flop(mirrored).png().toBuffer();
    await booth.pick(
      await sharp(pixels)
        .rotate(degrees)
        .withMetadata({ orientation: index + 1 })
        .jpeg()
        .toBuffer(),
    );
    expect(await readQuarters(await booth.save()), `export ${index + 1}`).toEqual(QUARTERS);
    expect(await readQuarters(await booth.picture.screenshot()), `editor ${index + 1}`).toEqual(QUARTERS);
    await booth.button("Saved").waitFor();
    await booth.button("New photo").click();
  }

  const clear = sharp({ create: { width: 3000, height: 2000, channels: 4, background: "#0000" } });
  for (const [name, picture, colors] of [
    ["panorama", quarteredPhoto(12_000, 600), QUARTERS],
    ["tiny", quarteredPhoto(12, 16), QUARTERS],
    ["transparent", clear, Array(4).fill("white")],
  ]) {
    await booth.pick(await picture.png().toBuffer(), "image/png");
    await expect.poll(async () => readQuarters(await booth.picture.screenshot()), name).toEqual(colors);
    await booth.button("New photo").click();
    await booth.button("Discard").click();
  }
});

test("a four-shot strip is shared with its link, and joins the day's animal and show on the recap", async ({
  page,
  baseURL,
}) => {
  const booth = boothPage(page);
  await booth.addShareSheet();
  await page.context().grantPermissions(["camera", "notifications"]);
  await page.goto("/booth");
  await booth.button("4-shot strip").click();
  await booth.button("Start the four shots").click();
  // The clock runs fast, so that the four countdowns do not take twelve real seconds.
  await expect
    .poll(() => page.clock.fastForward(1000).then(() => booth.picture.isVisible()), {
      intervals: [50],
      timeout: 60_000,
    })
    .toBe(true);
  await booth.choose("Frame: Mango");

  const strip = await booth.share();
  expect(strip.text).toBe(`Our day at Juniper Hollow Wildlife Park\n${baseURL}/booth`);
  expect(await sharp(strip.file).metadata()).toMatchObject({ format: "jpeg", width: 683, height: 2048 });
  await booth.save();
  await booth.button("Saved").waitFor();

  await page.goto("/animals/african-lion");
  await button(page, "I saw it").click();
  await button(page, "Seen today").waitFor();
  await button(page, "Back").click();
  await openTab(page, "Schedule");
  await page.getByRole("checkbox", { name: "Star Seal Splash at 12:30 PM" }).click();
  await page.clock.fastForward("03:00:00");
  await openTab(page, "Animals");
  await button(page, /^1 of \d+ species seen/).click();

  const tally = "1 animal seen · 1 show · 1 photo";
  await expect(page.getByRole("img", { name: tally })).toBeVisible();
  expect(await sharp(await booth.download("To gallery")).metadata()).toMatchObject({ width: 1080, height: 1920 });
  await booth.choose("Square");
  const square = await booth.share();
  expect(square.text).toContain(tally);
  expect(await sharp(square.file).metadata()).toMatchObject({ width: 1080, height: 1080 });
});
