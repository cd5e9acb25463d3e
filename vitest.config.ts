import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{domain,backend,bench,scripts}/**/__tests__/**/*.test.ts"],
    // Starting an embedded PostgreSQL takes seconds on a busy machine.
    testTimeout: 60_000,
    hookTimeout: 90_000,
  },
});
