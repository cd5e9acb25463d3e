import { brotliDecompressSync, gunzipSync } from "node:zlib";
import { COLLECTION_NAMES, syncAnswerSchema } from "@park/domain/content/sync-schema";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from "vitest";
import { runCommand } from "../../__tests__/support/run-command";
import { asStaff, startTestServer, type TestServer } from "../../__tests__/support/test-server";
import { picture, writeParkFolder, type ParkFiles } from "../../publishing/__tests__/support/park-folder-fixture";
import { readParkFolder } from "../../publishing/folder/read-park-folder";
import { startContentService } from "../content-service";

const NOW = "2027-06-15T17:00:00Z";
const SPECIES = "id,commonName,group,conservationStatus,images\n";
const PARK: ParkFiles = {
  "hours.csv": "openTime,closeTime\n09:00,17:00",
  "timetable.csv": "id,title,type,start,end\nowls,Owls,talk,14:00,14:20",
  "species.csv": `${SPECIES}lion,Lion,mammal,VU,lion.png\nowl,Owl,bird,LC,\nemu,Emu,bird,LC,`,
  "images/lion.png": await picture(16, 16).png().toBuffer(),
};

let server: TestServer;
let other: TestServer;
let beforeAnyPublish: { statusCode: number; code: string };

const publish = (files: ParkFiles = {}, env = {}) =>
  runCommand(["publish", writeParkFolder({ ...PARK, ...files }), "--server", server.url, "--yes"], env);
const sync = async (since?: string, from = server) =>
  syncAnswerSchema.parse((await from.app.inject({ url: "/content/sync", query: since ? { since } : {} })).json());
const changedCollections = (answer) =>
  COLLECTION_NAMES.filter((name) => answer[name].length + answer.deleted[name].length > 0);

beforeAll(async () => {
  server = await startTestServer();
  other = await startTestServer({ db: server.db });
  const response = await server.app.inject("/content/sync");
  beforeAnyPublish = { statusCode: response.statusCode, code: response.json().code };
});
beforeEach(async () => {
  for (const each of [server, other]) each.setNow(NOW);
  expect(await publish()).toMatchObject({ exitCode: 0, stderr: "" });
});
afterAll(async () => {
  await other.stop();
  await server.stop();
});

describe("sync", () => {
  it("says so when nothing has been published", () => {
    expect(beforeAnyPublish).toEqual({ statusCode: 503, code: "not_published" });
  });

  it.each([undefined, "2020-01-01T00:00:00.000Z", "2999-01-01T00:00:00.000Z", "yesterday"])(
    "answers everything since %s",
    async (since) => {
      const answer = await sync(since);
      expect(answer).toMatchObject({ full: true, parkInfo: { name: "Test Park", payment: { processor: "local" } } });
      expect([answer.species.length, answer.schedule.length]).toEqual([3, 366]);
    },
  );

  it("answers only what changed or went since a version", async () => {
    const before = await sync();
    await publish({
      "species.csv": `${SPECIES}lion,Lion,mammal,VU,lion.png\nowl,Barn owl,bird,LC,`,
      "changes.csv": "timetableId,date,cancelled\nowls,2027-06-20,true",
    });
    const delta = await sync(before.syncedAt);

    expect(delta.syncedAt > before.syncedAt).toBe(true);
    expect(changedCollections(delta)).toEqual(["species", "schedule"]);
    expect(delta).toMatchObject({
      full: false,
      about: null,
      parkInfo: null,
      species: [{ id: "owl", commonName: "Barn owl", updatedAt: delta.syncedAt }],
      schedule: [{ id: "owls-2027-06-20", cancelled: true }],
      deleted: { species: ["emu"] },
    });
    expect(changedCollections(await sync(delta.syncedAt))).toEqual([]);
  });

  it("sends the same answer in the best encoding that the caller takes", async () => {
    const get = (accepted: string) =>
      server.app.inject({ url: "/content/sync", headers: { "accept-encoding": accepted } });
    const { body } = await get("gzip;q=0");
    expect(gunzipSync((await get("gzip, deflate")).rawPayload).toString()).toBe(body);
    expect(brotliDecompressSync((await get("gzip, br")).rawPayload).toString()).toBe(body);
  });

  it("may be read from any origin, and kept by no cache", async () => {
    expect((await server.app.inject("/content/sync")).headers).toMatchObject({
      "access-control-allow-origin": "*",
      "cache-control": "no-store",
      "content-type": "application/json; charset=utf-8",
    });
  });

  it("serves each picture for good, at an address that changes with it", async () => {
    const [url] = (await sync()).species[0].imageUrls;
    await publish({ "images/lion.png": await picture(16, 16, "#00f").png().toBuffer() });
    const { headers, rawPayload } = await other.app.inject(url);

    expect(headers).toMatchObject({
      "content-type": "image/png",
      "cache-control": expect.stringContaining("immutable"),
    });
    expect(rawPayload).toEqual(PARK["images/lion.png"]);
    expect((await sync()).species[0].imageUrls).not.toContain(url);
    expect((await other.app.inject(`/content/images/lion.${"0".repeat(20)}.png`)).statusCode).toBe(404);
  });
});

describe("publishing", () => {
  it("makes no version when nothing changed, also after a restart", async () => {
    const { syncedAt } = await sync();
    expect((await publish()).stdout).toContain("Nothing changed");
    const restarted = await startTestServer({ db: server.db });
    expect((await sync(undefined, restarted)).syncedAt).toBe(syncedAt);
    await restarted.stop();
  });

  it("publishes nothing from a folder with a problem, or without the staff token", async () => {
    const { syncedAt } = await sync();
    const good = { "species.csv": SPECIES };
    expect(await publish({ ...good, "tickets.csv": "id,name,price\na,A,free" })).toMatchObject({ exitCode: 1 });
    expect((await publish(good, { STAFF_TOKEN: "wrong" })).stderr).toContain("refused STAFF_TOKEN");
    expect((await sync()).syncedAt).toBe(syncedAt);
  });

  it("cancels one show with a delta under 2 KB", async () => {
    const { syncedAt } = await sync();
    await publish({ "changes.csv": "Timetable ID,Date,Canceled\nowls,6/15/2027,yes" });
    const response = await server.app.inject({ url: "/content/sync", query: { since: syncedAt } });
    expect(response.json().schedule).toMatchObject([{ id: "owls-2027-06-15", cancelled: true }]);
    expect(response.rawPayload.length).toBeLessThan(2_000);
  });

  it("checks a folder without a server, and prints it as a full sync on request", async () => {
    const check = (...options: string[]) =>
      runCommand(["check", writeParkFolder({ ...PARK, "notes.txt": "" }), ...options], { STAFF_TOKEN: undefined });
    expect((await check()).stdout).toContain("Test Park is ready to publish: 3 places, 1 path, 3 species");

    vi.setSystemTime(NOW);
    const { stdout, stderr } = await check("--json").finally(() => vi.useRealTimers());
    const undated = (json: string) => JSON.parse(json.replace(/"(synced|updated)At":"[^"]+"/g, '"$1At":""'));
    expect(undated(stdout)).toEqual(undated((await server.app.inject("/content/sync")).body));
    expect(stderr).toContain('"notes.txt" is not a file that we read');
  });

  it("does not take a source's word for its pictures or its HTML", async () => {
    const { source } = await readParkFolder(writeParkFolder());
    const put = (about: object) =>
      server.app.inject({ method: "PUT", url: "/staff/content", headers: asStaff, payload: { ...source, about } });

    expect((await put({ body: "", imageUrls: ["https://example.org/a.png"] })).json().code).toBe("images_missing");
    await put({ body: '<p onclick="x()">Hi</p><script>x()</script>', imageUrls: [] });
    expect((await sync()).about.body).toBe("<p>Hi</p>");
  });

  it("forgets a picture that has been unused for a month, and no other", async () => {
    await publish({ "images/lion.png": await picture(16, 16, "#0f0").png().toBuffer() });
    await server.db.execute(sql`update images set last_used_at = now() - interval '31 days'`);
    await publish();
    expect(await server.db.$count(sql`images`)).toBe(1);
  });

  it("keeps the picture of a yearly event until that comes within a year", async () => {
    await publish({
      "events.csv": "id,title,startDate,endDate,yearly,image\nfair,Fair,2028-09-01,2028-09-01,true,fair.png",
      "images/fair.png": await picture(16, 16, "#00f").png().toBuffer(),
    });
    expect((await sync()).events).toEqual([]);
    await server.db.execute(sql`update images set last_used_at = now() - interval '31 days'`);

    for (const day of ["2027-07-20T17:00:00Z", "2027-09-05T17:00:00Z"]) {
      server.setNow(day);
      await server.context.content.refresh();
    }
    const [fair] = (await sync()).events;
    expect((await server.app.inject(fair.imageUrl)).statusCode).toBe(200);
  });
});

describe("several servers", () => {
  it("all learn of a publish, and at once when a phone has seen it", async () => {
    await publish({ "species.csv": SPECIES });
    await vi.waitFor(() => expect(other.context.content.current().species).toEqual([]), { timeout: 10_000 });

    await publish();
    const { syncedAt } = await sync();
    expect(await sync(syncedAt, other)).toMatchObject({ syncedAt, full: false });
  });

  it("roll forward once, at the park's midnight", async () => {
    const { syncedAt } = await sync();
    const reach = (instant: string) =>
      Promise.all([server, other].map((each) => (each.setNow(instant), each.context.content.refresh())));

    await reach("2027-06-16T06:59:59Z");
    expect((await sync()).syncedAt).toBe(syncedAt);

    await reach("2027-06-16T07:00:00Z");
    const delta = await sync(syncedAt);
    expect(delta).toMatchObject({ schedule: [{ id: "owls-2028-06-15" }], deleted: { schedule: ["owls-2027-06-15"] } });
    expect(delta.parkInfo.openDays[0].date).toBe("2027-06-16");
    expect(await sync(syncedAt, other)).toEqual(delta);
  });

  it("tell phones of a new payment key", async () => {
    const { syncedAt } = await sync();
    const payment = { processor: "stripe", publishableKey: "pk_test_new" } as const;
    await (await startContentService({ ...server.context, payment })).stop();
    await server.context.content.refresh();
    expect((await sync(syncedAt)).parkInfo.payment).toEqual(payment);
  });

  it("keep serving while the database fails, say so once, and catch up afterwards", async () => {
    await other.context.content.refresh();
    const before = await sync(undefined, other);
    await server.db.execute(sql`alter table published_park rename to away`);
    await other.context.content.refresh();
    await other.context.content.refresh();
    const during = await sync(undefined, other);
    await server.db.execute(sql`alter table away rename to published_park`);

    expect(during).toEqual(before);
    expect(other.logs.filter((line) => line.includes("cannot check for new content"))).toHaveLength(1);
    await publish({ "species.csv": SPECIES });
    await other.context.content.refresh();
    expect((await sync(before.syncedAt, other)).deleted.species).toHaveLength(3);
  });
});
