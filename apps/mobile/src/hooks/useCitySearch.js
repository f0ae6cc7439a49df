import { useQuery } from "@tanstack/react-query";
import { createCityIndex } from "@/utils/citySearch";
import { changeCity } from "@/workflows/weather";
import { useAction } from "./useAction";
import { useServices } from "./useServices";

export function useCityIndex() {
  const { cityData } = useServices();
  return useQuery({
    queryKey: ["cityIndex"],
    queryFn: async () => createCityIndex(await cityData.readText()),
    structuralSharing: false,
  });
}

/** Returns selectCity(city); null clears the city. */
export function useSelectCity(onSuccess) {
  return useAction({ perform: changeCity, onSuccess }).run;
}
