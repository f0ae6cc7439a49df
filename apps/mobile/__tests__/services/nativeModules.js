/**
 * Mocks of Expo's native modules, so that each library's own JavaScript runs.
 * Import this file before the service: libraries bind their module on import.
 */
import { Platform } from "react-native";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
// jest-expo reports Expo Go, where expo-notifications warns on import.
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  isRunningInExpoGo: () => false,
}));

function registerModule(moduleName, methodNames) {
  // NativeEventEmitter warns about a module without removeListeners.
  const methods = [...methodNames, "removeListeners"].map((name) => [
    name,
    jest.fn(),
  ]);
  globalThis.expo.modules[moduleName] = Object.fromEntries(methods);
  beforeEach(() => methods.forEach(([, method]) => method.mockReset()));
  return globalThis.expo.modules[moduleName];
}

registerModule("ExpoNotificationChannelGroupManager", []);

export const native = {
  documentPicker: registerModule("ExpoDocumentPicker", ["getDocumentAsync"]),
  haptics: registerModule("ExpoHaptics", [
    "notificationAsync",
    "performHapticsAsync",
    "selectionAsync",
  ]),
  image: registerModule("ExpoImage", ["clearDiskCache", "clearMemoryCache"]),
  imageManipulator: registerModule("ExpoImageManipulator", ["manipulate"]),
  imagePicker: registerModule("ExponentImagePicker", [
    "launchCameraAsync",
    "launchImageLibraryAsync",
    "requestCameraPermissionsAsync",
    ...Platform.select({ android: ["getPendingResultAsync"], ios: [] }),
  ]),
  authentication: registerModule("ExpoLocalAuthentication", [
    "authenticateAsync",
    "getEnrolledLevelAsync",
  ]),
  channels: registerModule("ExpoNotificationChannelManager", [
    "setNotificationChannelAsync",
  ]),
  notificationEmitter: registerModule("ExpoNotificationsEmitter", [
    "clearLastNotificationResponse",
    "getLastNotificationResponse",
  ]),
  notificationHandler: registerModule("ExpoNotificationsHandlerModule", [
    "handleNotificationAsync",
  ]),
  notificationPermissions: registerModule("ExpoNotificationPermissionsModule", [
    "getPermissionsAsync",
    "requestPermissionsAsync",
  ]),
  scheduler: registerModule("ExpoNotificationScheduler", [
    "cancelScheduledNotificationAsync",
    "getAllScheduledNotificationsAsync",
    "scheduleNotificationAsync",
  ]),
  screenCapture: registerModule("ExpoScreenCapture", [
    "allowScreenCapture",
    "preventScreenCapture",
    ...Platform.select({
      android: [],
      ios: ["disableAppSwitcherProtection", "enableAppSwitcherProtection"],
    }),
  ]),
  sharing: registerModule("ExpoSharing", ["shareAsync"]),
};

/** Defines the suite only in the Jest project of `platform`. */
export function describePlatform(platform, defineSuite) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineSuite);
}
