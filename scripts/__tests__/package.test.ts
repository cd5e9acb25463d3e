import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { isBuiltin } from "node:module";
import path from "node:path";
import { globSync } from "tinyglobby";
import { beforeAll, expect, it } from "vitest";
import manifest from "../../package.json";
import { buildBackend } from "../build-backend";
import { buildWeb } from "../build-web";
import { ROOT } from "../workspace";

const LOADED_PACKAGE = /(?:^import (?:.* from )?|\bimport\(|\.url\)\.resolve\()"((?:@[\w-]+\/)?\w[\w.:-]*)/gm;

const filesIn = (...patterns: string[]) => globSync(patterns, { cwd: ROOT });

// `npm test` has built both by now, so this takes time only when the file is run alone.
beforeAll(() => Promise.all([buildBackend(), buildWeb()]), 600_000);

it("packs the command, its migrations, the web build and the sample park, and nothing else", () => {
  const report = execFileSync("npm pack --dry-run --json --ignore-scripts", { cwd: ROOT, shell: true });
  const packed = JSON.parse(report)[0].files.map((file) => file.path);

  // npm silently leaves out some names, such as a folder called node_modules, which is where Expo finds fonts.
  const needed = filesIn("{backend/dist,backend/migrations,app/dist,sample-park}/**", "package.json", "README.md");
  expect(packed.filter((file) => !file.endsWith(".fingerprint")).sort()).toEqual(needed.sort());
  expect(packed).toEqual(expect.arrayContaining([manifest.bin["wildlife-park"], "app/dist/index.html"]));
});

it("depends on exactly the packages that the command loads", () => {
  const code = filesIn("backend/dist/*.mjs").map((file) => readFileSync(path.join(ROOT, file), "utf8"));
  const loaded = [...code.join("\n").matchAll(LOADED_PACKAGE)].map(([, name]) => name);
  expect(new Set(loaded.filter((name) => !isBuiltin(name)))).toEqual(new Set(Object.keys(manifest.dependencies)));
});
