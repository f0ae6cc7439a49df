import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { lightTheme } from "@/theme/themes";

export const ThemeContext = createContext(lightTheme);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a useStyles() hook that builds one StyleSheet per theme. */
export function createThemedStyles(getStyles) {
  const styleSheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!styleSheets.has(theme)) {
      styleSheets.set(theme, StyleSheet.create(getStyles(theme)));
    }
    return styleSheets.get(theme);
  };
}
