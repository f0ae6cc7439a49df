const { getDefaultConfig } = require("expo/metro-config");

/** Returns the Metro configuration that every entry point of the app needs. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push("tsv");
  config.transformer.getTransformOptions = async () => ({
    transform: {
      // Babel's module transform gives a smaller bundle and a faster start.
      experimentalImportSupport: false,
      // Evaluates a module at its first use instead of at startup.
      inlineRequires: true,
    },
  });
  return config;
};
