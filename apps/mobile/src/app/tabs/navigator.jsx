import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import BookHeart from "lucide-react-native/icons/book-heart";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Heart from "lucide-react-native/icons/heart";
import LoaderPinwheel from "lucide-react-native/icons/loader-pinwheel";
import Shapes from "lucide-react-native/icons/shapes";
import { createLazyComponent } from "@/components/common/createLazyComponent";
import { ErrorBoundary } from "@/components/common/ErrorBoundary";
import { TabBar } from "@/components/Root/TabBar";
import RouletteScreen from "./roulette";

const Tabs = createBottomTabNavigator();

const TABS = [
  ["roulette", LoaderPinwheel, RouletteScreen],
  ["history", BookHeart, createLazyComponent(() => import("./history"))],
  ["stats", ChartColumn, createLazyComponent(() => import("./stats"))],
  ["couple", Heart, createLazyComponent(() => import("./couple"))],
  ["categories", Shapes, createLazyComponent(() => import("./categories"))],
];

export default function TabsNavigator() {
  return (
    <Tabs.Navigator
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      {TABS.map(([name, tabBarIcon, component]) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{ tabBarIcon }}
        />
      ))}
    </Tabs.Navigator>
  );
}
