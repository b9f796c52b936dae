// One import for each weight: the package's root would bundle every font it has.
import { Nunito_600SemiBold } from "@expo-google-fonts/nunito/600SemiBold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";

export const fonts = {
  Nunito_600SemiBold,
  Nunito_800ExtraBold,
  // The icons in use, cut from the full font by `npm run icons`.
  AppIcons: require("../assets/ionicons.ttf"),
};

export { default as glyphs } from "../assets/ionicons.json";
