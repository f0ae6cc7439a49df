import { createContext, useContext } from "react";

export const TextContext = createContext(null);

/** Returns { t, language } and the functions of i18n/formatters. */
export function useText() {
  return useContext(TextContext);
}
