import {
  getControl,
  openSettings,
  openTab,
  pressButton,
} from "./support/actions.mjs";
import {
  fastForwardUntilVisible,
  installClock,
  returnToForeground,
} from "./support/clock.mjs";
import { expect, test } from "./support/fixtures.mjs";
import {
  expectSegmentCount,
  getResultCard,
  spinRepeatedly,
  spinWheel,
} from "./support/roulette.mjs";

const FORECAST_URL_PATTERN = "https://api.open-meteo.com/**";
const RAIN = { weather_code: 61, temperature_2m: 12.3, precipitation: 0 };
const CLEAR = { weather_code: 0, temperature_2m: 21, precipitation: 0 };
const EVENING_CATEGORY_COUNT = 22;
const NON_OUTDOOR_CATEGORY_COUNT = 18;

/** Returns a stub that replies with its `current`, or fails while that is null. */
async function stubForecast(page, current) {
  const stub = { current, requestUrls: [] };
  await page.route(FORECAST_URL_PATTERN, (route) => {
    stub.requestUrls.push(route.request().url());
    return stub.current
      ? route.fulfill({ json: { current: stub.current } })
      : route.abort("internetdisconnected");
  });
  return stub;
}

async function launchInRain(page) {
  const forecast = await stubForecast(page, RAIN);
  await page.goto("/?sample=0&weather=live");
  await expectWeatherLabel(page, "Rain · 12°C · Lisbon");
  return forecast;
}

function expectWeatherLabel(page, label) {
  return expect(page.getByRole("link", { name: label })).toBeVisible();
}

async function openCitySearch(page) {
  await openSettings(page);
  await page.getByTestId("open-city").click();
}

test.use({ locale: "en-GB" });

test.beforeEach(({ page }) => installClock(page, "2027-03-10T18:00:00+01:00"));

test("rain keeps outdoor categories out of 20 spins", async ({ page }) => {
  await page.goto("/?sample=0&weather=61,12.3,0");
  await expectWeatherLabel(
    page,
    "Rain · 12°C · Lisbon Weather data by Open-Meteo.com",
  );
  await expect(page.getByText("outdoor ideas are off the wheel")).toBeVisible();
  await expectSegmentCount(page, NON_OUTDOOR_CATEGORY_COUNT);

  await spinRepeatedly(page, 20, () =>
    expect(
      getResultCard(page).getByText(/^Indoor( or outdoor)?$/),
    ).toBeVisible(),
  );
});

test("the search finds a city in any script or spelling", async ({ page }) => {
  await page.goto("/?sample=0");
  await openCitySearch(page);

  for (const [query, expected] of [
    ["서울", /^Seoul.*South Korea$/],
    ["東京", /^Tokyo.*Japan$/],
    ["北京", /^Beijing.*China$/],
    ["Москва", /^Moscow.*Russia$/],
    ["ha noi", /^Hanoi.*Vietnam$/],
    ["Muenchen", /^Munich.*Germany$/],
    ["sao paulo", /^São Paulo.*Brazil$/],
  ]) {
    await page.getByTestId("city-search").fill(query);
    await expect(page.getByTestId("city-option").first()).toHaveText(expected);
  }
  await page.getByTestId("city-search").fill("zzzz");
  await expect(page.getByText("Try the nearest larger city")).toBeVisible();
});

test("a new city replaces the cached weather", async ({ page }) => {
  const forecast = await launchInRain(page);
  forecast.current = CLEAR;
  await openCitySearch(page);
  await page.getByTestId("city-search").fill("Seoul");
  await page.getByTestId("city-option").first().click();
  await getControl(page, "button", "Weather city Seoul").waitFor();
  await pressButton(page, "Back");
  await openTab(page, "roulette");

  await expectWeatherLabel(page, "Clear · 21°C · Seoul");
  expect(forecast.requestUrls).toEqual([
    expect.stringContaining("latitude=38.72&longitude=-9.13"),
    expect.stringContaining("latitude=37.57&longitude=126.98"),
  ]);
});

test("clearing the city disables the chip and stops the requests", async ({
  page,
}) => {
  const forecast = await launchInRain(page);
  await openCitySearch(page);
  await pressButton(page, "Clear city");
  await getControl(page, "button", "Weather city No city chosen").waitFor();
  await returnToForeground(page, "2027-03-10T20:00:00+01:00");
  await pressButton(page, "Back");
  await openTab(page, "roulette");

  await expectWeatherLabel(page, "Weather unavailable Choose a city");
  await expect(getControl(page, "switch", "Weather")).toBeDisabled();
  await expectSegmentCount(page, EVENING_CATEGORY_COUNT);
  expect(forecast.requestUrls).toHaveLength(1);
});

test("the cache survives a restart and expires after 60 minutes", async ({
  page,
}) => {
  const forecast = await launchInRain(page);
  forecast.current = CLEAR;

  await page.clock.setSystemTime("2027-03-10T18:50:00+01:00");
  await page.reload();
  await expectWeatherLabel(page, "Rain");
  // The card's query is queued behind the launch's check of the cache.
  await spinWheel(page);
  await page.getByText("This would be a first").waitFor();
  await pressButton(page, "Close");
  expect(forecast.requestUrls).toHaveLength(1);

  await returnToForeground(page, "2027-03-10T19:05:00+01:00");
  await expectWeatherLabel(page, "Clear");
  expect(forecast.requestUrls).toHaveLength(2);
});

test("a spin does not wait for a pending request", async ({ page }) => {
  // No reply arrives, and the paused clock keeps the request from timing out.
  await page.route(FORECAST_URL_PATTERN, () => {});
  await page.clock.pauseAt("2027-03-10T18:30:00+01:00");
  await page.goto("/?sample=0&weather=live");
  const spinButton = page.getByTestId("spin");
  await fastForwardUntilVisible(spinButton, 1);
  await spinButton.click();

  await expect(spinButton).toHaveText("Spinning…");
  await expectWeatherLabel(page, "Checking the weather…");
});

test.describe("offline", () => {
  test.use({ expectedConsolePattern: /ERR_INTERNET_DISCONNECTED/ });

  test("with no cache the weather is unavailable and spins work", async ({
    page,
  }) => {
    await stubForecast(page, null);
    await page.goto("/?sample=0&segments=1&weather=live");

    await expectWeatherLabel(page, "Weather unavailable");
    expect(await spinWheel(page)).toBe("Dinner out");
  });

  test("the cache is used for 6 hours, then the filter is ignored", async ({
    page,
  }) => {
    await page.clock.setSystemTime("2027-03-11T12:00:00+01:00");
    const forecast = await launchInRain(page);
    forecast.current = null;

    await Promise.all([
      page.waitForEvent("requestfailed"),
      returnToForeground(page, "2027-03-11T17:55:00+01:00"),
    ]);
    await expectWeatherLabel(page, "Rain");
    await expectSegmentCount(page, NON_OUTDOOR_CATEGORY_COUNT);

    await returnToForeground(page, "2027-03-11T18:05:00+01:00");
    await expectWeatherLabel(page, "Weather unavailable");
    await expectSegmentCount(page, EVENING_CATEGORY_COUNT);
  });
});
