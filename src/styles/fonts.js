// One import for each weight: the package's root would bundle every font it has.
import createIconSet from "@expo/vector-icons/createIconSet";
import { Nunito_600SemiBold } from "@expo-google-fonts/nunito/600SemiBold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";

import glyphs from "../assets/ionicons.json";

/** The icons in use, cut from the full font by `npm run icons`. */
export const Ionicons = createIconSet(glyphs, "AppIcons", require("../assets/ionicons.ttf"));

export const fonts = { Nunito_600SemiBold, Nunito_800ExtraBold, ...Ionicons.font };
