import { createContext, useContext } from "react";

export const ServicesContext = createContext(null);

/** Returns the entry point's services plus `database` and `settingsStore`. */
export function useServices() {
  return useContext(ServicesContext);
}
