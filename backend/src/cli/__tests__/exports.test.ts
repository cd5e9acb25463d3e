import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { parse } from "csv-parse/sync";
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { runCommand } from "../../__tests__/support/run-command";
import { asStaff, startTestServer, type TestServer } from "../../__tests__/support/test-server";
import { DatabaseUnavailable } from "../../db/database-errors";

/** Two full pages and part of a third. */
const ROWS = 230;
const NAME = 'Zoë "Z",\u2028]}';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  await server.db.execute(`
    insert into subscribers (email, first_name, consented_at)
    select n || '@example.org', '${NAME}', now() from generate_series(1, ${ROWS}) n`);
  // Many orders share each instant, and all of those instants share one millisecond.
  await server.db.execute(`
    insert into orders (id, order_number, status, visit_date, lines, total_minor, buyer_name, buyer_email, created_at)
    select gen_random_uuid(), md5(n::text), 'paid', '2027-06-15', '[]', 0, '${NAME}', n || '@example.org',
      '2027-06-15T17:00:00Z'::timestamptz + n % 7 * interval '1 microsecond'
    from generate_series(1, ${ROWS}) n`);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.stop());

/** Lets that many reads of the listed table through, and fails the rest as an outage does. */
function loseDatabaseAfter(pages: number): void {
  const select = server.db.select.bind(server.db);
  let read = 0;
  vi.spyOn(server.db, "select").mockImplementation((columns) => {
    const readsPage = !columns || "orderNumber" in columns;
    if (readsPage && read++ >= pages) throw new DatabaseUnavailable("Gone.");
    return select(columns);
  });
}

describe.each([
  { list: "subscribers", command: ["subscribers"], path: "/staff/subscribers", email: "email", name: "firstName" },
  {
    list: "orders",
    command: ["orders", "--csv"],
    path: "/staff/orders/search",
    body: JSON.stringify({ by: "visitDate" }),
    email: "buyerEmail",
    name: "buyerName",
  },
])("the export of $list", ({ list, command, path, body, email, name }) => {
  const ask = () =>
    fetch(server.url + path, {
      method: body ? "POST" : "GET",
      headers: { ...asStaff, "content-type": "application/json" },
      body,
    });
  const run = (url = server.url) => runCommand([...command, "--server", url]);

  it("is one JSON object, sent in parts, and holds every row once", async () => {
    const response = await ask();
    const rows = (await response.json())[list];
    expect(response.headers.get("transfer-encoding")).toBe("chunked");
    expect([rows.length, new Set(rows.map((row) => row[email])).size]).toEqual([ROWS, ROWS]);
    expect(Object.keys(rows[0]).join()).not.toMatch(/token|sweep|exact/i);
  });

  it("is printed whole, with names as they were typed", async () => {
    const { stdout, exitCode } = await run();
    const rows = parse(stdout, { columns: true, bom: true });
    // One byte order mark, at the start, is how Excel knows that the file is UTF-8.
    expect(stdout.lastIndexOf("\uFEFF")).toBe(0);
    expect([exitCode, rows.length, new Set(rows.map((row) => row[name]))]).toEqual([0, ROWS, new Set([NAME])]);
  });

  it("is a plain 503, and prints nothing, if the database is away from the start", async () => {
    loseDatabaseAfter(0);
    const response = await ask();
    expect([response.status, (await response.json()).code]).toEqual([503, "unavailable"]);
    expect(await run()).toMatchObject({ exitCode: 1, stdout: "" });
  });

  it("cannot be read as JSON if it breaks midway", async () => {
    loseDatabaseAfter(2);
    await expect((await ask()).json()).rejects.toThrow();
    expect(server.logs.join()).toContain("a list broke off");
  });

  it("ends in a line that says so if it breaks midway, even when a proxy closes it politely", async () => {
    const whole = await (await ask()).text();
    const firstRows = `${whole.split("\n").slice(0, 3).join("\n")}\n`;
    const proxy = createServer((_request, response) => response.end(firstRows)).listen(0, "127.0.0.1");
    onTestFinished(() => void proxy.close());
    await once(proxy, "listening");
    loseDatabaseAfter(2);

    for (const url of [server.url, `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`]) {
      expect(await run(url)).toEqual({
        exitCode: 1,
        stdout: expect.stringMatching(/@example\.org.*\nINCOMPLETE EXPORT[^\n]*\n$/s),
        stderr: expect.stringContaining("did not send the whole list"),
      });
    }
  });
});
