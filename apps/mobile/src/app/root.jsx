import { QueryClientProvider } from "@tanstack/react-query";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { StartupGate } from "@/components/Root/StartupGate";
import { createQueryClient } from "@/hooks/useStartup";
import { ThemeContext } from "@/hooks/useTheme";
import { darkTheme, lightTheme } from "@/theme/themes";
import Navigator from "./navigator";

/** Returns the root component of an app that runs on `deviceServices`. */
export function createRoot(deviceServices) {
  const queryClient = createQueryClient(deviceServices);
  preventAutoHideAsync();

  return function Root() {
    const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
    return (
      <QueryClientProvider client={queryClient}>
        <ThemeContext value={theme}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <GestureHandlerRootView>
              <StatusBar style="auto" />
              <StartupGate deviceServices={deviceServices}>
                <Navigator />
              </StartupGate>
            </GestureHandlerRootView>
          </SafeAreaProvider>
        </ThemeContext>
      </QueryClientProvider>
    );
  };
}
