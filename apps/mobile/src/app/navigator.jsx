import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { createLazyComponent } from "@/components/common/createLazyComponent";
import { ErrorBoundary } from "@/components/common/ErrorBoundary";
import { useIsIdle } from "@/hooks/useIsIdle";
import { useProfile } from "@/hooks/useProfile";
import { useTheme } from "@/hooks/useTheme";
import TabsNavigator from "./tabs/navigator";

const Stack = createNativeStackNavigator();

const ONBOARDING_SCREENS = {
  welcome: createLazyComponent(() => import("./onboarding/welcome")),
  setup: createLazyComponent(() => import("./onboarding/setup")),
};

const MAIN_SCREENS = {
  tabs: TabsNavigator,
  recordDetail: createLazyComponent(() => import("./record/detail")),
  recordEditor: createLazyComponent(() => import("./record/editor")),
  categoryEditor: createLazyComponent(() => import("./category/editor")),
  profileEditor: createLazyComponent(() => import("./couple/profile")),
  anniversaryEditor: createLazyComponent(() => import("./couple/anniversary")),
  settings: createLazyComponent(() => import("./settings/index")),
  city: createLazyComponent(() => import("./settings/city")),
  about: createLazyComponent(() => import("./settings/about")),
  erase: createLazyComponent(() => import("./settings/erase")),
};

const ImportScreen = createLazyComponent(() => import("./settings/import"));
const BackgroundTasks = createLazyComponent(
  () => import("@/components/Root/BackgroundTasks"),
  { exportName: "BackgroundTasks" },
);

function renderScreenLayout({ children, navigation }) {
  return (
    <ErrorBoundary hasBackButton={navigation.canGoBack()}>
      {children}
    </ErrorBoundary>
  );
}

export default function Navigator() {
  const { isDark, colors } = useTheme();
  const isIdle = useIsIdle();
  // The profile decides, so a lost onboarding flag cannot restart the onboarding.
  const hasProfile = useProfile() !== null;
  const screens = hasProfile ? MAIN_SCREENS : ONBOARDING_SCREENS;

  const theme = useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.backdropGradient[0],
        card: colors.surface,
        text: colors.text,
        border: colors.hairline,
        notification: colors.actionGradient[0],
      },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
        <Stack.Screen
          name="import"
          navigationKey={String(hasProfile)}
          component={ImportScreen}
        />
      </Stack.Navigator>
      {isIdle && <BackgroundTasks />}
    </NavigationContainer>
  );
}
