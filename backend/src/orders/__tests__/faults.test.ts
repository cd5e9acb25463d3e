import { drizzle } from "drizzle-orm/pglite";
import { expect, it, onTestFinished } from "vitest";
import { HABITS } from "../../../../bench/faults/buyer";
import { AUTHENTICATION_TIMEOUT_SECONDS, KILL_STEPS, runWithFaults } from "../../../../bench/faults/fault-run";
import { launchServe } from "../../../../bench/faults/serve-launcher";
import { runRush } from "../../../../bench/rush/rush-run";
import { createThrowawayDatabase, openTestDatabase, POSTGRES_URL } from "../../__tests__/support/test-database";
import { startTestServer } from "../../__tests__/support/test-server";
import { openPostgres } from "../../db/open-postgres";
import { createStripeProcessor } from "../../payments/stripe-processor";

async function processesOnPostgres() {
  const { url, drop } = await createThrowawayDatabase(POSTGRES_URL);
  const { db, close } = await openPostgres(url);
  onTestFinished(() => close().then(drop));
  return { db, launch: (stripe) => launchServe(url, stripe) };
}

/** PGlite cannot be shared between processes, so here a killed server is one that is cut off from everything. */
async function cutOffServersOnPglite() {
  const { db, close } = await openTestDatabase();
  onTestFinished(close);
  const launch = async (stripe) => {
    let dead = false;
    const failIfDead = () => {
      if (dead) throw new Error("This server is dead.");
    };
    const processor = new Proxy(createStripeProcessor(stripe), {
      get: (real, name) =>
        typeof real[name] === "function" ? (...args) => failIfDead() ?? real[name](...args) : real[name],
    });
    const server = await startTestServer({
      db: drizzle(db.$client, { logger: { logQuery: failIfDead } }),
      processor,
      now: Date.now,
      trustProxy: "loopback",
      authenticationTimeoutMs: AUTHENTICATION_TIMEOUT_SECONDS * 1000,
    });
    return {
      url: server.url,
      async kill() {
        dead = true;
        void server.stop();
      },
    };
  };
  return { db, launch };
}

const openServers = POSTGRES_URL ? processesOnPostgres : cutOffServersOnPglite;

it("agrees with the card processor on every cent, whatever is lost, repeated or killed", async () => {
  const report = await runWithFaults({
    seed: "test",
    purchases: HABITS.length * KILL_STEPS.length,
    waveSize: HABITS.length,
    launch: (await openServers()).launch,
  });

  expect(report.problems).toEqual([]);
  expect(report.charges).toBeGreaterThan(report.purchases / 2);
  expect(report.refunds).toBeGreaterThan(report.partRefunds);
  expect(Math.min(report.partRefunds, report.moves)).toBeGreaterThan(0);
  expect(Object.keys(report.kills).length).toBeGreaterThan(KILL_STEPS.length / 2);
}, 240_000);

it("sells no place twice and leaves none held in a rush", async () => {
  const report = await runRush({ seed: "test", purchases: 60, places: 18, waveSize: 15, ...(await openServers()) });

  expect(report.problems).toEqual([]);
  expect(Math.min(report.soldOut, report.charges)).toBeGreaterThan(0);
}, 240_000);
