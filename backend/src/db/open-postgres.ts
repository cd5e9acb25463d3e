import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { OperatorError } from "../operator-error";
import { MIGRATIONS_DIR } from "../package-paths";
import type { Database, DatabaseConnection } from "./database";
import { isDatabaseDown, reasonOf } from "./database-errors";

const CONNECT_TIMEOUT_MS = 5_000;
/** A database that hangs becomes a 503 before the app's own 15 seconds are up. */
const QUERY_TIMEOUT_MS = 12_000;
/** The database gives up first. If only we did, it would keep a connection for a query that waits on a lock. */
const STATEMENT_TIMEOUT_MS = 10_000;
const STALLED_CHECK_MS = 5_000;

/**
 * A server whose link goes silent cannot let go of its locks, so the database ends its sessions. These are statements
 * because a pooler refuses most settings that are sent on connecting. The pool closes its idle connections after 10 s.
 */
const SESSION_SETTINGS = `
  set application_name = 'wildlife-park';
  set idle_in_transaction_session_timeout = '5s';
  set idle_session_timeout = '20s';`;

/** No timeout covers a link that goes silent in the middle of a statement or its answer, so other servers end those. */
const END_STALLED_SESSIONS = `
  select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and usename = session_user and application_name = 'wildlife-park'
    and state = 'active' and wait_event_type = 'Client' and query_start < now() - interval '${QUERY_TIMEOUT_MS} ms'`;

// A lost connection also fails its query, and is handled there. An error event with no listener ends the process.
const ignoreLostConnection = () => {};

export async function openPostgres(connectionString: string): Promise<DatabaseConnection> {
  const settings = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: QUERY_TIMEOUT_MS,
  };
  await migrateOneAtATime(settings);

  const pool = new pg.Pool({
    ...settings,
    query_timeout: QUERY_TIMEOUT_MS,
    onConnect: (client) =>
      client
        .on("error", ignoreLostConnection)
        .query(`${SESSION_SETTINGS} set statement_timeout = ${STATEMENT_TIMEOUT_MS}`),
  });
  pool.on("error", ignoreLostConnection);
  const watch = setInterval(() => pool.query(END_STALLED_SESSIONS).catch(ignoreLostConnection), STALLED_CHECK_MS);
  watch.unref();
  return {
    db: Object.assign(drizzle(pool), { transaction: transactionOn(pool) }),
    close() {
      clearInterval(watch);
      return pool.end();
    },
  };
}

/** Drizzle's `transaction` keeps its connection when `begin` fails, so a few outages would empty the pool for good. */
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
    await client.query(SESSION_SETTINGS);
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
    const isBadUrl = (error as NodeJS.ErrnoException).code === "ERR_INVALID_URL";
    const reason = isBadUrl ? "its URL is not valid. Percent-encode any # / or ? in the password." : reasonOf(error);
    throw new OperatorError(`Cannot connect to the database: ${reason}`);
  }
}
