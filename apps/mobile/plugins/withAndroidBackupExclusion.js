const path = require("node:path");
const {
  AndroidConfig,
  XML,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require("expo/config-plugins");

const RESOURCE_NAME = "data_extraction_rules";
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

function withRulesResource(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const exclude = STORAGE_DOMAINS.map((domain) => ({
        $: { domain, path: "." },
      }));
      await XML.writeXMLAsync({
        path: path.join(
          modConfig.modRequest.platformProjectRoot,
          `app/src/main/res/xml/${RESOURCE_NAME}.xml`,
        ),
        xml: {
          "data-extraction-rules": {
            "cloud-backup": { exclude },
            "device-transfer": { exclude },
          },
        },
      });
      return modConfig;
    },
  ]);
}

function withRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
}

/** Since Android 12, allowBackup="false" no longer disables device transfer. */
module.exports = function withAndroidBackupExclusion(config) {
  return withPlugins(config, [withRulesResource, withRulesAttribute]);
};
