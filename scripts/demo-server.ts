import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { COMMAND } from "./build-backend";

export const TEST_STAFF_TOKEN = "staff-token-for-tests-only-0123456789";

export interface DemoServer {
  url: string;
  stop(): Promise<void>;
}

/** Starts the built `demo` on a free loopback port with data of its own, for tests and benchmarks. */
export async function startDemoServer(args: string[] = []): Promise<DemoServer> {
  const data = await mkdtemp(path.join(tmpdir(), "wildlife-park-"));
  const child = spawn(process.execPath, [COMMAND, "demo", "--port", "0", "--data", data, ...args], {
    stdio: ["ignore", "pipe", "inherit"],
    env: { ...process.env, STAFF_TOKEN: TEST_STAFF_TOKEN, WRITE_RATE_LIMIT: "10000" },
  });
  const exited = once(child, "exit");
  const stop = async () => {
    child.kill();
    await exited;
    await rm(data, { recursive: true, force: true });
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
