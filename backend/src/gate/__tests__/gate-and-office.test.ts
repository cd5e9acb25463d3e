import { randomUUID } from "node:crypto";
import { Readable } from "node:stream";
import { parse } from "csv-parse/sync";
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from "vitest";
import { ordersApi, TICKET_PARK } from "../../__tests__/support/purchases";
import { runCommand } from "../../__tests__/support/run-command";
import { asGate, GATE_TOKEN, startTestServer, type TestServer } from "../../__tests__/support/test-server";

let server: TestServer;
let api: ReturnType<typeof ordersApi>;

beforeAll(async () => {
  server = await startTestServer({ park: TICKET_PARK });
  api = ordersApi(server.app);
});
afterAll(() => server.stop());
afterEach(async () => {
  await server.resetClock();
  vi.restoreAllMocks();
});

const run = (...args: string[]) => runCommand([...args, "--server", server.url]);

async function admit(...lines: string[]) {
  vi.spyOn(process, "stdin", "get").mockReturnValue(Readable.from([lines.join("\r\n")]));
  return (await run("admit")).stdout.trimEnd().split("\n");
}

describe("the gate", () => {
  it("admits a party once, and then says when it entered", async () => {
    const { codePayload, orderNumber } = await api.buy();
    expect(await admit(codePayload, "", codePayload.toLowerCase())).toEqual([
      `ADMIT 3 people | 2 Adult, 1 Child | order ${orderNumber}`,
      expect.stringMatching(/^ALREADY USED: Jun 15, 2027, 10:00 AM/),
    ]);
  });

  it("shows the buyer's name for an order number, however it is typed", async () => {
    const { orderNumber } = await api.buy();
    expect(await admit(orderNumber.toLowerCase().replace("-", " "))).toEqual([
      expect.stringMatching(/^ADMIT 3 people .* check the name: Ada Lovelace$/),
    ]);
  });

  it("lets part of a party in first", async () => {
    const { codePayload } = await api.buy();
    const answers = await admit(`2 ${codePayload}`, `2 ${codePayload}`, codePayload);
    expect(answers.map((answer) => answer.split(" | ")[0])).toEqual([
      "ADMIT 2 people, 1 still to come",
      "TOO MANY: only 1 left on this ticket, and nobody was counted",
      "ADMIT 1 person",
    ]);
  });

  it("turns away the wrong day, the refunded, the unpaid and the unknown", async () => {
    const tomorrow = await api.buy({ visitDate: "2027-06-16" });
    const refunded = await api.buy();
    const declined = await api.buy({ paymentToken: "decline" });
    await run("refund", refunded.orderNumber);
    server.setNow("2027-06-15T23:30:00-07:00");

    const unknown = [refunded.id, "AAAA-AAAA", "'; drop table orders; --\0", "x".repeat(5000)];
    const answers = await admit(tomorrow.codePayload, refunded.codePayload, declined.orderNumber, ...unknown);
    expect(answers.map((answer) => answer.split(" | ")[0])).toEqual([
      "WRONG DAY: valid on Wed, Jun 16, 2027",
      "REFUNDED",
      "UNPAID",
      ...unknown.map(() => "UNKNOWN: not one of this park's tickets"),
    ]);
  });

  it("does not use up a ticket when the answer to its scan is lost", async () => {
    const { codePayload } = await api.buy();
    const send = fetch;
    vi.spyOn(globalThis, "fetch").mockImplementationOnce((...request) => send(...request).then(() => Promise.reject()));
    const answers = await admit(codePayload, codePayload, codePayload);
    expect(answers.map((answer) => /^[A-Z ]+[A-Z]/.exec(answer)[0])).toEqual(["NO ANSWER", "ADMIT", "ALREADY USED"]);
  });

  it("admits no more than were paid for when many gates scan at once", async () => {
    const { codePayload: ticket } = await api.buy();
    const scan = () =>
      server.app.inject({
        method: "POST",
        url: "/gate/scans",
        headers: asGate,
        payload: { id: randomUUID(), ticket, people: 1 },
      });
    const responses = await Promise.all(Array.from({ length: 20 }, scan));
    expect(responses.filter((response) => response.json().result === "admit")).toHaveLength(3);
  });

  it("refuses a scan's id for a second ticket, and counts nobody on it", async () => {
    const [first, second] = [await api.buy(), await api.buy()];
    const id = randomUUID();
    const scan = (ticket: string) =>
      server.app.inject({ method: "POST", url: "/gate/scans", headers: asGate, payload: { id, ticket } });
    await scan(first.codePayload);
    expect((await scan(second.codePayload)).json().code).toBe("scan_conflict");
    expect(await admit(second.codePayload)).toEqual([expect.stringMatching(/^ADMIT 3 people/)]);
  });

  it("needs its token, which can do nothing else", async () => {
    expect((await server.app.inject({ method: "POST", url: "/gate/scans" })).statusCode).toBe(401);
    const { orderNumber, id } = await api.buy();
    for (const args of [
      ["orders"],
      ["refund", orderNumber],
      ["move", orderNumber, "2027-06-16"],
      ["forget", "ada@example.org", "--yes"],
      ["subscribers"],
      ["publish", TICKET_PARK],
    ]) {
      const result = await runCommand([...args, "--server", server.url], { STAFF_TOKEN: GATE_TOKEN });
      expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("refused STAFF_TOKEN") });
    }
    expect((await api.get(id)).status).toBe("paid");
  });
});

describe("the ticket office", () => {
  it("finds orders by number and by e-mail address, without their secrets", async () => {
    const order = await api.buy({ buyer: { name: "Grace Hopper", email: "Grace@example.org" } });
    for (const query of [order.orderNumber.toLowerCase(), "grace@EXAMPLE.org"]) {
      const { stdout } = await run("orders", query);
      expect(stdout).toContain(
        `${order.orderNumber}  paid    Jun 15, 2027  $75.00  0 of 3   2 Adult, 1 Child  Grace Hopper`,
      );
      expect(stdout).toContain("Paid: 1 order, $75.00");
    }
    expect((await run("orders", "AAAA-AAAA")).stdout).toBe("No orders found.\n");
    for (const query of ["grace@", "6/15/2027", "2027-02-30", "0000-01-01"]) {
      expect((await run("orders", query)).stderr).toContain("is not an order number, name, e-mail address or date");
    }
  });

  it("totals a day of visits, and a day of sales by the park's calendar", async () => {
    server.setNow("2027-06-30T23:30:00-07:00");
    await server.context.content.refresh();
    const visitDate = "2027-07-04";
    await Promise.all([
      api.buy({ visitDate }),
      api.buy({ visitDate }),
      api.buy({ visitDate, paymentToken: "decline" }),
    ]);
    await run("refund", (await api.buy({ visitDate })).orderNumber);

    const totals = "Paid: 2 orders, $150.00\n  4 Adult\n  2 Child\nRefunded: 1 order, $75.00\nPending: 0. Failed: 1.";
    expect((await run("orders", visitDate)).stdout).toContain(totals);
    expect((await run("orders", "--sold")).stdout).toContain(totals);
    expect((await run("orders", "--sold", "2027-07-01")).stdout).toBe("No orders found.\n");
  });

  it("exports CSV in which a buyer's text stays text", async () => {
    const names = ['=HYPERLINK("x","y")', "+1", "-1", "@SUM(A1)", 'Zoë "Z", Jr.'];
    for (const name of names) await api.buy({ visitDate: "2027-08-01", buyer: { name, email: "a@example.org" } });
    const rows = parse((await run("orders", "2027-08-01", "--csv")).stdout, { columns: true, bom: true });
    expect(rows.map((row) => row.buyerName).sort()).toEqual(
      [`'=HYPERLINK("x","y")`, "'+1", "'-1", "'@SUM(A1)", 'Zoë "Z", Jr.'].sort(),
    );
    expect(rows[0]).toMatchObject({ total: "75.00", people: "3", tickets: "2 Adult, 1 Child" });
  });

  it("refunds an order however often it is asked, and the phone learns of it", async () => {
    const { id, orderNumber, codePayload } = await api.buy();
    await admit(`1 ${codePayload}`);
    const stdout = `Order ${orderNumber} ($75.00) is refunded.\n1 person had already entered on it.\n`;
    expect(await run("refund", orderNumber)).toMatchObject({ exitCode: 0, stdout });
    expect(await run("refund", orderNumber)).toMatchObject({ exitCode: 0, stdout });
    expect((await api.get(id)).status).toBe("refunded");
  });

  it("refuses to refund what was never paid", async () => {
    const { orderNumber } = await api.buy({ paymentToken: "decline" });
    expect((await run("refund", orderNumber)).stderr).toContain("nothing to refund");
    expect((await run("refund", "AAAA-AAAA")).stderr).toContain("No order has that number");
  });
});
