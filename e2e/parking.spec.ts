import sharp from "sharp";
import { button, doubleTap, middleOf, openSynced, openThenGoOffline, stopClock, text } from "./support/steps";
import { expect, test } from "./support/test";

const IN_THE_LOT = { latitude: 33.4744, longitude: -116.8352, accuracy: 12 };
const BY_THE_LAKE = { latitude: 33.4771, longitude: -116.8352, accuracy: 12 };

const saveCard = (page) => button(page, /^Save parking spot/);
const carCard = (page) => button(page, /^Back to my car/);
const answer = (page, name) => button(page.getByRole("dialog"), name).click();

async function saveWithNote(page, note) {
  await page.getByRole("textbox", { name: "Note (optional)" }).fill(note);
  await button(page, "Save here").click();
}

async function choosePhoto(page) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose photo").click();
  const buffer = await sharp({ create: { width: 80, height: 60, channels: 3, background: "teal" } })
    .jpeg()
    .toBuffer();
  await (await chooser).setFiles({ name: "row.jpg", mimeType: "image/jpeg", buffer });
  await expect(button(page, "Remove photo")).toBeVisible();
}

const countStoredPhotos = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open("wildlife-park-photos"));
    return result(database.transaction("files").objectStore("files").count());
  });

test.describe("with location allowed", () => {
  test.use({ permissions: ["geolocation"], geolocation: IN_THE_LOT });

  test("checks 3 and 4: a spot survives a restart, is replaced only on purpose, and can be cleared", async ({
    page,
    context,
  }) => {
    await openSynced(page);
    await saveCard(page).click();
    await choosePhoto(page);
    await saveWithNote(page, "Lot B row 4");
    await expect(text(page, "You are at your car")).toBeVisible();

    await page.goto("/");
    await carCard(page).click();
    await expect(text(page, "Lot B row 4")).toBeVisible();
    await expect(page.getByTestId("pin-car")).toBeInViewport();
    await expect(page.getByAltText("Your photo of the parking spot")).toBeVisible();

    await context.setGeolocation({ ...BY_THE_LAKE, accuracy: 80 });
    await button(page, "New spot").click();
    await saveWithNote(page, "Lot C");
    await expect(text(page, "It may be off by about 260 ft")).toBeVisible();
    await answer(page, "Save anyway");
    await expect(text(page, "Replace your saved spot?")).toBeVisible();
    await answer(page, "Cancel");
    await button(page, "Keep my saved spot").click();
    await expect(text(page, "Lot B row 4")).toBeVisible();

    await button(page, "Clear").click();
    await answer(page, "Clear");
    await button(page, "Back").click();
    await expect(saveCard(page)).toBeVisible();
  });

  test("the second tap of a double tap answers no question, dismisses none and presses nothing beneath", async ({
    page,
    context,
  }) => {
    // On a desktop the app is a column in the middle of the window.
    await page.setViewportSize({ width: 900, height: 740 });
    await page.goto("/parking");
    await saveWithNote(page, "Lot B row 4");
    await expect(text(page, "You are at your car")).toBeVisible();
    await context.setGeolocation({ ...BY_THE_LAKE, accuracy: 80 });
    await button(page, "New spot").click();

    const saveHere = await middleOf(button(page, "Save here"));
    await doubleTap(page, saveHere, 150, () => expect(button(page, "Save anyway")).toBeVisible());
    const question = text(page, "Replace your saved spot?");
    await doubleTap(page, await middleOf(button(page, "Save anyway")), 400, () => expect(question).toBeVisible());
    await expect(question).toBeVisible();

    await doubleTap(page, saveHere, 250, () => expect(question).toBeHidden());
    await button(page, "Keep my saved spot").click();
    await expect(text(page, "Lot B row 4")).toBeVisible();
    await expect(page.getByRole("dialog")).toHaveCount(0);
  });

  test.describe("and no signal", () => {
    test.use({ serviceWorkers: "allow" });

    test("check 3, offline: the spot is kept, and the way back to it is shown", async ({ page, context }) => {
      await openThenGoOffline(page);
      await saveCard(page).click();
      await saveWithNote(page, "Lot B row 4");
      await expect(text(page, "You are at your car")).toBeVisible();

      await context.setGeolocation(BY_THE_LAKE);
      await context.clock.setSystemTime("2027-03-12T18:30:00Z");
      await page.goto("/");
      await button(page, "Back to my car, Lot B row 4, Saved 2 days ago").click();
      await expect(page.getByTestId("pin-car")).toBeInViewport();
      await expect(text(page, "Your car is 0.2 mi south")).toBeVisible();

      await button(page, "Show on map").click();
      await expect(page.getByRole("heading", { name: "Back to my car" })).toBeVisible();
      await expect(button(page, "From my location")).toBeVisible();
      await expect(page.getByTestId("route-line").first()).toBeAttached();
    });
  });
});

test("check 5: with location denied, a dropped pin is saved, and only once by a double tap", async ({ page }) => {
  await openSynced(page);
  await saveCard(page).click();
  await choosePhoto(page);
  await saveWithNote(page, "By the oak");
  await expect(text(page, "Location is off for this app. Tap the map where you parked.")).toBeVisible();
  await expect(button(page, "Save this spot")).toBeDisabled();

  await page.getByTestId("drawn-map").tap({ position: { x: 120, y: 380 } });
  await expect(button(page, "Save this spot")).toBeEnabled();
  await doubleTap(page, await middleOf(button(page, "Save this spot")), 150);
  await expect(text(page, "By the oak")).toBeVisible();
  await expect(text(page, "pin dropped by hand")).toBeVisible();
  await expect(page.getByTestId("pin-car")).toBeInViewport();
  expect(await countStoredPhotos(page)).toBe(1);
});

test("a tap made before the map has been drawn drops the pin where it landed", async ({ page }) => {
  await openSynced(page);
  await saveCard(page).click();
  await expect(button(page, "Drop a pin instead")).toBeVisible();
  // The map is measured on a timer, so it cannot mount while the clock stands still.
  await stopClock(page);
  await button(page, "Drop a pin instead").click();
  await expect(page.getByTestId("park-map")).toBeVisible();
  await page.touchscreen.tap(90, 300);
  await expect(page.getByTestId("drawn-map")).toHaveCount(0);
  await page.clock.resume();

  await expect(button(page, "Save this spot")).toBeEnabled();
  expect(await middleOf(page.getByTestId("pin-car"))).toEqual({
    x: expect.closeTo(90, -1),
    y: expect.closeTo(300, -1),
  });
});
