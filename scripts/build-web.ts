import { cp, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { APP_SECTIONS } from "@park/domain/sharing/app-sections";
import { glob } from "tinyglobby";
import { WEB_ASSETS } from "./web-assets";
import { whenStale } from "./when-stale";
import { APP, ROOT, run, type RunOptions } from "./workspace";

const DIST = path.join(APP, "dist");
const INPUTS = [
  "app/src",
  "app/public",
  "app/*.{ts,js}",
  "app/.env*",
  "app/package.json",
  "domain/src",
  "scripts/{build-web,web-assets}.ts",
];

/** Only these get the offline copy of the app, so that it never answers for the backend. */
const APP_ADDRESSES = new RegExp(`^/(${APP_SECTIONS.join("|")})?(/[^.]*)?([?]|$)`);

export function buildWeb(options?: RunOptions): Promise<void> {
  return whenStale(DIST, INPUTS, async () => {
    await run(["expo", "export", "--platform", "web", "--output-dir", DIST], { ...options, cwd: APP });
    for (const [address, source] of Object.entries(WEB_ASSETS)) {
      await cp(path.join(ROOT, "node_modules", source), path.join(DIST, address));
    }
    await writeServiceWorker();
    await compressFiles();
  });
}

async function writeServiceWorker(): Promise<void> {
  const { generateSW } = await import("workbox-build");
  await generateSW({
    swDest: path.join(DIST, "sw.js"),
    globDirectory: DIST,
    globPatterns: ["**/*.{html,js,css,wasm,ttf,png,ico}"],
    // Expo puts fonts under a folder named node_modules, which Workbox skips by default.
    globIgnores: [],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    navigateFallback: "/index.html",
    navigateFallbackAllowlist: [APP_ADDRESSES],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: "production",
  });
}

async function compressFiles(): Promise<void> {
  const files = await glob("**/*.{js,css,wasm,ttf}", { cwd: DIST, absolute: true });
  await Promise.all(
    files.map(async (file) => {
      const bytes = await readFile(file);
      const brotli = promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } });
      await Promise.all([writeFile(`${file}.br`, await brotli), writeFile(`${file}.gz`, await promisify(gzip)(bytes))]);
    }),
  );
}
