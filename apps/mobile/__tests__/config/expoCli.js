import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import path from "node:path";

export const APP_DIRECTORY = path.join(__dirname, "../..");

function runJsonCommand(executable, args) {
  const output = execFileSync(
    process.execPath,
    [require.resolve(executable), ...args, "--json"],
    {
      cwd: APP_DIRECTORY,
      encoding: "utf8",
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
  return JSON.parse(output);
}

/** Returns the app config and the native files after every plugin has run. */
export function getResolvedConfig() {
  const config = runJsonCommand("expo/bin/cli", [
    "config",
    "--type",
    "introspect",
  ]);
  const { android, ios } = config._internal.modResults;
  return {
    config,
    androidManifest: android.manifest.manifest,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
  };
}

function getNativeLibraryDirectories(platform) {
  const [expoModules, reactNativeConfig] = [
    "search",
    "react-native-config",
  ].map((command) =>
    runJsonCommand("expo/bin/autolinking", [command, "--platform", platform]),
  );
  return [
    reactNativeConfig.reactNativePath,
    ...Object.values(reactNativeConfig.dependencies).map(
      (library) => library.root,
    ),
    ...Object.values(expoModules).map((library) => library.path),
  ];
}

/** Returns the paths ending in `pathSuffix` in the libraries linked on `platform`. */
export function findNativeLibraryFiles(platform, pathSuffix) {
  return getNativeLibraryDirectories(platform).flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((relativePath) =>
        relativePath.endsWith(path.normalize(pathSuffix)),
      )
      .map((relativePath) => path.join(directory, relativePath)),
  );
}
