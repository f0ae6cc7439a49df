import {
  clearCachedWeather,
  getCachedWeather,
  replaceCachedWeather,
} from "@/db/weather";
import {
  getWeatherCondition,
  isSameLocation,
  isWeatherFresh,
} from "@/utils/weather";

/** `city` null clears the city. The weather filter follows it. */
export async function changeCity({ database, settingsStore }, city) {
  const { filters, city: previousCity } = settingsStore.getState();
  if (!isSameLocation(city, previousCity)) {
    await database.runTransaction(clearCachedWeather);
  }
  await settingsStore.update({
    city,
    filters: { ...filters, weatherAware: city !== null },
  });
}

/** Updates the cache unless it is fresh. Rejects when the source fails. */
export async function refreshWeather(services, city) {
  const { database, settingsStore, weatherSource } = services;
  const cachedWeather = await getCachedWeather(database, city);
  if (cachedWeather && isWeatherFresh(cachedWeather, new Date())) return;

  const reading = await weatherSource.getCurrent(city.lat, city.lon);
  if (!isSameLocation(city, settingsStore.getState().city)) return;

  await database.runTransaction((transaction) =>
    replaceCachedWeather(transaction, city, {
      ...reading,
      fetchedAt: new Date().toISOString(),
      condition: getWeatherCondition(reading),
    }),
  );
}
