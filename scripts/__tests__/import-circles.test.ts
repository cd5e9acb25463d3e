import { readFileSync } from "node:fs";
import path from "node:path";
import { globSync } from "tinyglobby";
import ts from "typescript";
import { expect, it } from "vitest";
import { ROOT } from "../workspace";

// ESLint's import/no-cycle skips type imports, so the compiler reads the imports here.
const RESOLUTION: ts.CompilerOptions = {
  moduleResolution: ts.ModuleResolutionKind.Bundler,
  paths: { "@/*": [path.join(ROOT, "app/src/*")] },
};

type Import = [from: string, to: string];

/** The imports within a workspace. Lint rules see to those between workspaces. */
function listImports(workspace: string, moduleSuffixes = [""]): Import[] {
  const files = globSync(`${workspace}/src/**/*.{ts,tsx}`, { cwd: ROOT, ignore: ["**/__tests__/**"] });
  return files.flatMap((file) => {
    const absolute = path.join(ROOT, file);
    return ts.preProcessFile(readFileSync(absolute, "utf8")).importedFiles.flatMap(({ fileName }): Import[] => {
      if (!/^(\.|@\/)/.test(fileName)) return [];
      const { resolvedModule } = ts.resolveModuleName(fileName, absolute, { ...RESOLUTION, moduleSuffixes }, ts.sys);
      return resolvedModule ? [[file, path.relative(ROOT, resolvedModule.resolvedFileName)]] : [];
    });
  });
}

function findCircles(imports: Import[]): string[] {
  const circles: string[] = [];
  const visited = new Set<string>();
  function visit(node: string, trail: string[]): void {
    if (trail.includes(node)) circles.push([...trail.slice(trail.indexOf(node)), node].join(" → "));
    if (visited.has(node)) return;
    visited.add(node);
    // A web twin takes its types from the phone's file, which under web resolution reads as importing itself.
    for (const [from, to] of imports) if (from === node && to !== node) visit(to, [...trail, node]);
  }
  for (const [from] of imports) visit(from, []);
  return [...new Set(circles)];
}

it.each([
  { workspace: "domain", suffixes: [""] },
  { workspace: "backend", suffixes: [""] },
  { workspace: "app", suffixes: [""] },
  { workspace: "app", suffixes: [".web", ""] },
])("no files of $workspace import each other in a circle, not even for types $suffixes", ({ workspace, suffixes }) => {
  const imports = listImports(workspace, suffixes);
  expect(imports.length).toBeGreaterThan(100);
  expect(findCircles(imports)).toEqual([]);
});

it.each(["domain", "backend"])("no folders of %s do", (workspace) => {
  expect(findCircles(listImports(workspace).map(([from, to]) => [path.dirname(from), path.dirname(to)]))).toEqual([]);
});
