import { availableParallelism } from "node:os";
import path from "node:path";
import pLimit from "p-limit";
import { buildBackend } from "./build-backend";
import { buildWeb } from "./build-web";
import { ensureChromium } from "./chromium";
import { exportNative } from "./native-bundles";
import { APP, ROOT, run, type RunOptions } from "./workspace";

type Step = (options: RunOptions) => Promise<void>;

const CACHE = path.join(ROOT, ".cache");
const failed: string[] = [];
const perCore = pLimit(availableParallelism());
const secondsSince = (start: number) => `${((performance.now() - start) / 1000).toFixed(1)} s`;

/** Steps overlap, so each one's output is held back and printed in one piece. */
function runStep(name: string, step: Step): Promise<boolean> {
  return perCore(async () => {
    const start = performance.now();
    let output = "";
    try {
      await step({ onOutput: (text) => (output += text) });
    } catch (error) {
      output += `\n${String(error)}`;
      failed.push(name);
    }
    const passed = !failed.includes(name);
    console.log(`\n=== ${name}: ${passed ? "passed" : "FAILED"} in ${secondsSince(start)}\n${output.trim()}`);
    return passed;
  });
}

const command =
  (line: string, cwd = ROOT): Step =>
  (options) =>
    run(line.split(" "), { ...options, cwd });

const nativeBundle =
  (platform: "android" | "ios"): Step =>
  (options) =>
    exportNative(platform, ["--output-dir", path.join(CACHE, platform)], options);

const start = performance.now();

// Nothing here has a time limit, so these share the cores. The longest go first.
const [webBuilt, browserFound, backendBuilt] = await Promise.all([
  runStep("Web build", buildWeb),
  runStep("Chromium", ensureChromium),
  runStep("Backend build", buildBackend),
  runStep("Android bundle", nativeBundle("android")),
  runStep("iOS bundle", nativeBundle("ios")),
  runStep("ESLint", command("eslint . --max-warnings 0")),
  runStep("Types: app", command("tsc -p app")),
  runStep("Types: backend and scripts", command("tsc -p .")),
  runStep("Types: domain", command("tsc -p domain")),
  runStep("Prettier", command("prettier --check .")),
]);

// The suites have time limits and workers of their own, so each gets the whole machine.
const workers = Math.min(availableParallelism(), 4);
const vitest = command(`vitest run --maxWorkers ${workers}`);
await runStep("Unit and API tests", (options) => vitest({ ...options, env: { TEST_DATABASE_URL: undefined } }));
if (process.env.TEST_DATABASE_URL) {
  await runStep("API tests on PostgreSQL", command(`vitest run backend --maxWorkers ${workers}`));
}
await runStep("Screen tests", command(`jest --maxWorkers ${workers}`, APP));
if (webBuilt && browserFound && backendBuilt) {
  await runStep("Browser journeys", command(`playwright test --workers ${Math.min(workers, 3)}`));
}

console.log(`\n${failed.length ? `FAILED: ${failed.join(", ")}` : "Everything passed"} (${secondsSince(start)})`);
process.exitCode = failed.length ? 1 : 0;
