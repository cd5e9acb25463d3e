import { button, openSynced, openTab, text } from "./support/steps";
import { expect, test, TODAY } from "./support/test";
import { buyTickets } from "./support/ticket-steps";

const checkbox = (page, name) => page.getByRole("checkbox", { name });
const stop = (page, title) => checkbox(page, `Done: ${title}`);

/** From now on the park's answers have this item cancelled. */
async function cancelAtThePark(page, timetableId) {
  await page.route("**/content/sync*", async (route) => {
    const answer = await (await route.fetch({ url: route.request().url().split("?")[0] })).json();
    answer.schedule.find(({ id }) => id === `${timetableId}-${TODAY}`).cancelled = true;
    await route.fulfill({ json: answer });
  });
}

test("a visitor buys tickets, plans the day offline, follows it on the map, and replans round a cancellation", async ({
  page,
  context,
}) => {
  await test.step("buy tickets, and go on to the day's plan", async () => {
    await openSynced(page);
    await buyTickets(page);
    await button(page, "Plan your day").click();
    await page.getByRole("radio", { name: /^My plan/ }).click();
    await button(page, "Plan my day").waitFor();
  });

  await test.step("plan with no signal", async () => {
    await context.setOffline(true);
    await button(page, "Plan my day").click();
    await button(page, "Show more").click();
    for (const name of ["African lion", "Plains zebra", "Reticulated giraffe", "Indian peafowl"]) {
      await checkbox(page, name).click();
    }
    await page.getByRole("searchbox", { name: "Search what to see" }).fill("wings");
    await checkbox(page, "Wings of the Wild").click();
    await expect(page.getByRole("radio", { name: "Chosen (5)" })).toBeVisible();
    await button(page, "Plan my day").click();

    await expect(checkbox(page, /^Done: /)).toHaveCount(4);
    await expect(button(page, /^Safari Drive, Plains zebra, Reticulated giraffe/)).toBeVisible();
    await expect(text(page, "Has no fixed place on the map")).toBeVisible();
    await expect(text(page, /^11:30\sAM$/)).toBeVisible();
  });

  await test.step("see the numbered route, and what is next", async () => {
    await button(page, "Show on map").click();
    await expect(button(page, /^Stop 1, Wings of the Wild/)).toBeVisible();
    await expect(button(page, /^Stop \d, /)).toHaveCount(4);
    await openTab(page, "Home");
    await expect(text(page, "Set off at 11:21 AM")).toBeVisible();
  });

  await test.step("hear of a cancellation, which changes nothing by itself", async () => {
    await cancelAtThePark(page, "wings-morning");
    await context.setOffline(false);
    await page.clock.fastForward("06:00");
    await page.reload();
    await expect(text(page, "Wings of the Wild at 11:30 AM is cancelled.")).toBeVisible();
    await context.setOffline(true);
    await button(page, "Whole day").click();
    await expect(button(page, /^Wings of the Wild/).first()).toContainText("Cancelled");
    await expect(text(page, /^3:15\sPM$/)).toHaveCount(0);
  });

  await test.step("replan offline, which takes the afternoon show and keeps what was done", async () => {
    await stop(page, "Lion Rock").click();
    await button(page, "Replan").click();
    await expect(text(page, /^3:15\sPM$/)).toBeVisible();
    await expect(text(page, "The schedule has changed")).toHaveCount(0);
    await expect(stop(page, "Lion Rock")).toBeChecked();
    await expect(stop(page, "Wings of the Wild")).not.toBeChecked();
  });
});
