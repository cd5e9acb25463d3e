import { randomUUID } from "node:crypto";
import Papa from "papaparse";
import { afterAll, beforeAll, expect, it } from "vitest";
import { runCommand } from "../../__tests__/support/run-command";
import { startTestServer, type TestServer } from "../../__tests__/support/test-server";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ now: "2027-06-15T17:00:00Z", publicUrl: "https://park.example" });
});
afterAll(() => server.stop());

const subscribe = (fields: object) =>
  server.app.inject({ method: "POST", url: "/subscriptions", payload: { consent: true, ...fields } });

async function exported(email: string) {
  const { stdout } = await runCommand(["subscribers", "--server", server.url]);
  return Papa.parse<Record<string, string>>(stdout, { header: true }).data.find((row) => row.email === email);
}

it("takes an address once, whatever its case and spaces, even when it comes many times at once", async () => {
  const emails = ["ana@example.org", " Ana@Example.org ", "ANA@EXAMPLE.ORG"];
  const responses = await Promise.all(emails.map((email) => subscribe({ email })));
  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([201, 409, 409]);
  expect(responses.find(({ statusCode }) => statusCode === 409).json().code).toBe("already_subscribed");
  expect(server.logs.join()).not.toMatch(/ana@/i);
});

it.each([{ consent: false }, { consent: "true" }, { email: "ben@" }, { firstName: "Ben\0" }])(
  "refuses %j",
  async (fields) => {
    const response = await subscribe({ email: "ben@example.org", ...fields });
    expect([response.statusCode, response.json().code]).toEqual([400, "invalid"]);
  },
);

it("exports the time of consent and a link, to staff only, with names that a spreadsheet cannot run", async () => {
  await subscribe({ email: "cy@example.org", firstName: '=SUM(1,2)"' });
  expect(await exported("cy@example.org")).toEqual({
    email: "cy@example.org",
    firstName: `'=SUM(1,2)"`,
    consentedAt: "2027-06-15T17:00:00.000Z",
    unsubscribeUrl: expect.stringMatching(/^https:\/\/park\.example\/subscriptions\/unsubscribe\/[\w-]{36}$/),
  });
  expect((await server.app.inject("/staff/subscribers")).statusCode).toBe(401);
});

it("unsubscribes only after the confirming click, and lets the person come back", async () => {
  await subscribe({ email: "di@example.org" });
  const url = new URL((await exported("di@example.org")).unsubscribeUrl).pathname;

  expect((await server.app.inject(url)).body).toContain('<form method="post">');
  expect((await server.app.inject(url.slice(0, -4))).body).toContain("This link is incomplete");
  expect(await exported("di@example.org")).toBeDefined();

  const headers = { "content-type": "application/x-www-form-urlencoded" };
  expect((await server.app.inject({ method: "POST", url, headers })).body).toContain("You're unsubscribed");
  expect(await exported("di@example.org")).toBeUndefined();
  expect((await server.app.inject(url)).body).toContain("You're unsubscribed");
  expect((await subscribe({ email: "di@example.org" })).statusCode).toBe(201);
});

it("lets only the sender who added an address unsubscribe it", async () => {
  const [mine, strangers] = [randomUUID(), randomUUID()];
  const join = async (email: string, unsubscribeToken: string) => (await subscribe({ email, unsubscribeToken })).json();
  const leave = async (payload: object) =>
    (await server.app.inject({ method: "POST", url: "/subscriptions/unsubscribe", payload })).json();

  expect(await join("eve@example.org", mine)).toEqual({ status: "subscribed" });
  expect(await join("Eve@example.org", mine)).toMatchObject({ code: "already_subscribed", tokenHolds: true });
  expect(await join("fay@example.org", mine)).toMatchObject({ code: "invalid" });

  expect(await join("eve@example.org", strangers)).toMatchObject({ code: "already_subscribed", tokenHolds: false });
  expect(await leave({ email: "eve@example.org" })).toMatchObject({ code: "invalid" });
  expect(await leave({ unsubscribeToken: strangers })).toEqual({ status: "already_ended" });
  expect(await exported("eve@example.org")).toBeDefined();

  expect(await leave({ unsubscribeToken: mine })).toEqual({ status: "unsubscribed" });
  expect(await leave({ unsubscribeToken: mine })).toEqual({ status: "already_ended" });
  expect(await exported("eve@example.org")).toBeUndefined();
});
