import { createOpenMeteoSource } from "@/services/weatherSource";

const MILD_AND_DRY = "1,18,0";

/** `option` is "live", "fail", "code,temperatureC,precipitationMm" or null. */
export function createWeatherSource(option) {
  if (option === "live") return createOpenMeteoSource();

  return {
    async getCurrent() {
      const values = (option ?? MILD_AND_DRY).split(",").map(Number);
      if (values.length !== 3 || !values.every(Number.isFinite)) {
        throw new Error(`No weather reading for option weather=${option}`);
      }
      const [weatherCode, temperatureC, precipitationMm] = values;
      return { weatherCode, temperatureC, precipitationMm };
    },
  };
}
