import { defineConfig } from "@playwright/test";
import journeys from "../../playwright.config";

export default defineConfig(journeys, {
  testDir: ".",
  testMatch: "take-screenshots.ts",
  use: { deviceScaleFactor: 1.5, contextOptions: { reducedMotion: "reduce" } },
  projects: [
    { name: "small", use: { viewport: { width: 360, height: 740 } } },
    { name: "large", use: { viewport: { width: 430, height: 930 } } },
  ],
});
