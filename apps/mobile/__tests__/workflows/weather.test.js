import { getCachedWeather } from "@/db/weather";
import { changeCity, refreshWeather } from "@/workflows/weather";
import { relaunchApp } from "../support/backupFaults";
import { SEOUL } from "../support/backupFiles";
import { createOnboardedServices } from "../support/testServices";

const BERLIN = { name: "Berlin", lat: 52.52, lon: 13.41 };
const RAIN = { weatherCode: 61, temperatureC: 12.3, precipitationMm: 0 };
const CLEAR = { weatherCode: 0, temperatureC: 20, precipitationMm: 0 };
const FETCHED_AT = "2027-01-07T12:00:00.000Z";
const CACHED_RAIN = { ...RAIN, fetchedAt: FETCHED_AT, condition: "bad" };

jest.useFakeTimers();

let services;
let getCurrent;

beforeEach(async () => {
  jest.setSystemTime(new Date(FETCHED_AT));
  getCurrent = jest.fn().mockResolvedValueOnce(RAIN).mockResolvedValue(CLEAR);
  services = await createOnboardedServices({ weatherSource: { getCurrent } });
  await changeCity(services, SEOUL);
  await refreshWeather(services, SEOUL);
});

function readCache(city) {
  return getCachedWeather(services.database, city);
}

describe("refreshWeather", () => {
  test("sends only the coordinates", () => {
    expect(getCurrent.mock.calls).toEqual([[SEOUL.lat, SEOUL.lon]]);
  });

  test("stores the reading and its condition across a relaunch", async () => {
    services = await relaunchApp(services);
    expect(await readCache(SEOUL)).toEqual(CACHED_RAIN);
  });

  test("makes no request for 60 minutes", async () => {
    jest.setSystemTime(new Date("2027-01-07T13:00:00.000Z"));
    await refreshWeather(services, SEOUL);
    expect(getCurrent).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["after 60 minutes", "2027-01-07T13:00:00.001Z"],
    ["when the clock was set back", "2027-01-07T11:59:00.000Z"],
  ])("replaces the cache %s", async (_, fetchedAt) => {
    jest.setSystemTime(new Date(fetchedAt));
    await refreshWeather(services, SEOUL);
    expect(await readCache(SEOUL)).toEqual({
      ...CLEAR,
      fetchedAt,
      condition: "good",
    });
  });

  test("keeps the cache and its age when the source fails", async () => {
    jest.setSystemTime(new Date("2027-01-07T15:00:00.000Z"));
    getCurrent.mockRejectedValue(new Error("Network unreachable"));
    await expect(refreshWeather(services, SEOUL)).rejects.toThrow("Network");
    expect(await readCache(SEOUL)).toEqual(CACHED_RAIN);
  });

  test("discards a late reply for the previous city", async () => {
    await changeCity(services, BERLIN);
    getCurrent.mockImplementationOnce(async () => {
      await changeCity(services, SEOUL);
      await refreshWeather(services, SEOUL);
      return RAIN;
    });
    await refreshWeather(services, BERLIN);
    expect(await readCache(BERLIN)).toBeNull();
    expect(await readCache(SEOUL)).toMatchObject(CLEAR);
  });

  test("discards a reply that arrives after the city was cleared", async () => {
    await changeCity(services, BERLIN);
    getCurrent.mockImplementationOnce(async () => {
      await changeCity(services, null);
      return RAIN;
    });
    await refreshWeather(services, BERLIN);
    expect(await readCache(BERLIN)).toBeNull();
  });
});

test("the cache of one city is not returned for another", async () => {
  expect(await readCache(BERLIN)).toBeNull();
});

describe("changeCity", () => {
  test.each([BERLIN, { ...SEOUL, lon: 0 }, { ...SEOUL, lat: 0 }, null])(
    "to %j drops the cache",
    async (city) => {
      await changeCity(services, city);
      expect(await readCache(SEOUL)).toBeNull();
    },
  );

  test("to the same location keeps the cache", async () => {
    await changeCity(services, { ...SEOUL, name: "Seoul" });
    expect(await readCache(SEOUL)).toEqual(CACHED_RAIN);
  });

  test.each([
    [BERLIN, true],
    [null, false],
  ])("to %j changes only weatherAware, to %s", async (city, weatherAware) => {
    const otherFilters = { budgetMax: "low", timeOfDay: "night" };
    await services.settingsStore.update({
      filters: { ...otherFilters, weatherAware: !weatherAware },
    });
    await changeCity(services, city);
    expect(services.settingsStore.getState()).toMatchObject({
      city,
      filters: { ...otherFilters, weatherAware },
    });
  });
});
