// Cuts Ionicons down to the icons that the source names. The whole font is 390 KB.
import { readFileSync, writeFileSync } from "node:fs";

import subsetFont from "subset-font";

import { IONICONS, namedGlyphs } from "./namedGlyphs.mjs";

const glyphs = namedGlyphs();
const characters = String.fromCodePoint(...Object.values(glyphs));
const font = await subsetFont(readFileSync(`${IONICONS}/Fonts/Ionicons.ttf`), characters);

writeFileSync("src/assets/ionicons.ttf", font);
writeFileSync("src/assets/ionicons.json", `${JSON.stringify(glyphs, null, 2)}\n`);
