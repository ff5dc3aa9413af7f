const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const releaseConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
config.watchFolders.push(
  path.resolve(__dirname, "../client"),
  path.resolve(__dirname, "../assets"),
);
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push("wasm");

module.exports = config;
