import { QueryClient, useQuery } from "@tanstack/react-query";
import { getLocales } from "expo-localization";
import { initializeDatabase } from "@/db/database";
import { loadSettingsStore } from "@/store/settingsStore";
import { applyPendingSettings } from "@/workflows/pendingSettings";
import { getCategoriesQuery } from "./useCategories";
import { getLocalizationQuery } from "./useLocalization";
import { getProfileQuery } from "./useProfile";

async function loadSettingsAndCatalog(keyValueStorage, queryClient) {
  const settingsStore = await loadSettingsStore(keyValueStorage);
  const { language } = settingsStore.getState();
  await queryClient.fetchQuery(getLocalizationQuery(language, getLocales()));
  return settingsStore;
}

/** Opens the storage and loads everything that the first screen needs. */
async function startServices(deviceServices, queryClient) {
  const [database, settingsStore] = await Promise.all([
    deviceServices.openDatabase().then(initializeDatabase),
    loadSettingsAndCatalog(deviceServices.keyValueStorage, queryClient),
  ]);
  const services = { ...deviceServices, database, settingsStore };
  await Promise.all([
    applyPendingSettings(services),
    queryClient.fetchQuery(getProfileQuery(database)),
    queryClient.fetchQuery(getCategoriesQuery(database)),
  ]);
  return services;
}

function getStartupQuery(deviceServices) {
  return {
    queryKey: ["startup"],
    queryFn: ({ client }) => startServices(deviceServices, client),
    structuralSharing: false,
    // Android unmounts the root with its activity while the process lives on.
    gcTime: Infinity,
  };
}

/** Begins the startup at once, so that storage opens while React initializes. */
export function createQueryClient(deviceServices) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The data is local: it needs no network and changes only through writes.
      queries: { networkMode: "always", staleTime: Infinity, retry: false },
      mutations: { networkMode: "always" },
    },
  });
  queryClient.prefetchQuery(getStartupQuery(deviceServices));
  return queryClient;
}

export function useStartup(deviceServices) {
  return useQuery(getStartupQuery(deviceServices));
}
