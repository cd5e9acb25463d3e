import { test as base, expect } from "@playwright/test";
import { startDemoServer } from "../../scripts/demo-server";

/** Wednesday, March 10, 2027, at 10:30 in the park. The server's clock and the browser's both start here. */
export const NOW = "2027-03-10T18:30:00.000Z";
export const TODAY = "2027-03-10";

export const test = base.extend({
  // One real backend for each worker, so that the stand-in's switches touch no other journey.
  demo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const demo = await startDemoServer(["--now", NOW]);
      await provide(demo);
      await demo.stop();
    },
    { scope: "worker", timeout: 180_000 },
  ],

  baseURL: ({ demo }, provide) => provide(demo.url),

  context: async ({ context }, provide) => {
    const errors = [];
    context.on("weberror", (event) => errors.push(event.error()));
    await context.clock.install({ time: NOW });
    await provide(context);
    // The app asks for things by itself, so a route may still be answering when its journey ends.
    await Promise.all(context.pages().map((page) => page.unrouteAll({ behavior: "ignoreErrors" })));
    expect(errors).toEqual([]);
  },
});

export { expect };
