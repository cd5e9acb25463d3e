import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { applySync } from "@park/domain/content/apply-sync";
import { COLLECTION_NAMES, syncAnswerSchema } from "@park/domain/content/sync-schema";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { openTestDatabase } from "../../__tests__/support/test-database";
import { startTestServer, type TestServer } from "../../__tests__/support/test-server";
import { readPlacesSold } from "../../orders/places";
import type { DatabaseConnection } from "../database";
import { claimDatabase } from "../mode-store";
import { ask, FIXTURES_DIR, PUBLIC_URL } from "./support/database-fixture";

const FIXTURES = readdirSync(FIXTURES_DIR).sort();

describe.each(FIXTURES)("a database from migration %s", (name) => {
  const read = (file: string) => readFileSync(join(FIXTURES_DIR, name, file), "utf8");
  const readLines = (file: string) =>
    read(file)
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line));
  const [firstSync, lastSync] = readLines("syncs.jsonl");

  let connection: DatabaseConnection;
  let server: TestServer;
  beforeAll(async () => {
    connection = await openTestDatabase(read("database.sql"));
    server = await startTestServer({ db: connection.db, publicUrl: PUBLIC_URL });
  });
  afterAll(() => server.stop().then(connection.close));

  const sync = async (since = "") =>
    syncAnswerSchema.parse(await ask(server.app, { url: `/content/sync?since=${since}` }));

  it("is still known as a demo's", async () => {
    await expect(claimDatabase(server.db, "live")).rejects.toThrow("belongs to a demo");
  });

  it("serves all that was published", async () => {
    // Newer code may add fields, which makes a new version.
    const { syncedAt: _version, species, ...unchanged } = lastSync;
    const sameSpecies = species.map((row) => ({ ...row, updatedAt: expect.any(String) }));
    expect(await sync()).toMatchObject({ ...unchanged, species: sameSpecies });
  });

  it("brings a phone up to date from each stored version", async () => {
    const newest = await sync();
    for (const held of [firstSync, lastSync]) {
      const delta = await sync(held.syncedAt);
      const content = applySync(held, delta);
      expect(delta.full).toBe(false);
      expect(content).toMatchObject({ about: newest.about, parkInfo: newest.parkInfo });
      for (const each of COLLECTION_NAMES) expect(new Set(content[each])).toEqual(new Set(newest[each]));
    }
  });

  it("counts what was sold against any capacity, and does not move an order that was used", async () => {
    const night = { visitDate: "2027-07-10", ticketTypeId: "night", places: 2 };
    expect(await readPlacesSold(server.db, night.visitDate)).toEqual([night]);

    const used = readLines("exchanges.jsonl").find(({ question }) => question.url.startsWith("/orders/"));
    const move = ask(server.app, { url: `${used.question.url}/move`, payload: { visitDate: "2027-06-16" } });
    await expect(move).rejects.toThrow("order_used");
  });

  it("answers about pictures, orders, admissions, subscribers and charges as it did", async () => {
    for (const { question, answer } of readLines("exchanges.jsonl")) {
      expect(await ask(server.app, question), question.url).toMatchObject(answer);
    }
  });

  it("settles the payments and refunds that were open", async () => {
    server.setNow("2027-06-15T18:00:00Z");
    await server.context.orders.sweep();
    const { orders } = await ask(server.app, { url: "/staff/orders/search", payload: { by: "saleDate" } });

    expect(Object.fromEntries(orders.map((order) => [order.buyerName, order.status]))).toMatchObject({
      "No payment": "failed",
      Unconfirmed: "failed",
      Charged: "paid",
    });
    const refunds = orders
      .filter(({ status }) => status === "refunded")
      .map(({ refundStatus, returnedMinor, owedMinor }) => [refundStatus, returnedMinor, owedMinor]);
    expect(refunds.sort()).toEqual([["failed", 0, 7500], ...Array(3).fill(["succeeded", 7500, 0])]);
  });

  it("makes next year's content from the stored park folder", async () => {
    server.setNow("2028-06-01T17:00:00Z");
    await server.context.content.refresh();
    const { parkInfo, schedule, events } = await sync();

    expect(parkInfo.openDays[0]).toEqual({ date: "2028-06-01", open: true, openTime: "09:00", closeTime: "19:00" });
    expect(schedule).toContainEqual(expect.objectContaining({ id: "owls-2028-06-03", start: "14:00" }));
    expect(events).toContainEqual(expect.objectContaining({ id: "nights", startDate: "2028-07-10" }));
  });

  it.runIf(name === FIXTURES.at(-1))("has rows in every table, as the newest fixture must", async () => {
    const { rows } = await server.db.execute("select tablename from pg_tables where schemaname = 'public'");
    for (const { tablename } of rows) expect(read("database.sql")).toContain(`INSERT INTO public.${tablename} `);
  });
});
