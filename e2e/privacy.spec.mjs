import { openSettings, openTab } from "./support/actions.mjs";
import { expect, test } from "./support/fixtures.mjs";

const WEATHER_URL =
  "https://api.open-meteo.com/v1/forecast?latitude=38.72&longitude=-9.13&current=temperature_2m,precipitation,weather_code";

// The networkCheck fixture fails any test, this one too, on another external request.
test("the only request carries the coordinates and the field list", async ({
  page,
}) => {
  const requests = [];
  await page.route("https://api.open-meteo.com/**", (route) => {
    const request = route.request();
    requests.push([request.method(), request.url(), request.postData()]);
    return route.fulfill({
      json: {
        current: { temperature_2m: 12.3, precipitation: 1, weather_code: 61 },
      },
    });
  });
  await page.goto("/?sample=3&weather=live");
  await page.getByText("Rain").waitFor();

  for (const tab of ["history", "stats", "categories"])
    await openTab(page, tab);
  await openSettings(page);
  await page.getByTestId("open-city").click();
  await page.getByTestId("city-search").fill("Seoul");
  await page.getByTestId("city-option").first().waitFor();

  expect(requests).toEqual([["GET", WEATHER_URL, null]]);
});
