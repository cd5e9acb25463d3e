import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{domain,backend,bench,scripts}/**/__tests__/**/*.test.ts"],
    // These check what gets shipped and not how it behaves, so they wait for `npm test -- --all`.
    exclude: [
      "**/node_modules/**",
      ...(process.env.TEST_ALL ? [] : ["scripts/__tests__/{phone-project,package}.test.ts"]),
    ],
    isolate: false,
    setupFiles: "scripts/vitest-setup.ts",
    // Optimizing the embedded database's WebAssembly takes longer than a test's queries do.
    execArgv: ["--liftoff-only"],
    // Starting an embedded PostgreSQL takes seconds on a busy machine.
    testTimeout: 60_000,
    hookTimeout: 90_000,
  },
});
