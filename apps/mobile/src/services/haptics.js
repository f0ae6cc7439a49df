/** Haptics: playTick() and playSuccess() return nothing and never reject. */
import {
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from "expo-haptics";

function logFailure(error) {
  console.warn("Haptic feedback failed", error);
}

export const haptics = {
  playTick() {
    selectionAsync().catch(logFailure);
  },

  playSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(logFailure);
  },
};
