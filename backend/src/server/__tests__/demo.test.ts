import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { startServerProcess } from "../../../../bench/support/server-process";
import { purchase, TICKET_PARK } from "../../__tests__/support/purchases";
import { runCommand } from "../../__tests__/support/run-command";
import { POSTGRES_URL } from "../../__tests__/support/test-database";

it.skipIf(POSTGRES_URL)("keeps its folder to itself, stops cleanly, and remembers its orders", async () => {
  const data = await mkdtemp(join(tmpdir(), "park-demo-"));
  onTestFinished(() => rm(data, { recursive: true }));
  const args = ["demo", "--data", data, "--park", TICKET_PARK, "--now", "2027-06-15T10:00:00-07:00"];

  const first = await startServerProcess(args, {});
  const request = purchase();
  const headers = { "content-type": "application/json" };
  await fetch(`${first.url}/orders`, { method: "POST", headers, body: JSON.stringify(request) });
  expect((await runCommand([...args, "--port", "0"])).stderr).toContain("Another demo is using");
  expect(await first.kill("SIGTERM")).toBe(0);

  const second = await startServerProcess(args, {});
  const order = await (await fetch(`${second.url}/orders/${request.id}`)).json();
  await second.kill();
  expect(order).toMatchObject({ status: "paid", visitDate: "2027-06-15" });
});
