/** Haptics: playTick() and playSuccess() return nothing and never reject. */
import {
  AndroidHaptics,
  NotificationFeedbackType,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

function logFailure(error) {
  console.warn("Haptic feedback failed", error);
}

export const haptics = {
  playTick() {
    // Android's selection feedback lasts 50 ms, so fast ticks would merge.
    const tick =
      Platform.OS === "android"
        ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
        : selectionAsync();
    tick.catch(logFailure);
  },

  playSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(logFailure);
  },
};
