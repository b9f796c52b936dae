// One import for each weight: the packages' roots would bundle every font they have.
import { Nunito_600SemiBold } from "@expo-google-fonts/nunito/600SemiBold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";

export const fonts = { Nunito_600SemiBold, Nunito_800ExtraBold, ...Ionicons.font };
