export const WEATHER_PROVIDER_URL = "https://open-meteo.com/";

const MINUTE_MS = 60_000;
const FRESH_MAX_AGE_MS = 60 * MINUTE_MS;
const FALLBACK_MAX_AGE_MS = 6 * 60 * MINUTE_MS;

// The highest WMO weather code of each kind, ascending.
const KINDS_BY_MAX_CODE = [
  [1, "clear"],
  [2, "partlyCloudy"],
  [39, "cloudy"],
  [49, "fog"],
  [59, "drizzle"],
  [69, "rain"],
  [79, "snow"],
  [84, "rain"],
  [90, "snow"],
  [Infinity, "thunderstorm"],
];

export function getWeatherCondition(reading) {
  const isBad =
    reading.weatherCode >= 51 ||
    reading.precipitationMm > 0.5 ||
    reading.temperatureC < 0 ||
    reading.temperatureC > 35;
  return isBad ? "bad" : "good";
}

export function getWeatherKind(weatherCode) {
  const [, kind] = KINDS_BY_MAX_CODE.find(
    ([maxCode]) => weatherCode <= maxCode,
  );
  return kind;
}

// A negative age means that the clock was set back, so the real age is unknown.
function isWithinAge(weather, now, maxAgeMs) {
  const ageMs = now.getTime() - Date.parse(weather.fetchedAt);
  return ageMs >= 0 && ageMs <= maxAgeMs;
}

export function isWeatherFresh(weather, now) {
  return isWithinAge(weather, now, FRESH_MAX_AGE_MS);
}

export function isWeatherUsable(weather, now) {
  return isWithinAge(weather, now, FALLBACK_MAX_AGE_MS);
}

export function isSameLocation(city, otherCity) {
  return city?.lat === otherCity?.lat && city?.lon === otherCity?.lon;
}
