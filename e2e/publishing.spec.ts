import { execFile } from "node:child_process";
import { appendFile, cp, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { SAMPLE_PARK_DIR } from "../backend/src/package-paths";
import { COMMAND } from "../scripts/build-backend";
import { TEST_STAFF_TOKEN } from "../scripts/demo-server";
import { button, openTab, text } from "./support/steps";
import { expect, test, TODAY } from "./support/test";
import { expectTicket, fillCheckout } from "./support/ticket-steps";
import { findAxeFaultsInBothThemes } from "./tour/checks";

/** Runs the real command, as the content team does, and returns what it printed. */
async function publish(folder, demo) {
  const args = [COMMAND, "publish", folder, "--server", demo.url, "--yes"];
  const env = { ...process.env, STAFF_TOKEN: TEST_STAFF_TOKEN };
  return (await promisify(execFile)(process.execPath, args, { env })).stdout;
}

async function returnToAppLater(page) {
  await page.clock.fastForward("06:00");
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}

// The worker's other journeys expect the sample park.
test.afterEach(({ demo }) => publish(SAMPLE_PARK_DIR, demo));

test("a new price, a cancellation, a removed species and a closed day each reach an open app", async ({
  page,
  demo,
}, testInfo) => {
  const folder = testInfo.outputPath("park");
  await cp(SAMPLE_PARK_DIR, folder, { recursive: true });
  const edit = async (file, from, to) =>
    writeFile(join(folder, file), (await readFile(join(folder, file), "utf8")).replace(from, to));
  const leopard = page.getByRole("button", { name: /^Leopard\b(?! gecko)/ });

  await page.goto("/schedule");
  await page.getByRole("checkbox", { name: "Star Wings of the Wild at 11:30 AM" }).click();
  await page.getByRole("radio", { name: "My plan" }).click();
  const reminder = page.getByRole("switch", { name: "Reminder for Wings of the Wild" });
  await expect(reminder).toBeVisible();

  await test.step("the price changes in the middle of checkout", async () => {
    await openTab(page, "Home");
    await fillCheckout(page);
    await edit("tickets.csv", "Adult,30.00", "Adult,$32.50");
    expect(await publish(folder, demo)).toContain('ticket type "Adult": price from "$30.00" to "$32.50"');

    await button(page, "Pay $75.00").click();
    await expect(page.getByRole("dialog", { name: "Prices changed, please review" })).toBeVisible();
    await button(page, "Accept $80.00").click();
    await button(page, "Pay $80.00").click();
    await expectTicket(page);
  });

  await test.step("the starred show is cancelled, and a species leaves", async () => {
    await button(page, "Back").click();
    await openTab(page, "Animals");
    await page.getByRole("searchbox").fill("leopard");
    await expect(leopard).toBeVisible();

    await appendFile(join(folder, "changes.csv"), "wings-morning,3/10/2027,yes\n");
    await edit("species.csv", /^leopard,.*\n/m, "");
    expect(await publish(folder, demo)).toMatch(/cancellation "Wings of the Wild.*removed:\s+species "Leopard"/s);
    await returnToAppLater(page);

    await expect(leopard).toHaveCount(0);
    await openTab(page, "Schedule");
    await expect(text(page, "Cancelled")).toBeVisible();
    await expect(reminder).toHaveCount(0);
  });

  await test.step("the day of the ticket closes", async () => {
    await appendFile(join(folder, "hours.csv"), `${TODAY},${TODAY},,,\n`);
    expect(await publish(folder, demo)).toMatch(/tickets sold.*\s+Mar 10, 2027: \d+ order/);
    await returnToAppLater(page);

    await openTab(page, "Home");
    await button(page, /The park is closed on this day/)
      .first()
      .click();
    await expect(page.getByRole("alert")).toContainText("The park is closed on Wednesday, March 10");
    expect(await findAxeFaultsInBothThemes(page)).toEqual([]);
  });
});
