import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { OperatorError } from "../operator-error";
import { MIGRATIONS_DIR } from "../package-paths";
import type { Database, DatabaseConnection } from "./database";
import { isDatabaseDown, unwrapQueryError } from "./database-errors";

const CONNECT_TIMEOUT_MS = 5_000;
/** A database that hangs becomes a 503 before the app's own 15 seconds are up. */
const QUERY_TIMEOUT_MS = 10_000;

// A lost connection also fails the query that needs it, which is where it is handled. Unheard, it ends the process.
const ignoreLostConnection = () => {};

export async function openPostgres(connectionString: string): Promise<DatabaseConnection> {
  const settings = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
  await migrateOneAtATime(settings);

  const pool = new pg.Pool({ ...settings, query_timeout: QUERY_TIMEOUT_MS });
  pool.on("error", ignoreLostConnection);
  pool.on("connect", (client) => client.on("error", ignoreLostConnection));
  return { db: Object.assign(drizzle(pool), { transaction: transactionOn(pool) }), close: () => pool.end() };
}

/** Drizzle's own never gives its connection back when `begin` fails, so a few outages would empty the pool for good. */
function transactionOn(pool: pg.Pool): Database["transaction"] {
  return async (work, config) => {
    const client = await pool.connect();
    try {
      const result = await drizzle(client).transaction(work, config);
      client.release();
      return result;
    } catch (error) {
      client.release(isDatabaseDown(error));
      throw error;
    }
  };
}

async function migrateOneAtATime(settings: pg.ClientConfig): Promise<void> {
  const client = await connect(settings);
  try {
    await client.query("select pg_advisory_lock(hashtext('wildlife-park migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } catch (error) {
    throw new OperatorError(`Cannot update the database's tables: ${reasonOf(error)}`);
  } finally {
    await client.end();
  }
}

async function connect(settings: pg.ClientConfig): Promise<pg.Client> {
  try {
    const client = new pg.Client(settings).on("error", ignoreLostConnection);
    await client.connect();
    return client;
  } catch (error) {
    throw new OperatorError(`Cannot connect to the database: ${reasonOf(error)}`);
  }
}

function reasonOf(error: unknown): string | undefined {
  const { message, code } = unwrapQueryError(error) as NodeJS.ErrnoException;
  return code === "ERR_INVALID_URL"
    ? "its URL is not valid. Percent-encode any # / or ? in the password."
    : message || code;
}
