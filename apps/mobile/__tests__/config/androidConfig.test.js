import { AndroidConfig } from "expo/config-plugins";
import { findNativeLibraryFiles, getResolvedConfig } from "./expoCli";

// docs/privacy.md gives the reason for each permission.
const EXPECTED_PERMISSIONS = [
  "android.permission.CAMERA",
  // expo-screen-capture registers a callback that needs it at launch (API 34+).
  "android.permission.DETECT_SCREEN_CAPTURE",
  "android.permission.INTERNET",
  "android.permission.POST_NOTIFICATIONS",
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "android.permission.VIBRATE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

const { androidManifest } = getResolvedConfig();
const [application] = androidManifest.application;
const blockedNames = getPermissions(androidManifest)
  .filter((permission) => permission["tools:node"] === "remove")
  .map((permission) => permission["android:name"]);

function getPermissions(manifest) {
  return ["uses-permission", "uses-permission-sdk-23"]
    .flatMap((tagName) => manifest[tagName] ?? [])
    .map((element) => element.$);
}

async function readLibraryManifests() {
  const paths = findNativeLibraryFiles(
    "android",
    "src/main/AndroidManifest.xml",
  );
  const documents = await Promise.all(
    paths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  return documents.map(({ manifest }) => manifest);
}

test("the app and its libraries request exactly the expected permissions", async () => {
  const manifests = [androidManifest, ...(await readLibraryManifests())];

  const requestedNames = manifests
    .flatMap(getPermissions)
    .map((permission) => permission["android:name"])
    .filter((name) => !blockedNames.includes(name));

  expect(new Set(requestedNames)).toEqual(new Set(EXPECTED_PERMISSIONS));
});

// Gradle downloads these dependencies, so node_modules lacks their manifests.
test.each([
  ["com.google.android.c2dm.permission.RECEIVE", "firebase-messaging"],
  ["android.permission.WAKE_LOCK", "firebase-messaging"],
  ["android.permission.READ_APP_BADGE", "ShortcutBadger"],
  [
    "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
    "installreferrer",
  ],
])("blocks %s from %s", (permissionName) => {
  expect(blockedNames).toContain(permissionName);
});

test("requests storage access only up to API level 28", () => {
  const storagePermissions = getPermissions(androidManifest).filter(
    (permission) =>
      permission["android:name"] ===
      "android.permission.WRITE_EXTERNAL_STORAGE",
  );

  expect(storagePermissions).toMatchObject([
    { "android:maxSdkVersion": "28", "tools:replace": "android:maxSdkVersion" },
  ]);
});

test("disables system backups", () => {
  expect(application.$).toMatchObject({
    "android:allowBackup": "false",
    "android:dataExtractionRules": "@xml/data_extraction_rules",
  });
});

test("registers no URL scheme", () => {
  const intentData = application.activity
    .flatMap((activity) => activity["intent-filter"])
    .flatMap((intentFilter) => intentFilter.data ?? []);

  expect(intentData).toEqual([]);
});
