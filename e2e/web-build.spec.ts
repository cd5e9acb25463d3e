import { once } from "node:events";
import { createServer } from "node:http";
import { button, openSynced, openTab, text } from "./support/steps";
import { expect, test } from "./support/test";

/** Stands in front of the demo, and after `release()` hands out a web build whose page is new. */
async function startReleasingProxy(demoUrl) {
  let released = false;
  const changes = {
    "/index.html": (page) => page.replace("<html", '<html data-release="second"'),
    "/sw.js": (worker) => worker.replace('url:"index.html",revision:"', "$&second-"),
  };
  const server = createServer(async (request, response) => {
    const answer = await fetch(demoUrl + request.url, { headers: { accept: request.headers.accept } });
    const change = released && changes[new URL(answer.url).pathname];
    response.writeHead(answer.status, { "content-type": answer.headers.get("content-type") });
    response.end(change ? change(await answer.text()) : Buffer.from(await answer.arrayBuffer()));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, release: () => (released = true), server };
}

const withProxy = test.extend({
  serviceWorkers: "allow",
  site: async ({ demo }, provide) => {
    const proxy = await startReleasingProxy(demo.url);
    await provide(proxy);
    proxy.server.close().closeAllConnections();
  },
  baseURL: ({ site }, provide) => provide(site.url),
});

withProxy(
  "a new web build is offered, opens with the stored content, and holds no API answer",
  async ({ page, site }) => {
    await openSynced(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null, undefined, { timeout: 60_000 });

    site.release();
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect(text(page, "A new version is ready.")).toBeVisible();
    await expect(page.locator("html")).not.toHaveAttribute("data-release");

    await page.context().setOffline(true);
    await button(page, "Reload").click();
    await expect(page.locator("html")).toHaveAttribute("data-release", "second");
    await expect(button(page, "Buy tickets")).toBeVisible();

    const cached = await page.evaluate(async () => {
      const requests = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
      return requests.flat().map(({ url }) => new URL(url).pathname);
    });
    expect(cached).toContain("/index.html");
    expect(cached.filter((path) => path.startsWith("/content"))).toEqual([]);
  },
);

test("a start does without the map's code, and a failed download of it can be tried again", async ({ page }) => {
  const scripts = [];
  page.on("response", (response) => response.url().endsWith(".js") && scripts.push(response.text()));
  await page.route("**/*-screens-*.js", (route) => route.abort());
  await openSynced(page);
  expect((await Promise.all(scripts)).some((script) => script.includes("[Reanimated]"))).toBe(false);

  await openTab(page, "Map");
  await expect(text(page, "Connect to the internet to use this")).toBeVisible();
  await page.unrouteAll();
  await button(page, "Retry").click();
  await expect(page.getByTestId("pin-animal").first()).toBeVisible();
  expect((await Promise.all(scripts)).some((script) => script.includes("[Reanimated]"))).toBe(true);
});
