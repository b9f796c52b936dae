import { expect, test } from "@jest/globals";
import { readFileSync } from "node:fs";

import * as theme from "../../src/styles/theme";

const read = (file) => readFileSync(file, "utf8");

test("LOOK.md names every token of the theme, with each colour's value", () => {
  const look = read("LOOK.md");
  const names = Object.entries(theme).flatMap(([group, tokens]) =>
    /Icon$|Tone$|Font$/.test(group) ? group : Object.keys(tokens).map((name) => `${group}.${name}`),
  );
  const missing = [...names, ...Object.values(theme.color)].filter(
    (text) => !look.includes(`\`${text}\``),
  );
  expect(missing).toEqual([]);
});

test.each(["app.json", "public/index.html"])(
  "%s, which cannot import the theme, has only its colours",
  (file) => {
    const used = read(file)
      .toUpperCase()
      .match(/#[0-9A-F]{6}/g);
    expect(Object.values(theme.color)).toEqual(expect.arrayContaining(used));
  },
);
