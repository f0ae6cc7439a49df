const { withAndroidManifest } = require("expo/config-plugins");

const PERMISSION_NAME = "android.permission.WRITE_EXTERNAL_STORAGE";
const ANDROID_9_API_LEVEL = "28";

/**
 * Limits WRITE_EXTERNAL_STORAGE to Android 9 and older. It cannot be blocked:
 * on those versions expo-image-picker's launchCameraAsync rejects without it.
 */
module.exports = function withLegacyCameraStorage(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest["uses-permission"] = [
      ...manifest["uses-permission"].filter(
        (permission) => permission.$["android:name"] !== PERMISSION_NAME,
      ),
      {
        $: {
          "android:name": PERMISSION_NAME,
          "android:maxSdkVersion": ANDROID_9_API_LEVEL,
          "tools:replace": "android:maxSdkVersion",
        },
      },
    ];
    return modConfig;
  });
};
