import { defineConfig } from "@playwright/test";
import { CHROMIUM_FLAGS, findChromium } from "./scripts/chromium";

/**
 * Chromium builds two pages for its address bar in every window, which costs each journey a second. It reads only the
 * last `--disable-features`, so the rest repeats what Playwright turns off to keep it quiet and predictable.
 */
const UNWANTED_FEATURES = [
  "WebUIOmniboxPopup,WebUIOmniboxAimPopup",
  "AimEnabled,LensOverlay,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch",
  "AvoidCorsURLLoaderRestartOnRedirect,AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable,HttpsUpgrades,PaintHolding,ThirdPartyStoragePartitioning",
];

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 360, height: 740 },
    hasTouch: true,
    locale: "en-US",
    // Not the park's zone, so that every journey shows whose clock the app follows.
    timezoneId: "America/Chicago",
    // The offline copy takes seconds to install, so only the journeys that reload offline allow it.
    serviceWorkers: "block",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      // Without a graphics card, drawing directly costs less than emulating one.
      args: [...CHROMIUM_FLAGS, "--disable-gpu", `--disable-features=${UNWANTED_FEATURES.join()}`],
    },
  },
});
