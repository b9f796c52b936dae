const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

const NETWORK = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];
const NOT_IN_HERMES =
  "randomUUID getRandomValues toSorted groupBy PluralRules Segmenter RelativeTimeFormat ListFormat formatToParts";

const mayNotImport = (folder, layers, packages = []) => ({
  files: [`src/${folder}/**`],
  rules: {
    "no-restricted-imports": [
      "error",
      { paths: packages, patterns: layers.map((layer) => `**/${layer}/*`) },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ["**/dist/", "build/", "**/.expo/"] },
  expo,
  {
    files: ["App.js", "index.js", "src/**"],
    rules: {
      "no-restricted-globals": ["error", ...NETWORK],
      "no-restricted-properties": [
        "error",
        ...[...NOT_IN_HERMES.split(" "), ...NETWORK, "sendBeacon"].map((property) => ({
          property,
        })),
      ],
    },
  },
  mayNotImport("rules", ["services", "store", "components", "screens"], ["react", "react-native"]),
  mayNotImport("services", ["store", "components", "screens"]),
  mayNotImport("store", ["components", "screens"]),
  mayNotImport("components", ["services", "store", "screens"]),
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  { files: ["bench/**"], languageOptions: { globals: { scheduler: "readonly" } } },
]);
