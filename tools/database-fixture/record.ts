// Records a database as today's code fills it, and what the API then answers, for later versions to open.
//   scripts/with-postgres.sh npx tsx tools/database-fixture/record.ts
import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdir, readdir, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { listImageUrls } from "@park/domain/content/image-urls";
import { applySync } from "@park/domain/content/apply-sync";
import type { SyncAnswer } from "@park/domain/content/sync-schema";
import { createThrowawayDatabase, POSTGRES_URL } from "../../backend/src/__tests__/support/test-database";
import { startTestServer } from "../../backend/src/__tests__/support/test-server";
import { ask, FIXTURES_DIR, PUBLIC_URL, type Question } from "../../backend/src/db/__tests__/support/database-fixture";
import { claimDatabase } from "../../backend/src/db/mode-store";
import { openPostgres } from "../../backend/src/db/open-postgres";
import { MIGRATIONS_DIR } from "../../backend/src/package-paths";
import { publishFolder } from "../../backend/src/publishing/publish-folder";
import { withScratchFolder } from "../../bench/support/with-demo";
import { liveThroughBusyDay } from "./busy-day";
import { FIRST_EDITION, SECOND_EDITION, writePark } from "./fixture-park";

if (!POSTGRES_URL) throw new Error("Run this through scripts/with-postgres.sh.");
const { url } = await createThrowawayDatabase(POSTGRES_URL);
const { db, close } = await openPostgres(url);
await claimDatabase(db, "demo");
const server = await startTestServer({ db, publicUrl: PUBLIC_URL });

async function publish(edition: Record<string, string>): Promise<SyncAnswer> {
  await withScratchFolder((folder) => writePark(folder, edition).then(() => publishFolder(server.context, folder)));
  return (await server.app.inject("/content/sync")).json<SyncAnswer>();
}

const firstSync = await publish(FIRST_EDITION);
const lastSync = await publish(SECOND_EDITION);
const orders = await liveThroughBusyDay(server);
const dump = execFileSync("pg_dump", ["--inserts", "--no-owner", url], { encoding: "utf8" });

const questions: Question[] = [
  ...listImageUrls(applySync(undefined, lastSync)).map((url) => ({ url })),
  ...orders.map(({ id }) => ({ url: `/orders/${id}` })),
  { url: "/staff/orders/search", payload: { by: "saleDate" } },
  { url: "/staff/subscribers" },
  { url: "/stand-in/charges" },
  ...orders.map(({ orderNumber, codePayload }) => ({
    url: "/gate/scans",
    payload: { id: randomUUID(), ticket: codePayload ?? orderNumber },
  })),
];
const exchanges = [];
for (const question of questions) exchanges.push({ question, answer: await ask(server.app, question) });
await server.stop();
await close();

const migrations = (await readdir(MIGRATIONS_DIR)).filter((file) => file.endsWith(".sql")).sort();
const folder = join(FIXTURES_DIR, basename(migrations.at(-1) ?? "", ".sql"));
const asLines = (rows: object[]) => rows.map((row) => `${JSON.stringify(row)}\n`).join("");
// Fails if the folder exists: a fixture stands for databases that are out there, so it is never recorded again.
await mkdir(folder);
// Comments, psql's own commands and session settings are left out, so that any driver can run it.
await writeFile(join(folder, "database.sql"), dump.replace(/^(--|\\|SET |SELECT pg_catalog\.set_config|$).*\n/gm, ""));
await writeFile(join(folder, "syncs.jsonl"), asLines([firstSync, lastSync]));
await writeFile(join(folder, "exchanges.jsonl"), asLines(exchanges));
console.log(`Recorded ${folder}`);
