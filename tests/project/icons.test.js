import { expect, test } from "@jest/globals";

import { namedGlyphs } from "../../scripts/namedGlyphs.mjs";
import bundled from "../../src/assets/ionicons.json";

test("the bundled font has every icon that the source names (else run `npm run icons`)", () => {
  expect(bundled).toMatchObject(namedGlyphs());
});
