import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import { dirname } from "node:path";
import { fileURLToPath } from "node:url";
import { PGlite } from "@electric-sql/pglite";
import pg from "pg";
import type { DatabaseConnection } from "../../db/database";
import { openPglite } from "../../db/open-pglite";
import { openPostgres } from "../../db/open-postgres";

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

const EMPTY_CLUSTER = fileURLToPath(new URL("../../../../node_modules/.cache/empty-pglite.tar", import.meta.url));

/**
 * A new, migrated database: on the PostgreSQL at TEST_DATABASE_URL when that is set, else in memory. `dump` is SQL that
 * fills it before it is migrated.
 */
export async function openTestDatabase(dump = ""): Promise<DatabaseConnection> {
  if (!POSTGRES_URL) {
    const client = await PGlite.create({ loadDataDir: await emptyCluster() });
    await client.exec(dump);
    return openPglite(client);
  }
  const { url, drop } = await createThrowawayDatabase(POSTGRES_URL);
  await runSql(url, dump);
  const { db, close } = await openPostgres(url);
  return { db, close: () => close().then(drop) };
}

export async function createThrowawayDatabase(serverUrl: string) {
  const name = `park_${randomUUID().replaceAll("-", "")}`;
  await runSql(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => runSql(serverUrl, `drop database ${name} with (force)`) };
}

export async function runSql(databaseUrl: string, statements: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(statements).finally(() => client.end());
}

/** Most of PGlite's start-up is initdb, so its result is kept between runs. */
async function emptyCluster(): Promise<Blob> {
  if (!existsSync(EMPTY_CLUSTER)) {
    const client = await PGlite.create();
    const dump = await client.dumpDataDir("none");
    await client.close();
    const draft = `${EMPTY_CLUSTER}.${randomUUID()}`;
    await mkdir(dirname(draft), { recursive: true });
    await writeFile(draft, Buffer.from(await dump.arrayBuffer()));
    await rename(draft, EMPTY_CLUSTER);
  }
  return new Blob([await readFile(EMPTY_CLUSTER)]);
}
