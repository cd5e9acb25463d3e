import { publishFolder } from "../../publishing/publish-folder";
import { createLogger } from "../../server/logger";
import { type ServerSettings, startServer } from "../../server/start-server";
import { createLocalProcessor } from "../../stand-in/local-processor";
import { createStandIn } from "../../stand-in/stand-in";
import { openTestDatabase } from "./test-database";

export const STAFF_TOKEN = "staff-token-for-tests";
export const GATE_TOKEN = "gate-token-for-tests";
export const asStaff = { authorization: `Bearer ${STAFF_TOKEN}` };
export const asGate = { authorization: `Bearer ${GATE_TOKEN}` };

/** 10:00 in Los Angeles. */
export const TEST_NOW = "2027-06-15T17:00:00Z";

interface TestServerOptions extends Partial<Omit<ServerSettings, "now">> {
  /** Where the clock stands until `setNow` moves it, or a clock that runs. */
  now?: string | (() => number);
  /** A park folder to publish first. */
  park?: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a free loopback port, with a new database unless it is given another server's `db`. */
export async function startTestServer({ now = TEST_NOW, park, ...settings }: TestServerOptions = {}) {
  const connection = settings.db ? undefined : await openTestDatabase();
  const db = settings.db ?? connection!.db;
  const logs: string[] = [];
  const firstClock = typeof now === "string" ? () => Date.parse(now) : now;
  let clock = firstClock;
  const server = await startServer({
    db,
    processor: createLocalProcessor(db),
    standIn: createStandIn(),
    authenticationTimeoutMs: 15 * 60_000,
    log: createLogger("info", { write: (line) => logs.push(line) }),
    now: () => clock(),
    host: "127.0.0.1",
    port: 0,
    staffToken: STAFF_TOKEN,
    gateToken: GATE_TOKEN,
    appLinks: {},
    writeRateLimit: 100_000,
    prepare: park ? (context) => publishFolder(context, park) : undefined,
    ...settings,
  });
  return {
    ...server,
    db,
    logs,
    setNow(instant: string) {
      clock = () => Date.parse(instant);
    },
    /** Puts the content back too, since it rolls forward with the clock at any second, and never back by itself. */
    async resetClock() {
      clock = firstClock;
      if (park) await publishFolder(server.context, park);
    },
    async stop() {
      await server.stop();
      await connection?.close();
    },
  };
}
