import { defineConfig } from "@playwright/test";
import journeys from "../../playwright.config";

export default defineConfig(journeys, {
  testDir: ".",
  testMatch: "take-screenshots.ts",
  use: { viewport: { width: 360, height: 740 }, deviceScaleFactor: 1.5, contextOptions: { reducedMotion: "reduce" } },
});
