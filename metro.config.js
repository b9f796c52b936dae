const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A named import's module runs when it is first used. Default imports still load at once.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
