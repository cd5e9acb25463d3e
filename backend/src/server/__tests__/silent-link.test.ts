import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import pg from "pg";
import { describe, it, type TestContext } from "vitest";
import { ordersApi, TICKET_PARK } from "../../__tests__/support/purchases";
import { createThrowawayDatabase, POSTGRES_URL } from "../../__tests__/support/test-database";
import { asGate, startTestServer, type TestServer } from "../../__tests__/support/test-server";
import { withContentLock } from "../../content/content-store";
import { explainOutage } from "../../db/database-errors";
import { openPostgres } from "../../db/open-postgres";
import { writeParkFolder } from "../../publishing/__tests__/support/park-folder-fixture";
import { publishFolder } from "../../publishing/publish-folder";
import { plugIn } from "./support/cable";

const TOMORROW = "2027-06-16T17:00:00Z";

/** A healthy server, and a cable to the same database for another. */
async function setUp({ onTestFinished }: TestContext) {
  const { url, drop } = await createThrowawayDatabase(POSTGRES_URL);
  const cable = await plugIn(url);
  const stops: (() => Promise<void>)[] = [];
  onTestFinished(async () => {
    cable.pull();
    await Promise.all(stops.map((stop) => stop()));
    await drop();
  });

  async function start(databaseUrl = url, { park, now }: { park?: string; now?: string } = {}) {
    const { db, close } = await openPostgres(databaseUrl);
    const server = await startTestServer({ db, park, now });
    stops.push(() => server.stop().then(close));
    return server;
  }
  return { url, cable, start, healthy: await start(url, { park: TICKET_PARK }) };
}

const scan = ({ app }: TestServer, ticket: string) =>
  app.inject({ method: "POST", url: "/gate/scans", headers: asGate, payload: { id: randomUUID(), ticket } });

async function countWaitingOnLocks({ db }: TestServer): Promise<number> {
  const waiting = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  return (await db.execute(waiting)).rowCount;
}

// These wait for the database's real timeouts, all at once.
describe.runIf(POSTGRES_URL).concurrent("when one server's link to the database goes silent", () => {
  it.for([
    ["between two statements", "advisory_xact_lock", 0],
    ["in the middle of a statement", 'insert into "published_park"', 100],
  ] as const)(
    "%s of a publish, another rolls forward and publishes, and a new one starts",
    async ([, text, unsentBytes], test) => {
      const { url, cable, start, healthy } = await setUp(test);
      const cutOff = await start(cable.url);
      const silence = cable.goSilentAfter(text, unsentBytes);
      const lost = publishFolder(cutOff.context, writeParkFolder()).catch(() => "failed");
      await silence;

      healthy.setNow(TOMORROW);
      const rolled = healthy.context.content.refresh();
      const published = publishFolder(healthy.context, TICKET_PARK);
      const started = start(url, { now: TOMORROW });
      test.expect(await ordersApi(healthy.app).buy({ visitDate: "2027-06-17" })).toMatchObject({ status: "paid" });

      await Promise.all([rolled, published]);
      test.expect(healthy.context.content.current().parkInfo.openDays[0].date).toBe("2027-06-16");
      test.expect((await (await started).app.inject("/health")).statusCode).toBe(200);
      test.expect(await countWaitingOnLocks(healthy)).toBe(0);
      cable.pull();
      test.expect(await lost).toBe("failed");
    },
  );

  it("while it holds an order's row, another admits that order at the first scan", async (test) => {
    const { cable, start, healthy } = await setUp(test);
    const { codePayload } = await ordersApi(healthy.app).buy();
    const cutOff = await start(cable.url);
    const silence = cable.goSilentAfter('from "admissions"');
    const lost = scan(cutOff, codePayload);
    await silence;

    test.expect((await scan(healthy, codePayload)).json()).toMatchObject({ result: "admit", people: 3 });
    test.expect((await cutOff.app.inject("/health")).statusCode).toBe(503);
    cable.pull();
    test.expect((await lost).statusCode).toBe(503);
  });

  it("while it holds the lock on migrations, a new one starts", async (test) => {
    const { cable, start } = await setUp(test);
    const silence = cable.goSilentAfter("CREATE SCHEMA");
    const lost = openPostgres(cable.url).catch((error: Error) => error.message);
    await silence;

    test.expect((await (await start()).app.inject("/health")).statusCode).toBe(200);
    cable.pull();
    test.expect(await lost).toMatch(/^Cannot update the database's tables/);
  });

  it("while it starts, it says so in a sentence", async (test) => {
    const { cable } = await setUp(test);
    const { db, close } = await openPostgres(cable.url);
    void cable.goSilentAfter("advisory_xact_lock").then(cable.pull);
    await test.expect(startTestServer({ db }).catch(explainOutage)).rejects.toThrow(/^Cannot use the database: /);
    await close();
  });

  it("a lock that no timeout ends costs a 503 and no connection", async (test) => {
    const { url, healthy } = await setUp(test);
    const { codePayload } = await ordersApi(healthy.app).buy();
    const administrator = new pg.Client(url);
    await administrator.connect();
    await administrator.query("begin; select from orders for update");

    const { statusCode } = await scan(healthy, codePayload);
    const waiting = await countWaitingOnLocks(healthy);
    await administrator.end();
    test.expect([statusCode, waiting]).toEqual([503, 0]);
  });

  it("a publish that is merely slow keeps the content lock", async (test) => {
    const { healthy } = await setUp(test);
    const slowPublish = withContentLock(healthy.db, (db) => setTimeout(8_000).then(() => db.execute("select 1")));
    await test.expect(slowPublish).resolves.toMatchObject({ rowCount: 1 });
  });
});
