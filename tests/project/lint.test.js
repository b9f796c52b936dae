import { expect, test } from "@jest/globals";
import { spawnSync } from "node:child_process";

const ALLOWED = ["new Intl.NumberFormat();", "[].sort();"];
const REFUSED = [
  'import "../store/useToday";',
  'import "react";',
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
];

test("ESLint refuses the network, what Hermes lacks and imports that point the wrong way", () => {
  const lines = [...REFUSED, ...ALLOWED];
  const options = ["--format", "json", "--stdin", "--stdin-filename", "src/rules/sample.js"];
  const { stdout } = spawnSync("npx", ["eslint", ...options], { input: lines.join("\n") });
  const [{ messages }] = JSON.parse(stdout);
  const bans = messages.filter(({ ruleId }) => ruleId.startsWith("no-restricted"));
  expect(bans.map(({ line }) => lines[line - 1])).toEqual(REFUSED);
});
