import { StyleSheet, TextInput } from "react-native";

import { controlBox, controlText } from "./controlStyles";
import { color } from "../../styles/theme";

export default function TextBox({ error, ...props }) {
  return (
    <TextInput
      autoComplete="off"
      keyboardAppearance="dark"
      placeholderTextColor={color.faded}
      selectionColor={color.ember}
      style={[controlBox(error), controlText, props.multiline && styles.tall]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: 96, paddingTop: 14, paddingBottom: 14, textAlignVertical: "top" },
});
