import { describe, expect, it, onTestFinished } from "vitest";
import { ordersApi, purchase } from "../../__tests__/support/purchases";
import { createThrowawayDatabase, POSTGRES_URL } from "../../__tests__/support/test-database";
import { startTestServer } from "../../__tests__/support/test-server";
import { openPostgres } from "../../db/open-postgres";
import { picture, writeParkFolder } from "../../publishing/__tests__/support/park-folder-fixture";
import { publishFolder } from "../../publishing/publish-folder";
import { plugIn } from "./support/cable";

const PARK = {
  "hours.csv": "openTime,closeTime\n09:00,17:00",
  "tickets.csv": "id,name,price\nadult,Adult,30\nchild,Child,15",
  "species.csv": "id,commonName,group,conservationStatus,images\nlion,Lion,mammal,VU,lion.png",
  "images/lion.png": await picture(16, 16).png().toBuffer(),
};

async function newDatabase() {
  const { url, drop } = await createThrowawayDatabase(POSTGRES_URL);
  onTestFinished(drop);
  return url;
}

async function startServerOn(url: string, park?: string) {
  const { db, close } = await openPostgres(url);
  const server = await startTestServer({ db, park });
  onTestFinished(() => server.stop().then(close));
  return server;
}

async function newCable(url: string) {
  const cable = await plugIn(url);
  onTestFinished(cable.pull);
  return cable;
}

describe.runIf(POSTGRES_URL)("on PostgreSQL", () => {
  it("migrates once when several servers start together", async () => {
    const url = await newDatabase();
    const connections = await Promise.all([1, 2, 3, 4].map(() => openPostgres(url)));
    const { rows } = await connections[0].db.execute("select hash from drizzle.__drizzle_migrations");
    await Promise.all(connections.map(({ close }) => close()));
    expect(new Set(rows.map(({ hash }) => hash)).size).toBe(rows.length);
  });

  it("says why when it may not make its tables", async () => {
    const readOnly = `${await newDatabase()}?options=-c default_transaction_read_only=on`;
    await expect(openPostgres(readOnly)).rejects.toThrow(/^Cannot update the database's tables: .* read-only/);
  });

  it("answers 503 while the database is away, and sells again by itself", async () => {
    const cable = await newCable(await newDatabase());
    const { app, db } = await startServerOn(cable.url, writeParkFolder(PARK));
    const api = ordersApi(app);
    const paid = await api.buy();

    // Each of these takes a connection that is already dead, more often than the pool has connections.
    for (let outage = 0; outage < 12; outage++) {
      await db.execute("select 1").catch(() => db.execute("select 1"));
      cable.pull();
      await expect(db.transaction(async () => {})).rejects.toThrow();
      await cable.restore();
    }

    cable.pull();
    const requests = [purchase(), purchase()];
    for (const refused of await Promise.all(requests.map((request) => api.post(request)))) {
      expect([refused.statusCode, refused.json().code]).toEqual([503, "unavailable"]);
    }
    expect(await api.get(paid.id)).toMatchObject({ code: "unavailable" });
    expect((await app.inject("/health")).statusCode).toBe(503);

    await cable.restore();
    expect((await api.post(requests[0])).json()).toMatchObject({ status: "paid" });
    expect((await app.inject("/health")).statusCode).toBe(200);
  });

  it("serves the content that it holds while the database is away, and then catches up by itself", async () => {
    const url = await newDatabase();
    const cable = await newCable(url);
    const connected = await startServerOn(url, writeParkFolder(PARK));
    const { app, context, logs } = await startServerOn(cable.url);
    const sync = async (since = "") => (await app.inject({ url: "/content/sync", query: { since } })).json();
    const before = await sync();
    const [pictureUrl] = before.species[0].imageUrls;
    const { rawPayload } = await app.inject(pictureUrl);

    cable.pull();
    await publishFolder(connected.context, writeParkFolder({ ...PARK, "species.csv": undefined }));
    await context.content.refresh();
    await context.content.refresh();
    expect(await sync()).toEqual(before);
    expect((await app.inject(pictureUrl)).rawPayload).toEqual(rawPayload);
    expect(logs.filter((line) => line.includes("cannot check for new content"))).toHaveLength(1);

    await cable.restore();
    await expect.poll(async () => (await sync(before.syncedAt)).deleted.species, { timeout: 10_000 }).toEqual(["lion"]);
  });
});
