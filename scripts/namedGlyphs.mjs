import { readFileSync } from "node:fs";

import { appSource } from "./appSource.mjs";

export const IONICONS = "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons";

/** The Ionicons whose names are quoted in the source, with their code points. */
export function namedGlyphs() {
  const source = appSource();
  const all = JSON.parse(readFileSync(`${IONICONS}/glyphmaps/Ionicons.json`, "utf8"));
  return Object.fromEntries(Object.entries(all).filter(([name]) => source.includes(`"${name}"`)));
}
