import path from "node:path";
import { whenStale } from "./when-stale";
import { ROOT, run } from "./workspace";

const DIST = path.join(ROOT, "backend", "dist");

/** The bundled `wildlife-park` command. */
export const COMMAND = path.join(DIST, "wildlife-park.mjs");

export function buildBackend(): Promise<void> {
  return whenStale(DIST, ["backend/src", "backend/tsdown.config.ts", "domain/src", "package.json"], () =>
    run(["tsdown", "--log-level", "warn"], { cwd: path.join(ROOT, "backend") }),
  );
}
