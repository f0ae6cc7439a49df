import { useStore } from "zustand";
import { useAction } from "./useAction";
import { useServices } from "./useServices";

export function useSetting(key) {
  return useStore(useServices().settingsStore, (settings) => settings[key]);
}

/** Returns updateSettings(changes). */
export function useUpdateSettings() {
  return useAction({
    perform: ({ settingsStore }, changes) => settingsStore.update(changes),
    allowsOverlap: true,
  }).run;
}
