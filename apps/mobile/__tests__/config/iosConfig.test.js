import { readFileSync } from "node:fs";
import path from "node:path";
import { XML } from "expo/config-plugins";
import {
  APP_DIRECTORY,
  findNativeLibraryFiles,
  getResolvedConfig,
} from "./expoCli";

const PROMPT_KEYS = [
  "NSCameraUsageDescription",
  "NSFaceIDUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

const { config, entitlements, infoPlist } = getResolvedConfig();
const { privacyManifests } = config.ios;
const locales = infoPlist.CFBundleLocalizations;

function readLocaleFile(locale) {
  return JSON.parse(
    readFileSync(path.join(APP_DIRECTORY, config.locales[locale]), "utf8"),
  );
}

/** Returns a "<category> <reason code>" string per reason in a privacy manifest. */
async function readApiReasons(manifestPath) {
  const { plist } = await XML.readXMLAsync({ path: manifestPath });
  const apiEntries = plist.dict[0].array.flatMap((array) => array.dict ?? []);
  return apiEntries.flatMap(({ string: [category], array: [reasons] }) =>
    reasons.string.map((reason) => `${category} ${reason}`),
  );
}

test("has no push or iCloud entitlement", () => {
  expect(entitlements).toEqual({});
});

test("registers no URL scheme", () => {
  expect(infoPlist.CFBundleURLTypes).toEqual([]);
});

test("declares no non-exempt encryption", () => {
  expect(infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
});

test("excludes AsyncStorage from backups", () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test("does not expose Documents through file sharing", () => {
  expect(infoPlist).not.toHaveProperty("UIFileSharingEnabled");
});

describe("permission prompts", () => {
  test("cover only the camera, Face ID and photos", () => {
    const promptKeys = Object.keys(infoPlist).filter((key) =>
      key.endsWith("UsageDescription"),
    );

    expect(promptKeys.sort()).toEqual(PROMPT_KEYS);
  });

  test("default to the English text", () => {
    expect(infoPlist).toMatchObject(readLocaleFile("en").ios);
  });

  // A top-level key becomes an Android string that fails the release lint.
  test.each(locales)("are nested under ios in %s", (locale) => {
    expect(Object.keys(readLocaleFile(locale))).toEqual(["ios"]);
  });

  test.each(PROMPT_KEYS)("translate %s in every locale", (key) => {
    const prompts = locales.map((locale) => readLocaleFile(locale).ios[key]);

    expect(new Set(prompts.filter(Boolean)).size).toBe(locales.length);
  });

  // Expo writes the values to InfoPlist.strings without escaping them.
  test.each(locales)("contain no quote or backslash in %s", (locale) => {
    const prompts = Object.values(readLocaleFile(locale).ios);

    expect(prompts.join(" ")).not.toMatch(/["\\]/);
  });
});

describe("privacy manifest", () => {
  test("declares no tracking and no collected data", () => {
    expect(privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test("declares exactly the API reasons of the linked libraries", async () => {
    const paths = findNativeLibraryFiles("ios", "PrivacyInfo.xcprivacy");
    const libraryReasons = await Promise.all(paths.map(readApiReasons));

    const declaredReasons = privacyManifests.NSPrivacyAccessedAPITypes.flatMap(
      (entry) =>
        entry.NSPrivacyAccessedAPITypeReasons.map(
          (reason) => `${entry.NSPrivacyAccessedAPIType} ${reason}`,
        ),
    );

    expect(new Set(declaredReasons)).toEqual(new Set(libraryReasons.flat()));
  });
});
