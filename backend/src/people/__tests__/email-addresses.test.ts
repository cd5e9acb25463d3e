import { afterAll, beforeAll, expect, it } from "vitest";
import { ordersApi, TICKET_PARK } from "../../__tests__/support/purchases";
import { runCommand } from "../../__tests__/support/run-command";
import { startTestServer, type TestServer } from "../../__tests__/support/test-server";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ park: TICKET_PARK });
});
afterAll(() => server.stop());

const staff = async (...args: string[]) => (await runCommand([...args, "--server", server.url])).stdout;

const MAILBOXES = [
  { shown: "tom&ann@example.org", mailed: "tom&ann@example.org", others: ["Tom&Ann@Example.org"] },
  {
    shown: "ann@bücher.example",
    mailed: "ann@xn--bcher-kva.example",
    others: ["ANN@BÜCHER.example", "ann@bu\u0308cher.example", "ann@xn--bcher-kva.example"],
  },
];

it.each(MAILBOXES)("finds every order of $shown by any spelling, and shows it readably", async ({ shown, others }) => {
  const spellings = [shown, ...others];
  for (const email of spellings) await ordersApi(server.app).buy({ buyer: { name: "Ann", email } });
  for (const email of spellings) {
    const rows = (await staff("orders", email, "--csv")).toLowerCase().split("\n");
    expect(rows.filter((row) => row.includes(shown))).toHaveLength(spellings.length);
  }
});

it.each(MAILBOXES)("subscribes $shown once, and exports it as $mailed", async ({ shown, mailed, others }) => {
  const subscribe = async (email: string) =>
    (await server.app.inject({ method: "POST", url: "/subscriptions", payload: { email, consent: true } })).statusCode;
  expect(await subscribe(shown)).toBe(201);
  for (const email of others) expect(await subscribe(email)).toBe(409);
  expect(await staff("subscribers")).toContain(`\n${mailed},`);
});
