import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { purchase, TICKET_PARK } from "../../__tests__/support/purchases";
import { runCommand } from "../../__tests__/support/run-command";
import { startTestServer, type TestServer } from "../../__tests__/support/test-server";
import { claimDatabase } from "../../db/mode-store";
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

  it("explain a password that breaks the database's URL, without printing it", async () => {
    const { stderr } = await runCommand(["serve"], {
      ...SETTINGS,
      DATABASE_URL: "postgres://park:hun#ter@127.0.0.1/x",
    });
    expect(stderr).toContain("Percent-encode");
    expect(stderr).not.toContain("hun");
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
