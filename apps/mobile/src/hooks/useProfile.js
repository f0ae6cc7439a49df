import { useQuery } from "@tanstack/react-query";
import { getProfile } from "@/db/profile";
import { countDaysTogether } from "@/utils/days";
import { useToday } from "./useClock";
import { useServices } from "./useServices";

export function getProfileQuery(database) {
  return {
    queryKey: ["profile"],
    queryFn: () => getProfile(database),
    gcTime: Infinity,
  };
}

/** Returns null before onboarding. The startup loads it before the first screen. */
export function useProfile() {
  return useQuery(getProfileQuery(useServices().database)).data;
}

export function useDaysTogether() {
  const profile = useProfile();
  const today = useToday();
  return profile && countDaysTogether(profile.firstDate, today);
}
