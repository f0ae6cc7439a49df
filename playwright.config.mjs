import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "./scripts/chromium.mjs";

const DISABLED_FEATURES = [
  // Each context would start renderers for the address bar, at 15% of the run time.
  "PreloadTopChromeWebUI",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxPopup",
  // The flag replaces Playwright's own list; these stop requests and lost input.
  "AimEnabled",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/serveApp.mjs",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(4, availableParallelism() + 1),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: getChromiumLaunchOptions([
      `--disable-features=${DISABLED_FEATURES.join(",")}`,
    ]),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "Europe/Berlin",
    screenshot: "only-on-failure",
  },
});
