/** openSystemSettings() opens the app's page in the device's settings. */
import { Linking } from "react-native";

export function openSystemSettings() {
  return Linking.openSettings();
}
