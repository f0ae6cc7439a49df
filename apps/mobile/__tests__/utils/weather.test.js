import {
  getWeatherCondition,
  getWeatherKind,
  isWeatherFresh,
  isWeatherUsable,
} from "@/utils/weather";

const HOUR_MS = 3_600_000;
const MILD_READING = { weatherCode: 0, temperatureC: 18, precipitationMm: 0 };

test.each([
  [{ weatherCode: 50 }, "good"],
  [{ weatherCode: 51 }, "bad"],
  [{ weatherCode: 99 }, "bad"],
  [{ precipitationMm: 0.5 }, "good"],
  [{ precipitationMm: 0.51 }, "bad"],
  [{ temperatureC: 0 }, "good"],
  [{ temperatureC: -0.1 }, "bad"],
  [{ temperatureC: 35 }, "good"],
  [{ temperatureC: 35.1 }, "bad"],
])("the condition with %j is %s", (overrides, expectedCondition) => {
  expect(getWeatherCondition({ ...MILD_READING, ...overrides })).toBe(
    expectedCondition,
  );
});

// The WMO codes that Open-Meteo returns.
test.each([
  ["clear", [0, 1]],
  ["partlyCloudy", [2]],
  ["cloudy", [3]],
  ["fog", [45, 48]],
  ["drizzle", [51, 53, 55, 56, 57]],
  ["rain", [61, 63, 65, 66, 67, 80, 81, 82]],
  ["snow", [71, 73, 75, 77, 85, 86]],
  ["thunderstorm", [95, 96, 99]],
])("getWeatherKind returns %s for the codes %j", (expectedKind, codes) => {
  expect(new Set(codes.map(getWeatherKind))).toEqual(new Set([expectedKind]));
});

test.each([
  ["negative", -1, { isFresh: false, isUsable: false }],
  ["0", 0, { isFresh: true, isUsable: true }],
  ["60 minutes", HOUR_MS, { isFresh: true, isUsable: true }],
  ["over 60 minutes", HOUR_MS + 1, { isFresh: false, isUsable: true }],
  ["6 hours", 6 * HOUR_MS, { isFresh: false, isUsable: true }],
  ["over 6 hours", 6 * HOUR_MS + 1, { isFresh: false, isUsable: false }],
])("a cache whose age is %s (%i ms) has %j", (_, ageMs, expectedState) => {
  const weather = { fetchedAt: "2027-03-28T00:30:00.000Z" };
  const now = new Date(Date.parse(weather.fetchedAt) + ageMs);
  expect({
    isFresh: isWeatherFresh(weather, now),
    isUsable: isWeatherUsable(weather, now),
  }).toEqual(expectedState);
});
