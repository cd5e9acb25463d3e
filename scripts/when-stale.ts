import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { glob } from "tinyglobby";
import { ROOT } from "./workspace";

/** Runs `build` unless `outputDir` was made from exactly these inputs. */
export async function whenStale(outputDir: string, inputs: string[], build: () => Promise<void>): Promise<void> {
  const files = await glob([...inputs, "package-lock.json", "!**/__tests__"], { cwd: ROOT });
  const hash = createHash("sha256");
  for (const file of files.sort()) hash.update(file).update(await readFile(path.join(ROOT, file)));
  const fingerprint = hash.digest("hex");

  const stamp = path.join(outputDir, ".fingerprint");
  if (existsSync(stamp) && (await readFile(stamp, "utf8")) === fingerprint) return;
  await build();
  await writeFile(stamp, fingerprint);
}
