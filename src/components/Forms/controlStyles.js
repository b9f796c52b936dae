import { StyleSheet } from "react-native";

import { color, line, radius, size, space, type } from "../../styles/theme";

const control = StyleSheet.create({
  box: {
    minHeight: size.control,
    borderWidth: line.thin,
    borderColor: color.hairline,
    borderRadius: radius.control,
    backgroundColor: color.raised,
  },
  invalid: { borderColor: color.alert },
  text: { ...type.body, color: color.ink, paddingHorizontal: space.lg },
});

export const controlBox = (error) => [control.box, error && control.invalid];
export const controlText = control.text;
