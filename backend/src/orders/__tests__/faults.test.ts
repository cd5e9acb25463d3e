import { drizzle } from "drizzle-orm/pglite";
import { expect, it, onTestFinished } from "vitest";
import { HABITS } from "../../../../bench/faults/buyer";
import { AUTHENTICATION_TIMEOUT_SECONDS, KILL_STEPS, runWithFaults } from "../../../../bench/faults/fault-run";
import { launchServe } from "../../../../bench/faults/serve-launcher";
import { createThrowawayDatabase, openTestDatabase, POSTGRES_URL } from "../../__tests__/support/test-database";
import { startTestServer } from "../../__tests__/support/test-server";
import { createStripeProcessor } from "../../payments/stripe-processor";

async function processesOnPostgres() {
  const { url, drop } = await createThrowawayDatabase(POSTGRES_URL);
  onTestFinished(drop);
  return (stripe) => launchServe(url, stripe);
}

/** PGlite cannot be shared between processes, so here a killed server is one that is cut off from everything. */
async function cutOffServersOnPglite() {
  const { db, close } = await openTestDatabase();
  onTestFinished(close);
  return async (stripe) => {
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
}

it("agrees with the card processor on every cent, whatever is lost, repeated or killed", async () => {
  const report = await runWithFaults({
    seed: "test",
    purchases: HABITS.length * KILL_STEPS.length,
    waveSize: HABITS.length,
    launch: await (POSTGRES_URL ? processesOnPostgres() : cutOffServersOnPglite()),
  });

  expect(report.problems).toEqual([]);
  expect(report.charges).toBeGreaterThan(report.purchases / 2);
  expect(report.refunds).toBeGreaterThan(report.partRefunds);
  expect(Math.min(report.partRefunds, report.moves)).toBeGreaterThan(0);
  expect(Object.keys(report.kills).length).toBeGreaterThan(KILL_STEPS.length / 2);
}, 240_000);
