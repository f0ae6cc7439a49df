export function getCachedWeather(database, { lat, lon }) {
  return database.getFirst(
    `SELECT fetchedAt, weatherCode, temperatureC, precipitationMm, condition
     FROM weatherCache WHERE lat = ? AND lon = ?`,
    [lat, lon],
  );
}

export function clearCachedWeather(transaction) {
  return transaction.run("DELETE FROM weatherCache");
}

export async function replaceCachedWeather(transaction, city, weather) {
  await clearCachedWeather(transaction);
  await transaction.run(
    `INSERT INTO weatherCache
       (lat, lon, fetchedAt, weatherCode, temperatureC, precipitationMm, condition)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      city.lat,
      city.lon,
      weather.fetchedAt,
      weather.weatherCode,
      weather.temperatureC,
      weather.precipitationMm,
      weather.condition,
    ],
  );
}
