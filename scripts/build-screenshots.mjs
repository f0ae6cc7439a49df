// Writes the README's pictures from the export of `npm run build:dev`.
import { chromium } from "@playwright/test";
import { getChromiumLaunchOptions } from "./chromium.mjs";
import { startStaticServer } from "./staticServer.mjs";

const OUTPUT_DIRECTORY = "docs/screenshots";
const ANIMATION_WAIT_MS = 1000;

const SCREENSHOTS = [
  { name: "roulette", controlId: "tab-roulette", targetId: "wheel-face" },
  {
    name: "result",
    controlId: "spin",
    targetId: "result-go",
    colorScheme: "dark",
  },
  { name: "history", controlId: "tab-history", targetId: "record-card" },
  {
    name: "stats",
    controlId: "tab-stats",
    targetId: "dates-total",
    colorScheme: "dark",
    locale: "de-DE",
    recordCount: 60,
  },
  {
    name: "couple",
    controlId: "tab-couple",
    targetId: "d-day",
    locale: "ko-KR",
  },
];

const server = await startStaticServer("dev/dist");
const browser = await chromium.launch(getChromiumLaunchOptions());

for (const {
  name,
  controlId,
  targetId,
  recordCount = 19,
  ...pageOptions
} of SCREENSHOTS) {
  const page = await browser.newPage({
    viewport: { width: 390, height: 760 },
    deviceScaleFactor: 1.5,
    locale: "en-GB",
    ...pageOptions,
  });
  await page.goto(`${server.url}/?sample=${recordCount}&photos`);
  await page.getByTestId(controlId).click();
  await page.getByTestId(targetId).first().waitFor();
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${name}.jpg`,
    quality: 85,
  });
  await page.close();
}

await browser.close();
server.close();
