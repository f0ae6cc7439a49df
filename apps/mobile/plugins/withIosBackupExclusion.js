const {
  CodeGenerator,
  withAppDelegate,
  withInfoPlist,
  withPlugins,
} = require("expo/config-plugins");

// The first statement of application(_:didFinishLaunchingWithOptions:).
const LAUNCH_ANCHOR = /let delegate = ReactNativeDelegate\(\)/;

// The flag covers the directory's whole subtree. File operations can reset it,
// so it is set on every launch. A failure must not prevent the launch.
const EXCLUSION_SOURCE = `    do {
      var documentsURL = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsURL.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents: %@", error.localizedDescription)
      assertionFailure(error.localizedDescription)
    }`;

function withDocumentsExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    // mergeContents throws when the anchor is missing.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "twospin-backup-exclusion",
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: LAUNCH_ANCHOR,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
}

// AsyncStorage's directory is outside Documents; the library flags it itself.
function withAsyncStorageExclusion(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return modConfig;
  });
}

/** Excludes the database, photos, exports and settings from iOS backups. */
module.exports = function withIosBackupExclusion(config) {
  return withPlugins(config, [
    withDocumentsExclusion,
    withAsyncStorageExclusion,
  ]);
};
