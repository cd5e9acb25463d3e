import { spawn } from "node:child_process";
import { once } from "node:events";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { buildBackend, COMMAND } from "./build-backend";
import { whenStale } from "./when-stale";
import { CACHE } from "./workspace";

export const TEST_STAFF_TOKEN = "staff-token-for-tests-only-0123456789";

const PREPARED_DATA = path.join(CACHE, "demo-data");

export interface DemoServer {
  url: string;
  stop(): Promise<void>;
}

/** Starts the built `demo` on a free loopback port with data of its own, for tests and benchmarks. */
export async function startDemoServer(args: string[] = []): Promise<DemoServer> {
  await prepareDemoData();
  const data = await mkdtemp(path.join(tmpdir(), "wildlife-park-"));
  await cp(PREPARED_DATA, data, { recursive: true });
  const { url, stop } = await launchDemo(data, args);
  return { url, stop: () => stop().then(() => rm(data, { recursive: true })) };
}

/** Most of a demo's first start goes on making its database and storing the sample park, so that is done once. */
export async function prepareDemoData(): Promise<void> {
  await buildBackend();
  await whenStale(PREPARED_DATA, ["backend/dist/*.mjs", "backend/migrations", "sample-park"], async () => {
    await rm(PREPARED_DATA, { recursive: true, force: true });
    const demo = await launchDemo(PREPARED_DATA, []);
    await demo.stop();
  });
}

async function launchDemo(data: string, args: string[]): Promise<DemoServer> {
  // Optimizing the embedded database's WebAssembly takes longer than a test's queries do.
  const child = spawn(process.execPath, ["--liftoff-only", COMMAND, "demo", "--port", "0", "--data", data, ...args], {
    stdio: ["ignore", "pipe", "inherit"],
    env: { ...process.env, STAFF_TOKEN: TEST_STAFF_TOKEN, WRITE_RATE_LIMIT: "10000" },
  });
  const exited = once(child, "exit");
  const stop = async () => {
    child.kill();
    await exited;
  };

  for await (const line of createInterface(child.stdout)) {
    const [url] = /http:\/\/[\w.]+:\d+/.exec(line) ?? [];
    if (!url) continue;
    // Leaving the loop pauses the pipe, and a full pipe would stall the server.
    setImmediate(() => child.stdout.resume());
    return { url, stop };
  }
  await stop();
  throw new Error("The demo stopped before it was ready.");
}
