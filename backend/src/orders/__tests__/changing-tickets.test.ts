import { randomUUID } from "node:crypto";
import { appendFile, cp, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Readable } from "node:stream";
import type { OrderAnswer } from "@park/domain/orders/order-schema";
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { ordersApi, purchase, TICKET_PARK } from "../../__tests__/support/purchases";
import { runCommand } from "../../__tests__/support/run-command";
import { asStaff, startTestServer, type TestServer } from "../../__tests__/support/test-server";
import { ProcessorUnavailable } from "../../payments/card-processor";
import { publishFolder } from "../../publishing/publish-folder";
import { createLocalProcessor } from "../../stand-in/local-processor";
import { readPlacesSold } from "../places";

// Each test that fills a day takes one of its own in August, when six people fit.
const HOURS = `from,to,weekdays,openTime,closeTime,capacity
,,,09:00,17:00,
2027-06-20,2027-06-20,,,,
2027-08-01,2027-08-31,,09:00,17:00,6
`;
const TICKETS = `id,name,price,validFrom,validTo,capacity,entryFrom,requires
adult,Adult,30.00,,,,,
child,Child,15.00,,,,,
infant,Infant,0.00,,,,,adult
twilight,Twilight,14.00,,,,3 hours before closing,
tour,Tour,50.00,,,2,,
july,July Pass,20.00,2027-07-01,2027-07-31,,,
`;
const PRICES = { adult: 3000, child: 1500, infant: 0, twilight: 1400, tour: 5000, july: 2000 };

let park: string;
let server: TestServer;
let api: ReturnType<typeof ordersApi>;

beforeAll(async () => {
  park = await mkdtemp(join(tmpdir(), "park-"));
  await cp(TICKET_PARK, park, { recursive: true });
  await writeFile(join(park, "hours.csv"), HOURS);
  await writeFile(join(park, "tickets.csv"), TICKETS);
  server = await startTestServer({ park });
  api = ordersApi(server.app);
});
afterAll(() => server.stop().then(() => rm(park, { recursive: true })));
afterEach(async () => {
  vi.restoreAllMocks();
  await writeFile(join(park, "hours.csv"), HOURS);
  await server.resetClock();
});

function party(visitDate: string, tickets: Partial<typeof PRICES>) {
  const lines = Object.entries(tickets).map(([ticketTypeId, qty]) => ({ ticketTypeId, qty }));
  const prices = lines.map(({ ticketTypeId, qty }) => PRICES[ticketTypeId as keyof typeof PRICES] * qty);
  return purchase({ visitDate, lines, expectedTotalMinor: prices.reduce((sum, price) => sum + price) });
}

async function publishHours(row: string) {
  await appendFile(join(park, "hours.csv"), `${row}\n`);
  await publishFolder(server.context, park);
}

async function refundChild({ id }: OrderAnswer) {
  const { store } = server.context.orders;
  const order = (await store.find(id))!;
  const lines = order.lines.map((line) => (line.ticketTypeId === "child" ? { ...line, refundedQty: 1 } : line));
  await store.change(order, { lines });
}

const staffPost = (url: string, payload: object) =>
  server.app.inject({ method: "POST", url, payload, headers: asStaff });
const refund = ({ orderNumber }: OrderAnswer) => staffPost("/staff/refunds", { orderNumber });
const scan = async ({ codePayload: ticket }: OrderAnswer) =>
  (await staffPost("/gate/scans", { id: randomUUID(), ticket })).json<{ result: string }>().result;
const charges = async () => (await server.app.inject("/stand-in/charges")).json<unknown[]>();
const placesOn = async (date: string) =>
  (await readPlacesSold(server.db, date))
    .filter(({ visitDate }) => visitDate === date)
    .reduce((sum, { places }) => sum + places, 0);

async function outcome(request: ReturnType<typeof api.post>): Promise<string> {
  const response = await request;
  const { code, status } = response.json<{ code?: string; status?: string }>();
  return `${response.statusCode} ${code ?? status}`;
}

describe("capacity", () => {
  it("sells each place once, and stores and charges nothing for the rest", async () => {
    const before = (await charges()).length;
    const requests = Array.from({ length: 6 }, () => purchase({ visitDate: "2027-08-01" }));
    const outcomes = await Promise.all(requests.map((request) => outcome(api.post(request))));

    expect(outcomes.filter((each) => each === "201 paid")).toHaveLength(2);
    expect(outcomes.filter((each) => each === "409 sold_out")).toHaveLength(4);
    expect(await charges()).toHaveLength(before + 2);
    expect(await server.context.orders.store.findAll(requests.map(({ id }) => id))).toHaveLength(2);
    expect(await outcome(api.post(requests[outcomes.indexOf("201 paid")]!))).toBe("200 paid");
  });

  it("limits a ticket type on each day, and leaves the other types on sale", async () => {
    expect(await outcome(api.post(party("2027-07-02", { tour: 2 })))).toBe("201 paid");
    expect(await outcome(api.post(party("2027-07-02", { adult: 1, tour: 1 })))).toBe("409 sold_out");
    expect(await outcome(api.post(party("2027-07-02", { adult: 1 })))).toBe("201 paid");
    expect(await outcome(api.post(party("2027-07-03", { tour: 2 })))).toBe("201 paid");
  });

  it("holds a pending order's places, until it fails", async () => {
    const processor = { ...createLocalProcessor(server.db), open: () => Promise.reject(new ProcessorUnavailable()) };
    const stalled = await startTestServer({ db: server.db, processor });
    onTestFinished(stalled.stop);
    const pending = await ordersApi(stalled.app).buy(party("2027-08-02", { adult: 6 }));

    expect(await outcome(api.post(party("2027-08-02", { adult: 1 })))).toBe("409 sold_out");
    await api.cancel(pending.id);
    expect(await outcome(api.post({ ...party("2027-08-02", { adult: 6 }), paymentToken: "decline" }))).toBe(
      "201 failed",
    );
    expect(await placesOn("2027-08-02")).toBe(0);
  });

  it("frees the places of a part refund and of a whole one, once", async () => {
    const order = await api.buy({ visitDate: "2027-08-03" });
    await refundChild(order);
    expect(await placesOn("2027-08-03")).toBe(2);
    await Promise.all([refund(order), refund(order)]);
    await api.buy({ visitDate: "2027-08-03" });
    expect(await placesOn("2027-08-03")).toBe(3);
  });

  it("counts what was sold before a capacity, voids none of it, and lets it move away", async () => {
    const order = await api.buy({ visitDate: "2027-07-04" });
    await publishHours("2027-07-04,2027-07-04,,09:00,17:00,2");

    expect(await outcome(api.post(party("2027-07-04", { adult: 1 })))).toBe("409 sold_out");
    expect(await outcome(api.move(order.id, "2027-07-05"))).toBe("200 paid");
    expect(await outcome(api.post(party("2027-07-04", { adult: 2 })))).toBe("201 paid");
  });

  it("tells what is scarce, and no figures", async () => {
    await api.buy(party("2027-08-04", { adult: 4, tour: 2 }));
    await api.buy(party("2027-08-05", { adult: 5 }));
    await api.buy(party("2027-08-06", { adult: 1 }));
    const { days, ticketTypes } = (await server.app.inject("/availability")).json();
    const isOurs = ({ date }: { date: string }) => date >= "2027-08-04" && date <= "2027-08-06";

    expect(days.filter(isOurs)).toEqual([
      { date: "2027-08-04", status: "sold_out" },
      { date: "2027-08-05", status: "few_left" },
    ]);
    expect(ticketTypes.filter(isOurs)).toEqual([{ date: "2027-08-04", ticketTypeId: "tour", status: "sold_out" }]);
  });
});

it("sells a ticket that requires another only together with it", async () => {
  expect((await api.post(party("2027-06-15", { infant: 2, child: 1, adult: 0 }))).json()).toEqual({
    code: "ticket_requires",
    message: "Infant is sold only together with Adult.",
  });
  expect(await outcome(api.post(party("2027-06-15", { infant: 2, adult: 1 })))).toBe("201 paid");
});

describe("changing the date", () => {
  it("keeps the code, the number and the money, and takes the places along", async () => {
    const request = purchase({ visitDate: "2027-08-10" });
    const order = await api.buy(request);
    const before = await charges();
    const moves = await Promise.all([1, 2, 3].map(() => api.move(order.id, "2027-08-11")));
    const moved = { ...order, visitDate: "2027-08-11", revision: order.revision! + 1 };

    expect(moves.map((each) => each.json())).toEqual([moved, moved, moved]);
    expect([await placesOn("2027-08-10"), await placesOn("2027-08-11")]).toEqual([0, 3]);
    expect(await charges()).toEqual(before);
    await refundChild(order);
    const repeat = await api.post(request);
    expect([repeat.statusCode, repeat.json()]).toMatchObject([200, { visitDate: "2027-08-11", revision: 4 }]);
  });

  it("says why it refuses, and leaves the order as it was", async () => {
    await api.buy(party("2027-08-12", { adult: 4 }));
    const [order, used, refunded] = [await api.buy(), await api.buy(), await api.buy()];
    const july = await api.buy(party("2027-07-10", { july: 1 }));
    const declined = await api.buy({ paymentToken: "decline" });
    await scan(used);
    await refund(refunded);

    expect(await outcome(api.move(order.id, "2027-06-20"))).toBe("422 date_closed");
    expect(await outcome(api.move(order.id, "2027-06-14"))).toBe("422 date_closed");
    expect(await outcome(api.move(order.id, "2027-08-12"))).toBe("409 sold_out");
    expect(await outcome(api.move(july.id, "2027-06-16"))).toBe("422 ticket_unavailable");
    expect(await outcome(api.move(used.id, "2027-06-16"))).toBe("409 order_used");
    expect(await outcome(api.move(refunded.id, "2027-06-16"))).toBe("409 not_movable");
    expect(await outcome(api.move(declined.id, "2027-06-15"))).toBe("409 not_movable");
    expect(await outcome(api.move(order.codePayload!, "2027-06-16"))).toBe("404 not_found");
    expect(await api.get(order.id)).toEqual(order);
    expect(await api.get(used.id)).toMatchObject({ entered: true, revision: used.revision! + 1 });
  });

  it("does not let a late request undo a later move", async () => {
    const { id, revision } = await api.buy();
    const first = (await api.move(id, "2027-06-16", revision)).json<OrderAnswer>();
    await api.move(id, "2027-06-15", first.revision);

    expect(await outcome(api.move(id, "2027-06-16", revision))).toBe("409 order_changed");
    expect((await api.get(id)).visitDate).toBe("2027-06-15");
  });

  it("lets either a scan or a move through, never both", async () => {
    for (const order of await Promise.all([1, 2, 3, 4].map(() => api.buy()))) {
      const results = await Promise.all([outcome(api.move(order.id, "2027-06-16")), scan(order)]);
      expect(["200 paid,wrong_day", "409 order_used,admit"]).toContain(results.join());
    }
  });

  it("judges the order again when a refund has come first", async () => {
    const { store, move } = server.context.orders;
    const order = await api.buy();
    const stale = (await store.find(order.id))!;
    await refund(order);
    await expect(move(stale, "2027-08-13")).rejects.toMatchObject({ code: "not_movable" });
    expect(await placesOn("2027-08-13")).toBe(0);
  });

  it("lets orders pass each other in opposite directions", async () => {
    const days = ["2027-07-20", "2027-07-21"];
    const orders = await Promise.all(Array.from({ length: 16 }, (_, n) => api.buy({ visitDate: days[n % 2] })));
    const outcomes = await Promise.all(orders.map(({ id }, n) => outcome(api.move(id, days[(n + 1) % 2]!))));
    expect(new Set(outcomes)).toEqual(new Set(["200 paid"]));
    expect(await Promise.all(days.map(placesOn))).toEqual([24, 24]);
  });

  it("ends at the park's midnight, except for staff", async () => {
    const [inTime, late] = [await api.buy(), await api.buy()];
    server.setNow("2027-06-15T23:59:00-07:00");
    expect(await outcome(api.move(inTime.id, "2027-06-17"))).toBe("200 paid");
    server.setNow("2027-06-16T00:00:00-07:00");
    expect(await outcome(api.move(late.id, "2027-06-17"))).toBe("409 not_movable");

    const { store, move } = server.context.orders;
    const moved = await move((await store.find(late.id))!, "2027-06-17", { byStaff: true });
    expect(moved.visitDate).toBe("2027-06-17");
  });

  it("remembers a closed day after its row is gone, and forgets one that reopened", async () => {
    const [stormy, reopened] = [await api.buy({ visitDate: "2027-06-22" }), await api.buy({ visitDate: "2027-06-23" })];
    await publishHours("2027-06-22,2027-06-23,,,,");
    expect((await api.get(reopened.id)).dayClosed).toBe(true);
    await publishHours("2027-06-23,2027-06-23,,09:00,17:00,");
    server.setNow("2027-07-15T17:00:00Z");
    await writeFile(join(park, "hours.csv"), HOURS);
    await publishFolder(server.context, park);

    expect([(await api.get(stormy.id)).dayClosed, (await api.get(reopened.id)).dayClosed]).toEqual([true, false]);
    expect(await outcome(api.move(reopened.id, "2027-07-16"))).toBe("409 not_movable");
    expect((await api.move(stormy.id, "2027-07-16")).json()).toMatchObject({
      visitDate: "2027-07-16",
      dayClosed: false,
    });
  });

  it("learns of a closure the morning after, but not from a new weekly rule or a row since corrected", async () => {
    const [friday, saturday] = [await api.buy({ visitDate: "2027-06-25" }), await api.buy({ visitDate: "2027-06-26" })];
    server.setNow("2027-06-27T17:00:00Z");
    await publishHours(",,Fri,,,\n2027-06-26,2027-06-26,,,,");
    expect([(await api.get(friday.id)).dayClosed, (await api.get(saturday.id)).dayClosed]).toEqual([false, true]);

    await writeFile(join(park, "hours.csv"), HOURS);
    await publishFolder(server.context, park);
    expect((await api.get(saturday.id)).dayClosed).toBe(false);
  });
});

describe("finding tickets", () => {
  const find = (orderNumber: string, email: string, remoteAddress: string) =>
    server.app.inject({ method: "POST", url: "/tickets/find", payload: { orderNumber, email }, remoteAddress });

  it("forgives case and spaces, however often it is asked", async () => {
    const order = await api.buy({ buyer: { name: "Ann", email: "Ann@bücher.example" } });
    const typed = ` ${order.orderNumber.toLowerCase().replace("-", " ")}`;
    for (let time = 0; time < 12; time++) {
      expect((await find(typed, " aNN @BÜCHER.example ", "10.0.0.1")).json()).toEqual({
        ...order,
        buyerName: "Ann",
        createdAt: "2027-06-15T17:00:00.000Z",
      });
    }
    expect(server.logs.join()).not.toContain(order.orderNumber);
  });

  it("answers every miss alike", async () => {
    const [order, declined] = [await api.buy(), await api.buy({ paymentToken: "decline" })];
    const misses = await Promise.all([
      find(order.orderNumber, "eve@example.org", "10.0.0.2"),
      find(order.orderNumber, "", "10.0.0.2"),
      find("AAAA-AAAA", "ada@example.org", "10.0.0.2"),
      find(declined.orderNumber, "ada@example.org", "10.0.0.2"),
      find("\0", "\0", "10.0.0.2"),
    ]);
    expect(new Set(misses.map(({ statusCode, body }) => `${statusCode} ${body}`))).toEqual(
      new Set(['404 {"code":"not_found","message":"No order has that number and e-mail address."}']),
    );
  });

  it("limits guesses at one number from anywhere, for a minute", async () => {
    const { orderNumber } = await api.buy();
    const tries = Array.from({ length: 30 }, (_, n) => outcome(find(orderNumber, `${n}@example.org`, `10.0.1.${n}`)));
    expect((await Promise.all(tries)).filter((each) => each === "404 not_found")).toHaveLength(25);

    server.setNow("2027-06-15T17:00:59Z");
    for (let time = 0; time < 11; time++) {
      expect(await outcome(find(orderNumber, "ada@example.org", "10.0.0.3"))).toBe("429 rate_limited");
    }
    server.setNow("2027-06-15T17:01:00Z");
    expect(await outcome(find(orderNumber, "ada@example.org", "10.0.0.3"))).toBe("200 paid");
  });

  it("stops an address that keeps missing, which then holds no buyer up", async () => {
    const { orderNumber } = await api.buy();
    for (let n = 0; n < 10; n++) await find(orderNumber, `eve${n}@example.org`, "10.0.0.4");
    for (let time = 0; time < 6; time++) {
      expect(await outcome(find(orderNumber, "eve@example.org", "10.0.0.4"))).toBe("429 rate_limited");
    }
    expect(await outcome(find(orderNumber, "ada@example.org", "10.0.0.5"))).toBe("200 paid");
  });
});

it("lets a friend follow a ticket by its code, and by nothing else", async () => {
  const order = await api.buy();
  await api.move(order.id, "2027-06-16");
  await refundChild(order);
  const response = await server.app.inject(`/tickets/${order.codePayload}`);

  expect(response.headers["cache-control"]).toBe("no-store");
  expect(response.json()).toEqual({
    status: "paid",
    visitDate: "2027-06-16",
    revision: 4,
    dayClosed: false,
    lines: [
      { ticketTypeId: "adult", name: "Adult", qty: 2 },
      { ticketTypeId: "child", name: "Child", qty: 1, refundedQty: 1 },
    ],
  });
  for (const other of [order.orderNumber, order.id, "2".repeat(28)]) {
    expect(await outcome(server.app.inject(`/tickets/${other}`))).toBe("404 not_found");
  }
  expect(server.logs.join()).not.toContain(order.codePayload);
});

describe("the gate", () => {
  async function admit(...lines: string[]) {
    vi.spyOn(process, "stdin", "get").mockReturnValue(Readable.from([lines.join("\n")]));
    const { stdout } = await runCommand(["admit", "--server", server.url]);
    return stdout
      .replace(/ \| order .*/g, "")
      .trimEnd()
      .split("\n");
  }

  it("lets the others of a mixed party in, and the rest at their time", async () => {
    const code = (await api.buy(party("2027-06-15", { adult: 2, twilight: 1 }))).codePayload!;
    server.setNow("2027-06-15T13:59:00-07:00");
    expect(await admit(`3 ${code}`, code, code)).toEqual([
      "TOO EARLY: 1 Twilight from 2:00 PM. Only 2 may enter now, and nobody was counted | 2 Adult, 1 Twilight",
      "ADMIT 2 people, 1 still to come (1 Twilight from 2:00 PM) | 2 Adult, 1 Twilight",
      "TOO EARLY: 1 Twilight from 2:00 PM | 2 Adult, 1 Twilight",
    ]);
    server.setNow("2027-06-15T14:00:00-07:00");
    expect(await admit(code)).toEqual(["ADMIT 1 person | 2 Adult, 1 Twilight"]);
  });

  it("admits fewer after a part refund, and nobody more if they had all entered", async () => {
    const [before, after] = [await api.buy(), await api.buy()];
    await scan(after);
    await Promise.all([before, after].map(refundChild));
    expect(await admit(before.codePayload!)).toEqual(["ADMIT 2 people | 2 Adult"]);
    expect(await scan(after)).toBe("already_used");
  });

  it("admits nobody on a day that the park has closed, and leaves the ticket movable", async () => {
    const order = await api.buy();
    await publishHours("2027-06-15,2027-06-15,,,,");
    expect(await admit(order.codePayload!)).toEqual([expect.stringMatching(/^PARK CLOSED/)]);
    expect(await outcome(api.move(order.id, "2027-06-16"))).toBe("200 paid");
  });
});
