import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));
export const APP = path.join(ROOT, "app");
export const CACHE = path.join(ROOT, ".cache");

/** Expo has no need to call home. */
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

export interface RunOptions extends Pick<SpawnOptions, "cwd" | "env" | "signal" | "stdio"> {
  onOutput?: (text: string) => void;
}

/** Runs a program to its end, from the root unless told otherwise. Rejects if it fails. */
export async function run(
  [command = "", ...args]: string[],
  { cwd = ROOT, env, signal, stdio, onOutput }: RunOptions = {},
): Promise<void> {
  const child = spawn(command, args, {
    cwd,
    signal,
    stdio: stdio ?? (onOutput ? ["ignore", "pipe", "pipe"] : ["ignore", process.stderr, process.stderr]),
    env: {
      ...process.env,
      ...EXPO_ENV,
      PATH: [path.join(ROOT, "node_modules", ".bin"), process.env.PATH].join(path.delimiter),
      ...env,
    },
    // Windows starts npm's shims only through a shell.
    shell: process.platform === "win32",
  });
  for (const stream of [child.stdout, child.stderr]) stream?.on("data", (data: Buffer) => onOutput?.(data.toString()));

  const [code] = (await once(child, "close")) as [number | null];
  if (code !== 0) throw new Error(`${[command, ...args].join(" ")} failed (${code ?? "killed"}).`);
}
