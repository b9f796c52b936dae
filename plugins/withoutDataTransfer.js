// From Android 12, `allowBackup: false` no longer stops phone-to-phone transfer. These rules do.
const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const RESOURCE = "data_extraction_rules";
const DOMAINS = ["root", "file", "database", "sharedpref", "external"];

const exclusions = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join(
  "\n",
);
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${exclusions}
  </cloud-backup>
  <device-transfer>
${exclusions}
  </device-transfer>
</data-extraction-rules>
`;

async function writeRules(config) {
  const folder = path.join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, `${RESOURCE}.xml`), RULES);
  return config;
}

function pointManifestAtRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:dataExtractionRules"] = `@xml/${RESOURCE}`;
  return config;
}

module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ["android", writeRules]), pointManifestAtRules);
