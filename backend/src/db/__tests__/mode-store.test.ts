import { readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { openTestDatabase } from "../../__tests__/support/test-database";
import { claimDatabase, claimDatabaseForStripe } from "../mode-store";
import { FIXTURES_DIR } from "./support/database-fixture";

async function open(dump?: string) {
  const { db, close } = await openTestDatabase(dump);
  onTestFinished(close);
  return db;
}

it("lets only one kind of keys claim a new database, and no demo after them", async () => {
  const db = await open();
  const claims = await Promise.allSettled([claimDatabaseForStripe(db, "test"), claimDatabaseForStripe(db, "live")]);
  expect(claims.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
  await expect(claimDatabase(db, "demo")).rejects.toThrow("This is a live database");
});

it.each([
  ["test", "live", "never paid for, and would still admit"],
  ["live", "test", "a test card would buy tickets"],
] as const)("knows that a 0.2.0 database was served with %s keys, and refuses %s ones", async (used, other, reason) => {
  const served = readFileSync(join(FIXTURES_DIR, "0004_declines/database.sql"), "utf8")
    .replace("(true, 'demo')", "(true, 'live')")
    .replace('{"processor":"local"}', JSON.stringify({ processor: "stripe", publishableKey: `pk_${used}_key` }));
  const db = await open(served);

  await expect(claimDatabaseForStripe(db, other)).rejects.toThrow(reason);
  await expect(claimDatabaseForStripe(db, used)).resolves.toBeUndefined();
});
