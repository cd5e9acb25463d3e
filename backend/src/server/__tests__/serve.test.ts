import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { ordersApi, purchase, TICKET_PARK } from "../../__tests__/support/purchases";
import { runCommand } from "../../__tests__/support/run-command";
import { createThrowawayDatabase, POSTGRES_URL } from "../../__tests__/support/test-database";
import { startTestServer, type TestServer } from "../../__tests__/support/test-server";
import { claimDatabase } from "../../db/mode-store";
import { openPostgres } from "../../db/open-postgres";
import { createLocalProcessor } from "../../stand-in/local-processor";

describe("serve's settings", () => {
  const SETTINGS = {
    DATABASE_URL: "postgres:///never-opened",
    PUBLIC_URL: "https://tickets.example.org",
    STAFF_TOKEN: "staff-0123456789abcdef",
    GATE_TOKEN: "gate-0123456789abcdef",
    STRIPE_SECRET_KEY: "sk_test_secret",
    STRIPE_PUBLISHABLE_KEY: "pk_test_public",
    STRIPE_WEBHOOK_SECRET: "whsec_secret",
  };

  it("are all named when they are missing", async () => {
    const names = Object.keys(SETTINGS);
    const { exitCode, stderr } = await runCommand(["serve"], Object.fromEntries(names.map((name) => [name, ""])));
    expect(exitCode).toBe(1);
    for (const name of names) expect(stderr).toContain(`${name} is missing`);
  });

  it.each([
    ["PUBLIC_URL", "tickets.example.com"],
    ["PUBLIC_URL", "https://example.com/tickets"],
    ["STAFF_TOKEN", "hunter2"],
    ["GATE_TOKEN", SETTINGS.STAFF_TOKEN],
    ["STRIPE_PUBLISHABLE_KEY", "sk_test_secret"],
    ["STRIPE_PUBLISHABLE_KEY", "pk_live_public"],
    ["TRUST_PROXY", "true"],
    ["WRITE_RATE_LIMIT", "lots"],
  ])("refuse %s=%s without printing the value", async (name, value) => {
    const { stderr } = await runCommand(["serve"], { ...SETTINGS, [name]: value });
    expect(stderr).toContain(`  ${name} `);
    expect(stderr).not.toContain(value);
  });
});

describe("a running server", () => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer({ park: TICKET_PARK });
  });
  afterAll(() => server.stop());

  it("reports its health, with security headers", async () => {
    const { statusCode, headers } = await server.app.inject("/health");
    expect(statusCode).toBe(200);
    expect(headers).toMatchObject({ "x-content-type-options": "nosniff", "referrer-policy": "no-referrer" });
    expect(headers["content-security-policy"]).toContain("default-src 'self'");
  });

  it("lets a web app on another origin buy, but not send a staff token", async () => {
    const headers = { origin: "http://localhost:8081", "access-control-request-method": "POST" };
    expect((await server.app.inject({ method: "OPTIONS", url: "/orders", headers })).headers).toMatchObject({
      "access-control-allow-origin": "*",
      "access-control-allow-headers": "content-type",
    });
  });

  it.each([
    [{ url: "/orders/%zz" }, 400, "invalid"],
    [{ url: `/orders/${"x".repeat(500)}` }, 404, "not_found"],
    [{ url: "/orders", method: "DELETE" }, 404, "not_found"],
    [{ url: "/orders", method: "POST", payload: "{", headers: { "content-type": "application/json" } }, 400, "invalid"],
    [{ url: "/stand-in", method: "PUT", payload: { timeOut: true } }, 400, "invalid"],
  ])("answers a bad request (%#) with a code and a message", async (request, statusCode, code) => {
    const response = await server.app.inject(request);
    expect([response.statusCode, response.json()]).toEqual([statusCode, { code, message: expect.any(String) }]);
  });

  it("keeps a demo's database from being used for real sales", async () => {
    await claimDatabase(server.db, "demo");
    await expect(claimDatabase(server.db, "live")).rejects.toThrow("belongs to a demo");
  });

  it("finishes a purchase that is under way before it stops", async () => {
    const local = createLocalProcessor(server.db);
    let stopped: Promise<void>;
    const processor = {
      ...local,
      open(sale) {
        stopped = stopping.stop();
        return expect
          .poll(() => stopping.app.server.listening)
          .toBe(false)
          .then(() => local.open(sale));
      },
    };
    const stopping = await startTestServer({ db: server.db, processor, standIn: undefined });

    const response = await fetch(`${stopping.url}/orders`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(purchase()),
    });
    expect(await response.json()).toMatchObject({ status: "paid" });
    await stopped;
  });
});

describe.runIf(POSTGRES_URL)("on PostgreSQL", () => {
  async function newDatabase() {
    const { url, drop } = await createThrowawayDatabase(POSTGRES_URL);
    onTestFinished(drop);
    return url;
  }

  /** A cable between the server and its database that the test can pull out. */
  async function plugIn(databaseUrl: string) {
    const url = new URL(databaseUrl);
    const [port, host] = [Number(url.port || 5432), url.hostname];
    const sockets = new Set<Socket>();
    const relay = createServer((near) => {
      const far = connect(port, host);
      for (const socket of [near, far]) sockets.add(socket.on("error", () => {}));
      near.pipe(far).pipe(near);
    });
    await once(relay.listen(0, "127.0.0.1"), "listening");
    url.host = `127.0.0.1:${relay.address().port}`;
    return {
      url: url.href,
      pull() {
        relay.close();
        for (const socket of sockets) socket.destroy();
      },
      restore: () => once(relay.listen(Number(url.port), "127.0.0.1"), "listening"),
    };
  }

  it("migrates once when several servers start together", async () => {
    const url = await newDatabase();
    const connections = await Promise.all([1, 2, 3, 4].map(() => openPostgres(url)));
    const { rows } = await connections[0].db.execute("select hash from drizzle.__drizzle_migrations");
    await Promise.all(connections.map(({ close }) => close()));
    expect(new Set(rows.map(({ hash }) => hash)).size).toBe(rows.length);
  });

  it("answers 503 and keeps serving content while the database is away, and recovers by itself", async () => {
    const cable = await plugIn(await newDatabase());
    const { db, close } = await openPostgres(cable.url);
    const server = await startTestServer({ db, park: TICKET_PARK });
    onTestFinished(() => server.stop().then(close).then(cable.pull));
    const api = ordersApi(server.app);
    const paid = await api.buy();

    // Each of these takes a connection that is already dead, more often than the pool has connections.
    for (let outage = 0; outage < 12; outage++) {
      await db.execute("select 1").catch(() => db.execute("select 1"));
      cable.pull();
      await expect(db.transaction(async () => {})).rejects.toThrow();
      await cable.restore();
    }

    cable.pull();
    const request = purchase();
    const refused = await api.post(request);
    expect([refused.statusCode, refused.json().code]).toEqual([503, "unavailable"]);
    expect(await api.get(paid.id)).toMatchObject({ code: "unavailable" });
    expect((await server.app.inject("/health")).statusCode).toBe(503);
    expect((await server.app.inject("/content/sync")).json().parkInfo.name).toBe("Ticket Park");

    await cable.restore();
    expect((await api.post(request)).json()).toMatchObject({ status: "paid" });
    expect((await server.app.inject("/health")).statusCode).toBe(200);
  });
});
