import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { ordersApi, purchase, TICKET_PARK } from "../../__tests__/support/purchases";
import { startTestServer, type TestServer } from "../../__tests__/support/test-server";
import { demoSettingsSchema, readSettings, toSharedSettings } from "../../server/settings";
import { createLocalProcessor } from "../../stand-in/local-processor";
import { createDeclineBrake } from "../decline-brake";
import { declines } from "../decline-tables";
import * as codes from "../order-codes";
import { createOrderStore } from "../order-store";

let server: TestServer;
let api: ReturnType<typeof ordersApi>;

beforeAll(async () => {
  server = await startTestServer({ park: TICKET_PARK });
  api = ordersApi(server.app);
});
afterAll(() => server.stop());
afterEach(async () => {
  await server.resetClock();
  await setSwitches({ priceMismatch: false, timeout: false });
});

const setSwitches = (payload: object) => server.app.inject({ method: "PUT", url: "/stand-in", payload });
const chargesFor = async (id: string) =>
  (await server.app.inject("/stand-in/charges")).json().filter(({ orderId }) => orderId === id);

describe("buying", () => {
  it("charges the total once and answers with a ticket that holds nothing personal", async () => {
    const request = purchase();
    const response = await api.post(request);

    expect(response.statusCode).toBe(201);
    expect(response.headers["cache-control"]).toBe("no-store");
    expect(response.json()).toEqual({
      id: request.id,
      orderNumber: expect.stringMatching(/^\w{4}-\w{4}$/),
      status: "paid",
      revision: 2,
      entered: false,
      dayClosed: false,
      totalMinor: 7500,
      visitDate: "2027-06-15",
      lines: [
        { ticketTypeId: "adult", name: "Adult", qty: 2, priceMinor: 3000 },
        { ticketTypeId: "child", name: "Child", qty: 1, priceMinor: 1500 },
      ],
      codePayload: expect.stringMatching(/^\w{28}$/),
    });
    expect(await api.get(request.id)).toEqual(response.json());
    expect(await chargesFor(request.id)).toEqual([{ orderId: request.id, amountMinor: 7500 }]);
  });

  it("keeps a declined order failed, even when it is sent again with a good card", async () => {
    const { id, ...declined } = await api.buy({ paymentToken: "decline" });
    expect(declined).toMatchObject({ status: "failed", reason: "card_declined", codePayload: null });
    expect(await api.buy({ id })).toEqual({ id, ...declined });
    expect(await chargesFor(id)).toEqual([]);
  });

  it("gives free tickets without a card or a charge", async () => {
    const lines = [{ ticketTypeId: "infant", qty: 1 }];
    const order = await api.buy({ lines, expectedTotalMinor: 0, paymentToken: undefined });
    expect(order).toMatchObject({ status: "paid", totalMinor: 0, codePayload: expect.any(String) });
    expect(await chargesFor(order.id)).toEqual([]);
  });

  it("draws another order number when the first is taken, and sells to those who came at the same moment", async () => {
    const { orderNumber } = await api.buy();
    const draw = vi.spyOn(codes, "newOrderNumber").mockReturnValueOnce(orderNumber);
    const orders = await Promise.all([api.buy(), api.buy(), api.buy()]);
    expect(orders.map(({ status }) => status)).toEqual(["paid", "paid", "paid"]);
    expect(draw).toHaveBeenCalledTimes(4);
    draw.mockRestore();
  });

  it("gives each of many simultaneous buyers their own outcome", async () => {
    const tokens = Array.from({ length: 12 }, (_, index) => (index % 3 === 0 ? "decline" : "test-ok"));
    const requests = tokens.map((paymentToken) => purchase({ paymentToken }));
    const answers = await Promise.all(requests.map(async (request) => (await api.post(request, "203.0.113.7")).json()));

    for (const [index, { id, paymentToken }] of requests.entries()) {
      expect(answers[index]).toMatchObject({ id, status: paymentToken === "decline" ? "failed" : "paid" });
      expect(await api.get(id)).toEqual(answers[index]);
      expect(await chargesFor(id)).toHaveLength(paymentToken === "decline" ? 0 : 1);
    }
  });

  it("takes an id in capitals as the same id", async () => {
    const id = randomUUID();
    const order = await api.buy({ id: id.toUpperCase() });
    expect(order).toMatchObject({ id, status: "paid" });
    expect(await api.buy({ id })).toEqual(order);
  });

  it("sells today until the park closes, by the park's clock", async () => {
    server.setNow("2027-06-15T16:59:00-07:00");
    expect((await api.post(purchase())).statusCode).toBe(201);
    server.setNow("2027-06-15T17:00:00-07:00");
    expect((await api.post(purchase())).json().code).toBe("date_closed");
  });

  const one = (ticketTypeId: string, qty = 1) => ({ ticketTypeId, qty });
  it.each([
    ["a closed day", { visitDate: "2027-06-20" }, 422, "date_closed"],
    ["yesterday", { visitDate: "2027-06-14" }, 422, "date_closed"],
    ["day 366", { visitDate: "2028-06-15" }, 422, "date_closed"],
    ["a ticket for another month", { lines: [one("july")] }, 422, "ticket_unavailable"],
    ["a retired ticket", { lines: [one("retired")] }, 422, "ticket_unavailable"],
    ["an unknown ticket", { lines: [one("\0")] }, 422, "ticket_unavailable"],
    ["a wrong total", { expectedTotalMinor: 100 }, 409, "price_changed"],
    ["no tickets", { lines: [one("adult", 0)] }, 400, "invalid"],
    ["eleven of a kind", { lines: [one("adult", 11)] }, 400, "invalid"],
    ["a kind listed twice", { lines: [one("adult"), one("adult")] }, 400, "invalid"],
    ["a bad e-mail address", { buyer: { name: "Ada", email: "ada" } }, 400, "invalid"],
    ["half an emoji in a name", { buyer: { name: "Ada \ud83e", email: "ada@example.org" } }, 400, "invalid"],
    ["no card", { paymentToken: undefined }, 400, "invalid"],
    ["a body over 16 KB", { paymentToken: "x".repeat(17_000) }, 413, "too_large"],
  ])("refuses %s, and stores and charges nothing", async (_, overrides, statusCode, code) => {
    const request = purchase(overrides);
    const response = await api.post(request);
    expect([response.statusCode, response.json()]).toMatchObject([statusCode, { code, message: expect.any(String) }]);
    expect(await api.get(request.id)).toMatchObject({ code: "not_found" });
    expect(await chargesFor(request.id)).toEqual([]);
  });
});

describe("repeating", () => {
  it("makes one charge of 50 simultaneous posts to two servers", async () => {
    const other = await startTestServer({ db: server.db });
    const request = purchase();
    const apis = [api, ordersApi(other.app)];
    const responses = await Promise.all(Array.from({ length: 50 }, (_, index) => apis[index % 2].post(request)));
    await other.stop();

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([...Array(49).fill(200), 201]);
    expect(new Set(responses.map((response) => response.json().orderNumber)).size).toBe(1);
    expect(await api.get(request.id)).toMatchObject({ status: "paid" });
    expect(await chargesFor(request.id)).toHaveLength(1);
  });

  it("answers the same purchase again after prices have risen and the day has passed", async () => {
    const request = purchase();
    const first = await api.post(request);
    await setSwitches({ priceMismatch: true });
    server.setNow("2027-06-17T12:00:00Z");
    await server.context.content.refresh();

    const again = await api.post({
      ...request,
      lines: [{ ticketTypeId: "infant", qty: 0 }, ...request.lines.reverse()],
    });
    expect([again.statusCode, again.json()]).toEqual([200, first.json()]);
    expect(await chargesFor(request.id)).toHaveLength(1);
  });

  it.each([{ visitDate: "2027-06-16" }, { expectedTotalMinor: 1 }, { lines: [{ ticketTypeId: "child", qty: 5 }] }])(
    "refuses a used id for another purchase: %j",
    async (difference) => {
      const { id } = await api.buy();
      const response = await api.post(purchase({ id, ...difference }));
      expect([response.statusCode, response.json().code]).toEqual([409, "order_conflict"]);
    },
  );
});

describe("changing a stored order", () => {
  const draft = { lines: [], totalMinor: 100, buyerName: "", buyerEmail: "", createdAt: new Date() };

  it("can be part of a transaction, which outlives a lost race and can be rolled back", async () => {
    const { orderNumber } = await api.buy();
    const draw = vi.spyOn(codes, "newOrderNumber").mockReturnValueOnce(orderNumber);
    onTestFinished(() => draw.mockRestore());
    const id = randomUUID();
    const rolledBack = server.db.transaction(async (tx) => {
      const store = createOrderStore(tx);
      const { order } = await store.insert({ ...draft, id, status: "pending" });
      expect(await store.insert({ ...draft, id, status: "failed" })).toEqual({ order, created: false });
      expect(await store.change(order, { status: "paid" })).toMatchObject({ status: "paid" });
      await createLocalProcessor(tx).confirm({ id: "local_1", orderId: id, amountMinor: 100 }, { token: "test-ok" });
      tx.rollback();
    });

    await expect(rolledBack).rejects.toThrow("Rollback");
    expect([await server.context.orders.store.find(id), await chargesFor(id)]).toEqual([undefined, []]);
  });

  it("lets one of several rivals win, and tells the others who did", async () => {
    const { store } = server.context.orders;
    const { order } = await store.insert({ ...draft, id: randomUUID(), status: "pending" });

    const results = await Promise.all(["a", "b", "c"].map((paymentId) => store.change(order, { paymentId })));
    const stored = await store.find(order.id);
    expect(stored.paymentId).toMatch(/^[abc]$/);
    expect(results).toEqual([stored, stored, stored]);
    expect(await store.change(order, { status: "failed" })).toEqual(stored);
  });
});

describe("reading several orders", () => {
  const read = (ids: string[]) => server.app.inject(`/orders?ids=${ids.join()}`);

  it("answers the known ones, and refuses more than a hundred ids or none", async () => {
    const bought = [(await api.post(purchase())).json(), (await api.post(purchase())).json()];
    const { orders } = (await read([bought[0].id, randomUUID(), bought[1].id])).json();
    expect(orders).toHaveLength(2);
    expect(orders).toEqual(expect.arrayContaining(bought));

    expect((await read(Array.from({ length: 101 }, () => randomUUID()))).statusCode).toBe(400);
    expect((await server.app.inject("/orders")).statusCode).toBe(400);
  });
});

describe("cancelling", () => {
  it("stops a request that arrives late from charging", async () => {
    const id = randomUUID();
    expect(await api.cancel(id)).toMatchObject({ id, status: "failed", reason: "cancelled" });
    const late = await api.post(purchase({ id }));
    expect([late.statusCode, late.json().status]).toEqual([200, "failed"]);
    expect(await chargesFor(id)).toEqual([]);
  });

  it("leaves a paid order paid, whatever type its empty body claims", async () => {
    const order = await api.buy();
    for (const type of ["application/json", "application/x-www-form-urlencoded"]) {
      const request = { method: "POST", url: `/orders/${order.id}/cancel`, headers: { "content-type": type } };
      expect((await server.app.inject(request)).json()).toEqual(order);
    }
  });
});

describe("the stand-in", () => {
  it("raises every price by a dollar, and takes the corrected total", async () => {
    await setSwitches({ priceMismatch: true });
    const { code, ticketTypes } = (await api.post(purchase())).json();
    expect(code).toBe("price_changed");
    expect(ticketTypes).toContainEqual(expect.objectContaining({ id: "adult", priceMinor: 3100 }));
    expect(await api.buy({ expectedTotalMinor: 7800 })).toMatchObject({ status: "paid", totalMinor: 7800 });
  });

  it("does the work and never answers while timeout is on", async () => {
    await setSwitches({ timeout: true });
    const request = purchase();
    const answered = vi.fn();
    void api.post(request).then(answered);
    void server.app.inject("/content/sync").then(answered);
    const { syncedAt } = server.context.content.answers();
    fetch(`${server.url}/content/sync?since=${syncedAt}`).then(answered, () => undefined);
    await expect.poll(() => chargesFor(request.id), { timeout: 10_000 }).toHaveLength(1);

    await setSwitches({ timeout: false });
    expect(await api.buy({ id: request.id })).toMatchObject({ status: "paid" });
    expect(answered).not.toHaveBeenCalled();
  });
});

describe("addresses", () => {
  let limited: TestServer;
  const startWith = (env: NodeJS.ProcessEnv) =>
    startTestServer({ db: server.db, ...toSharedSettings(readSettings(demoSettingsSchema, env)) });
  beforeAll(async () => {
    limited = await startWith({ WRITE_RATE_LIMIT: "20" });
  });
  afterAll(() => limited.stop());

  const postFrom = (address: string, payload: object, remoteAddress = "127.0.0.1") =>
    limited.app.inject({
      method: "POST",
      url: "/orders",
      payload,
      remoteAddress,
      headers: { "x-forwarded-for": address },
    });

  it("limits writes by the address behind a proxy on this machine, and never limits reads", async () => {
    for (let sent = 0; sent < 20; sent++) expect((await postFrom("203.0.113.1", {})).statusCode).toBe(400);
    expect((await postFrom("203.0.113.1", {})).json().code).toBe("rate_limited");
    expect((await postFrom("203.0.113.2", {})).statusCode).toBe(400);
    expect((await postFrom("203.0.113.2", {}, "203.0.113.1")).statusCode).toBe(429);
    expect((await limited.app.inject({ url: "/orders/x", remoteAddress: "203.0.113.1" })).statusCode).toBe(404);
  });

  it.each([
    [undefined, "127.0.0.1", 0],
    [undefined, "::1", 0],
    [undefined, "10.0.0.7", 1],
    ["10.0.0.0/8", "10.0.0.7", 0],
    ["none", "127.0.0.1", 1],
  ])("with TRUST_PROXY=%s, logs forwarded requests from %s %i times", async (TRUST_PROXY, remoteAddress, times) => {
    const { app, logs, stop } = await startWith({ TRUST_PROXY });
    onTestFinished(stop);
    const forwarded = { "x-forwarded-for": "203.0.113.1" };
    for (const headers of [{}, forwarded, forwarded]) await app.inject({ url: "/orders/x", remoteAddress, headers });
    expect(logs.filter((line) => line.includes("TRUST_PROXY"))).toHaveLength(times);
  });

  it("makes an address pause between cards after ten declines on any server, and no other address", async () => {
    const paid = purchase();
    await postFrom("2001:db8::1", paid);
    for (let host = 1; host < 10; host++) await api.post(purchase({ paymentToken: "decline" }), `2001:db8::${host}`);
    expect((await postFrom("2001:db8::10", purchase({ paymentToken: "decline" }))).statusCode).toBe(201);

    expect((await postFrom("2001:db8::99", purchase())).statusCode).toBe(429);
    expect((await postFrom("2001:db8::1", paid)).statusCode).toBe(200);
    expect((await postFrom("203.0.113.3", purchase())).statusCode).toBe(201);
    limited.setNow("2027-06-15T17:00:30Z");
    expect((await postFrom("2001:db8::1", purchase({ paymentToken: "decline" }))).statusCode).toBe(201);
    expect((await postFrom("2001:db8::1", purchase())).statusCode).toBe(429);
  });

  it("never pauses an address where payments outnumber declines, and still stops a run from it", async () => {
    const statusOf = async (paymentToken: string) =>
      (await api.post(purchase({ paymentToken }), "203.0.113.4")).statusCode;
    for (let sent = 0; sent < 72; sent++) expect(await statusOf(sent % 6 === 0 ? "decline" : "test-ok")).toBe(201);
    for (let sent = 0; sent < 10; sent++) expect(await statusOf("decline")).toBe(201);
    expect(await statusOf("decline")).toBe(429);
  });

  it("lets no free, cheap or repeated purchase make up for a decline", async () => {
    const post = (request: object) => api.post(purchase(request), "203.0.113.5");
    const id = randomUUID();
    await post({ id });
    for (let declined = 0; declined < 10; declined++) {
      await post({ id });
      await post({ lines: [{ ticketTypeId: "infant", qty: 1 }], expectedTotalMinor: 0 });
      const cheap = await post({ lines: [{ ticketTypeId: "token", qty: 4 }], expectedTotalMinor: 100 });
      expect(cheap.json().status).toBe("paid");
      await post({ paymentToken: "decline" });
    }
    expect((await post({})).statusCode).toBe(429);
  });

  it("counts a declined order once, however often and to however many servers it is sent", async () => {
    const request = purchase({ paymentToken: "decline" });
    const sendToBoth = () =>
      Promise.all([server, limited].map(({ app }) => ordersApi(app).post(request, "203.0.113.6")));
    await sendToBoth();
    await sendToBoth();
    await createDeclineBrake(server.db, Date.now).countDecline("203.0.113.6", request.id);
    expect(await server.db.$count(declines, eq(declines.address, "203.0.113.6"))).toBe(1);
  });

  it("forgets where a card was declined after ten minutes", async () => {
    await api.post(purchase({ paymentToken: "decline" }), "203.0.113.9");
    const declinesAt = async (instant: string) => {
      server.setNow(instant);
      await server.context.orders.sweep();
      return server.db.$count(declines, eq(declines.address, "203.0.113.9"));
    };
    expect(await declinesAt("2027-06-15T17:09:59Z")).toBe(1);
    expect(await declinesAt("2027-06-15T17:10:00Z")).toBe(0);
  });
});

it("logs no name, e-mail address, id, order number or code, even when a query fails", async () => {
  const { id, orderNumber, codePayload } = await api.buy();
  await api.get(id);
  await api.cancel(id);
  await server.db.execute("alter table orders add constraint broken check (total_minor < 0) not valid");
  const failing = purchase();
  expect((await api.post(failing)).json()).toEqual({ code: "internal", message: expect.any(String) });
  await server.db.execute("alter table orders drop constraint broken");

  const log = server.logs.join("");
  expect(log).toContain("request failed");
  for (const secret of [id, failing.id, orderNumber, codePayload, "Lovelace", "ada@"])
    expect(log).not.toContain(secret);
});
