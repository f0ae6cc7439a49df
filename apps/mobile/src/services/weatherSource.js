/**
 * WeatherSource: getCurrent(lat, lon) resolves to { weatherCode, temperatureC,
 * precipitationMm }, all finite numbers, and rejects in every other case.
 */
const CURRENT_FIELDS = ["temperature_2m", "precipitation", "weather_code"];

async function fetchReading(url, signal) {
  // The coordinates are all that may leave the device, so send no cookies.
  const response = await fetch(url, { signal, credentials: "omit" });
  if (!response.ok) {
    throw new Error(`Open-Meteo responded with status ${response.status}`);
  }
  const { current } = await response.json();
  for (const field of CURRENT_FIELDS) {
    if (!Number.isFinite(current?.[field])) {
      throw new Error(`Open-Meteo current.${field} is not a finite number`);
    }
  }
  return {
    weatherCode: current.weather_code,
    temperatureC: current.temperature_2m,
    precipitationMm: current.precipitation,
  };
}

// Aborting is not enough: on Android, Expo's fetch never settles a body read
// that was aborted or disconnected.
async function runWithTimeout(task, timeoutMs) {
  const controller = new AbortController();
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`Open-Meteo request timed out after ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([task(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

export function createOpenMeteoSource({
  baseUrl = "https://api.open-meteo.com",
  timeoutMs = 8000,
} = {}) {
  return {
    getCurrent(lat, lon) {
      const url = `${baseUrl}/v1/forecast?latitude=${lat}&longitude=${lon}&current=${CURRENT_FIELDS.join(",")}`;
      return runWithTimeout((signal) => fetchReading(url, signal), timeoutMs);
    },
  };
}
