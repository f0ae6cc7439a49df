const createMetroConfig = require("../apps/mobile/createMetroConfig");

const config = createMetroConfig(__dirname);
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push("wasm");

module.exports = config;
