import { StyleSheet } from "react-native";

import { color, radius, size, type } from "../../styles/theme";

const control = StyleSheet.create({
  box: {
    minHeight: size.control,
    borderWidth: 1,
    borderColor: color.hairline,
    borderRadius: radius.control,
    backgroundColor: color.raised,
  },
  invalid: { borderColor: color.alert },
  text: { ...type.body, color: color.ink, paddingHorizontal: 16 },
});

export const controlBox = (error) => [control.box, error && control.invalid];
export const controlText = control.text;
