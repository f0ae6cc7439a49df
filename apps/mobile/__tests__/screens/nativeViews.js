/** Fakes of the layout and view APIs that the Jest presets leave out. */
import "react-native-gesture-handler/jestSetup";
import { View } from "react-native";
import { setUpTests } from "react-native-reanimated";

jest.mock("react-native-safe-area-context", () => ({
  ...jest.requireActual("react-native-safe-area-context"),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 640 });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ ...measureList(), height: 100 }),
  };
});

setUpTests();

View.prototype.getBoundingClientRect = () => ({ width: 370, height: 420 });

globalThis.requestIdleCallback = (callback) => setTimeout(callback, 0);
globalThis.cancelIdleCallback = (handle) => clearTimeout(handle);
