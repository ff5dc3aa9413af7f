const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Evaluates each module at its first use, so that a start runs only what Home needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
