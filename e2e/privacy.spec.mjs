import { execSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";

import { expect, test } from "@playwright/test";

test("the Android build asks for no permission and allows no backup", () => {
  const config = JSON.parse(execSync("npm run -s expo -- config --type introspect --json"));
  const { manifest } = config._internal.modResults.android.manifest;
  const declared = manifest["uses-permission"].map(({ $ }) => $);
  const removed = declared.filter((entry) => entry["tools:node"] === "remove");
  expect(declared).toEqual(removed);

  const fromLibraries = readdirSync("node_modules", { recursive: true })
    .filter((file) => file.endsWith("src/main/AndroidManifest.xml"))
    .flatMap((file) => [
      ...readFileSync(`node_modules/${file}`, "utf8").matchAll(
        /<uses-permission[^>]*name="(.+?)"/g,
      ),
    ]);
  const blocked = removed.map((entry) => entry["android:name"]);
  expect(fromLibraries.length).toBeGreaterThan(0);
  for (const [, permission] of fromLibraries) expect(blocked).toContain(permission);

  expect(manifest.application[0].$).toMatchObject({
    "android:allowBackup": "false",
    "android:dataExtractionRules": "@xml/data_extraction_rules",
  });
  expect(JSON.stringify(config.ios)).not.toContain("UsageDescription");
});
