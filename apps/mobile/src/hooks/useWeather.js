import { useQuery } from "@tanstack/react-query";
import { getCachedWeather } from "@/db/weather";
import { isWeatherUsable } from "@/utils/weather";
import { refreshWeather } from "@/workflows/weather";
import { useClock, useOnForeground } from "./useClock";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useServices } from "./useServices";
import { useSetting } from "./useSettings";

// A check sends a request only when the cache has expired.
const CHECK_INTERVAL_MS = 5 * 60_000;

/** `weather` comes from the cache alone, so nothing waits for the network. */
export function useWeather() {
  const services = useServices();
  const city = useSetting("city");
  const options = { enabled: city !== null, gcTime: 0 };

  const cache = useDatabaseQuery(
    ["weather", "cache", city],
    (database) => getCachedWeather(database, city),
    options,
  );
  const refresh = useQuery({
    ...options,
    queryKey: ["weatherRefresh", city],
    async queryFn() {
      await refreshWeather(services, city);
      await cache.refetch();
      return null;
    },
    refetchInterval: CHECK_INTERVAL_MS,
  });
  useOnForeground(() => city && refresh.refetch({ cancelRefetch: false }));

  const isUsable = useClock(
    (now) => Boolean(cache.data) && isWeatherUsable(cache.data, now),
  );
  return {
    city,
    weather: isUsable ? cache.data : null,
    isLoading: refresh.isLoading,
  };
}
