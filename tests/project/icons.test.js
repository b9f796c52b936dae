import { expect, test } from "@jest/globals";

import { appSource } from "../../scripts/appSource.mjs";
import { namedGlyphs } from "../../scripts/namedGlyphs.mjs";
import bundled from "../../src/assets/ionicons.json";
import { roomIcon } from "../../src/styles/theme";

test("the bundled font has every icon that the source names (else run `npm run icons`)", () => {
  expect(bundled).toMatchObject(namedGlyphs());
});

test("every name that is given to an icon is an icon's", () => {
  const props = appSource().matchAll(/(?:<Icon\s+name|\bicon)(?:=|: )(\{.+?\}|".+?")/g);
  const quoted = [...props].flatMap(([, value]) => value.match(/(?<=")[\w-]+(?=")/g) ?? []);
  const names = [...quoted, ...Object.values(roomIcon)];
  expect(names.length).toBeGreaterThan(25);
  expect(names.filter((name) => !(name in bundled))).toEqual([]);
});
