/**
 * DeviceLock. Every method is async.
 * - hasCredential() -> whether a passcode or biometrics are enrolled
 * - authenticate({ promptMessage, cancelLabel }) -> whether it succeeded
 * - setSwitcherProtection(isEnabled) hides the content in the app switcher
 */
import {
  SecurityLevel,
  authenticateAsync,
  getEnrolledLevelAsync,
} from "expo-local-authentication";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

const MAX_BLUR_INTENSITY = 1;

export const deviceLock = {
  async hasCredential() {
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  },

  async authenticate({ promptMessage, cancelLabel }) {
    const { success } = await authenticateAsync({
      promptMessage,
      cancelLabel,
      disableDeviceFallback: false,
    });
    return success;
  },

  setSwitcherProtection(isEnabled) {
    if (Platform.OS === "ios") {
      return isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    // FLAG_SECURE blanks Android's switcher preview, and blocks screenshots too.
    return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
