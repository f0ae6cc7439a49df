import { useMemo } from "react";
import { findCandidates, getTimeOfDay } from "@/utils/draw";
import { useCategories } from "./useCategories";
import { useClock } from "./useClock";
import { useSetting } from "./useSettings";

export function useAutoTimeOfDay() {
  return useClock((now) => getTimeOfDay(now.getHours()));
}

/** `weather` null means that it is unavailable; its filter is then ignored. */
export function useCandidates(weather) {
  const categories = useCategories();
  const filters = useSetting("filters");
  const autoTimeOfDay = useAutoTimeOfDay();

  const { budgetMax } = filters;
  const timeOfDay =
    filters.timeOfDay === "auto" ? autoTimeOfDay : filters.timeOfDay;
  const excludesOutdoor = filters.weatherAware && weather?.condition === "bad";

  return useMemo(
    () => ({
      ...findCandidates(categories, { budgetMax, timeOfDay, excludesOutdoor }),
      excludesOutdoor,
    }),
    [budgetMax, categories, excludesOutdoor, timeOfDay],
  );
}
