/** The Scheduler's permission methods and its Android notification channel. */
import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import { Platform } from "react-native";
import { keyValueStorage } from "./keyValueStorage";

export const CHANNEL_ID = "reminders";
const WAS_REQUESTED_KEY = "notificationPermissionRequested";

export async function setChannelName(channelName) {
  if (Platform.OS !== "android") return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: AndroidImportance.HIGH,
  });
}

export async function getPermission() {
  const { status, canAskAgain } = await getPermissionsAsync();
  // Android 13 reports this both before the first prompt and after one refusal.
  if (status === "denied" && canAskAgain) {
    const wasRequested = await keyValueStorage.getItem(WAS_REQUESTED_KEY);
    return wasRequested ? "denied" : "undetermined";
  }
  return status;
}

export async function requestPermission(channelName) {
  // Android 13 shows no prompt until a channel exists.
  await setChannelName(channelName);
  const { status } = await requestPermissionsAsync();
  await keyValueStorage.setItem(WAS_REQUESTED_KEY, "true");
  return status;
}
