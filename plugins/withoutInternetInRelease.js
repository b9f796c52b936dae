// `blockedPermissions` covers every variant, and a debug build needs the network to reach Metro.
// A variant's manifest outranks the main one and the libraries', so this removes it from them all.
const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");

const { withDangerousMod } = require("expo/config-plugins");

const MANIFEST = `<manifest
  xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

async function writeReleaseManifest(config) {
  const folder = path.join(config.modRequest.platformProjectRoot, "app/src/release");
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, "AndroidManifest.xml"), MANIFEST);
  return config;
}

module.exports = (config) => withDangerousMod(config, ["android", writeReleaseManifest]);
