import { expect, test } from "@jest/globals";
import { spawnSync } from "node:child_process";

function refusedIn(folder, lines) {
  const options = ["--format", "json", "--stdin", "--stdin-filename", `src/${folder}/sample.js`];
  const { stdout } = spawnSync("npx", ["eslint", ...options], { input: lines.join("\n") });
  const [{ messages }] = JSON.parse(stdout);
  const bans = messages.filter(({ ruleId }) => ruleId.includes("no-restricted"));
  return bans.map(({ line }) => lines[line - 1]);
}

test("ESLint refuses the network, what Hermes lacks, a second clock and values outside the theme", () => {
  const refused = [
    'fetch("/");',
    'globalThis.fetch("/");',
    "new XMLHttpRequest();",
    'new WebSocket("/");',
    'navigator.sendBeacon("/");',
    "crypto.randomUUID();",
    "crypto.getRandomValues();",
    "[].toSorted();",
    "Object.groupBy([], String);",
    "new Intl.PluralRules();",
    "new Intl.Segmenter();",
    "new Intl.RelativeTimeFormat();",
    "new Intl.ListFormat();",
    "new Intl.NumberFormat().formatToParts(1);",
    "Date.now();",
    "new Date();",
    "({ marginTop: 10 });",
    '({ flexBasis: "45%" });',
    '({ color: "#F2A541" });',
  ];
  const allowed = [
    "new Intl.NumberFormat();",
    "[].sort();",
    '({ flex: 1, top: 0, width: "100%" });',
  ];
  expect(refusedIn("rules", [...refused, ...allowed])).toEqual(refused);
});

const MODULES = {
  screens: "screens/rooms/RoomTile",
  features: "features/page/Page",
  store: "store/useToast",
  services: "services/documentFormat",
  components: "components/Common/Icon",
  styles: "styles/theme",
  rules: "rules/score",
};

test.each([
  ["rules", "screens features store services components styles", ["react", "zustand"]],
  ["styles", "screens features store services components rules", ["zustand"]],
  ["services", "screens features store components styles", ["zustand"]],
  ["store", "screens features components styles", []],
  ["components", "screens features store services", ["zustand", "@react-navigation/native"]],
  ["features", "screens services", []],
  ["screens/plan", "screens services", []],
])("%s may not import %s, or the packages %j", (folder, layers, packages) => {
  const up = "../".repeat(folder.split("/").length);
  const importOf = (path) => `import "${path}";`;
  const everyLayer = Object.values(MODULES).map((path) => up + path);
  const refused = [...layers.split(" ").map((layer) => up + MODULES[layer]), ...packages];
  expect(refusedIn(folder, [...everyLayer, ...packages].map(importOf))).toEqual(
    refused.map(importOf),
  );
});
