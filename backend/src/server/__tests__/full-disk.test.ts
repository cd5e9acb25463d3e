import fs from "node:fs";
import { syncBuiltinESMExports } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from "vitest";
import { ordersApi, purchase, TICKET_PARK } from "../../__tests__/support/purchases";
import { runCommand } from "../../__tests__/support/run-command";
import { POSTGRES_URL } from "../../__tests__/support/test-database";
import { startTestServer, type TestServer } from "../../__tests__/support/test-server";
import type { DatabaseConnection } from "../../db/database";
import { openPgliteFolder } from "../../db/open-pglite";

const { openSync, statfsSync, writeSync } = fs;

/** The disk says that it has no space left. */
function reportNoSpace(): void {
  vi.spyOn(fs, "statfsSync").mockImplementation((path) => ({ ...statfsSync(path), bavail: 0 }));
  syncBuiltinESMExports();
}

/** The disk claims to have space, as it does a moment before it fills, and refuses to write to files opened from now. */
function refuseWrites(toFiles: RegExp): void {
  const refused = new Set<number>();
  vi.spyOn(fs, "openSync").mockImplementation((path, ...rest) => {
    const file = openSync(path, ...rest);
    refused[toFiles.test(String(path)) ? "add" : "delete"](file);
    return file;
  });
  vi.spyOn(fs, "writeSync").mockImplementation((file, ...rest) => {
    if (refused.has(file)) throw Object.assign(new Error("no space left on device"), { code: "ENOSPC" });
    return writeSync(file, ...rest);
  });
}

function freeSpace(): void {
  vi.restoreAllMocks();
  syncBuiltinESMExports();
}

describe.skipIf(POSTGRES_URL)("a demo whose disk is full", () => {
  const FULL = [503, { code: "unavailable", message: "The database's disk is full." }];
  const folder = fs.mkdtempSync(join(tmpdir(), "park-disk-"));
  const data = join(folder, "running");
  let connection: DatabaseConnection;
  let server: TestServer;
  const answerOf = ({ statusCode, json }) => [statusCode, json()];
  const health = async () => answerOf(await server.app.inject("/health"));
  const subscribe = () =>
    server.app.inject({ method: "POST", url: "/subscriptions", payload: { email: "a@example.org", consent: true } });

  beforeAll(async () => {
    connection = await openPgliteFolder(data);
    server = await startTestServer({ db: connection.db, park: TICKET_PARK });
  });
  afterEach(freeSpace);
  afterAll(async () => {
    await server.stop();
    await connection.close();
    fs.rmSync(folder, { recursive: true });
  });

  it("does not start, and says how much to free", async () => {
    reportNoSpace();
    expect(await runCommand(["demo", "--port", "0", "--data", join(folder, "new")])).toMatchObject({
      exitCode: 1,
      stderr: `The disk that holds ${join(folder, "new")} is full. Free at least 57 MB.\n`,
    });
  });

  it("answers 503, keeps serving the guide, and sells again once there is room", async () => {
    const request = purchase();
    reportNoSpace();
    expect(await health()).toEqual(FULL);
    expect(answerOf(await ordersApi(server.app).post(request))).toEqual(FULL);
    expect((await server.app.inject("/content/sync")).statusCode).toBe(200);
    expect(server.logs.join()).toContain(`The disk that holds ${data} is full.`);

    freeSpace();
    expect(await health()).toEqual([200, { status: "ok" }]);
    expect((await ordersApi(server.app).post(request)).json()).toMatchObject({ status: "paid" });
  });

  it("is unhealthy from a write that found no room until one succeeds, although reads work", async () => {
    refuseWrites(/base\//);
    await expect(server.db.execute("select 1")).resolves.toBeDefined();
    expect(answerOf(await subscribe())).toEqual(FULL);
    expect(await health()).toEqual(FULL);

    freeSpace();
    expect(await health()).toEqual([200, { status: "ok" }]);
    expect((await subscribe()).statusCode).toBe(201);
  });

  it("asks for a new start if the database crashed on it, and has lost nothing then", async () => {
    const { id } = await ordersApi(server.app).buy();
    await server.db.execute("select pg_switch_wal()");
    refuseWrites(/pg_wal/);
    expect(answerOf(await ordersApi(server.app).post(purchase()))).toEqual(FULL);
    freeSpace();
    expect(await health()).toEqual(FULL);
    expect(server.logs.at(-1)).toContain("Free some space and start the demo again.");

    await server.stop();
    await connection.close();
    connection = await openPgliteFolder(data);
    server = await startTestServer({ db: connection.db });
    expect(await ordersApi(server.app).get(id)).toMatchObject({ status: "paid" });
  });
});
