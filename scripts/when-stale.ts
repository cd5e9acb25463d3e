import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { lock } from "proper-lockfile";
import { glob } from "tinyglobby";
import { ROOT } from "./workspace";

/** Waits ten minutes for another build, and takes over the lock of a killed one after half a minute. */
const LOCKING = { realpath: false, stale: 30_000, retries: { retries: 1200, factor: 1, minTimeout: 500 } };

/** Runs `build` unless `outputDir` was made from exactly these inputs. */
export async function whenStale(outputDir: string, inputs: string[], build: () => Promise<void>): Promise<void> {
  const files = await glob([...inputs, "package-lock.json", "!**/__tests__"], { cwd: ROOT });
  const hash = createHash("sha256");
  for (const file of files.sort()) hash.update(file).update(await readFile(path.join(ROOT, file)));
  const fingerprint = hash.digest("hex");

  const stamp = path.join(outputDir, ".fingerprint");
  const isFresh = async () => existsSync(stamp) && (await readFile(stamp, "utf8")) === fingerprint;
  if (await isFresh()) return;

  await mkdir(path.dirname(outputDir), { recursive: true });
  // Test files run side by side, and each may ask for the same build.
  const release = await lock(outputDir, LOCKING);
  try {
    if (await isFresh()) return;
    await build();
    await writeFile(stamp, fingerprint);
  } finally {
    await release();
  }
}
