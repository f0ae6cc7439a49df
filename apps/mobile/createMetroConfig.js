const { getDefaultConfig } = require("expo/metro-config");

/** Returns the Metro configuration that every entry point of the app needs. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push("tsv");
  config.transformer.getTransformOptions = async () => ({
    // inlineRequires evaluates a module at its first use instead of at startup.
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
