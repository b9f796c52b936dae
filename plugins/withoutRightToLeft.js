// The app is in English only, and the template would let a right-to-left phone mirror it.
const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

function turnOffMirroring(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:supportsRtl"] = "false";
  return config;
}

module.exports = (config) => withAndroidManifest(config, turnOffMirroring);
