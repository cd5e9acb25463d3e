import { availableParallelism } from "node:os";
import path from "node:path";
import { Command } from "commander";
import pLimit from "p-limit";
import { buildWeb } from "./build-web";
import { ensureChromium } from "./chromium";
import { prepareDemoData } from "./demo-server";
import { exportNative } from "./native-bundles";
import { APP, CACHE, run, type RunOptions } from "./workspace";

type Step = (options: RunOptions) => Promise<void>;

const { all } = new Command("npm test --")
  .description("Check formatting, lint and types, and run every test.")
  .option(
    "--all",
    "add the phone projects and bundles, the package, every screen test on Android, the dark and 200% tours, and PostgreSQL",
  )
  .parse()
  .opts<{ all?: true }>();

// Jest's and Vitest's configurations and the accessibility tour read this.
if (all) process.env.TEST_ALL = "1";

const cores = availableParallelism();
const perCore = pLimit(cores);
const failed: string[] = [];
const secondsSince = (start: number) => `${((performance.now() - start) / 1000).toFixed(1)} s`;

/** Waits for a free core. Steps overlap, so each one's output is held back and printed in one piece. */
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
  (line: string, where?: RunOptions): Step =>
  (options) =>
    run(line.split(" "), { ...options, ...where });

const nativeBundle =
  (platform: "android" | "ios"): Step =>
  (options) =>
    exportNative(platform, ["--output-dir", path.join(CACHE, platform)], options);

const start = performance.now();

// The longest steps go first. Each suite has one worker, since a second would compile and load the same files again.
const webBuild = runStep("Web build", buildWeb);
const suites = Promise.all([
  runStep("Screen tests", command("jest --maxWorkers 1", { cwd: APP })),
  runStep("Unit and API tests", command("vitest run --maxWorkers 1", { env: { TEST_DATABASE_URL: undefined } })),
]);

// The journeys take every core, so they wait for all of these. They do not wait for the end of the suites.
const [webBuilt, demoPrepared, browserFound] = await Promise.all([
  webBuild,
  runStep("Backend build and demo data", prepareDemoData),
  runStep("Chromium", ensureChromium),
  runStep("ESLint", command("eslint . --max-warnings 0")),
  runStep("Types: app", command("tsc -p app")),
  runStep("Types: backend and scripts", command("tsc -p .")),
  runStep("Prettier", command("prettier --check .")),
  runStep("Types: domain", command("tsc -p domain")),
]);

if (webBuilt && demoPrepared && browserFound) {
  await runStep("Browser journeys", command(`playwright test --workers ${Math.min(cores, 4)}`));
}
await suites;

if (all) {
  await runStep("API tests on PostgreSQL", command("scripts/with-postgres.sh vitest run backend --maxWorkers 2"));
  await Promise.all([runStep("Android bundle", nativeBundle("android")), runStep("iOS bundle", nativeBundle("ios"))]);
}

console.log(`\n${failed.length ? `FAILED: ${failed.join(", ")}` : "Everything passed"} (${secondsSince(start)})`);
process.exitCode = failed.length ? 1 : 0;
