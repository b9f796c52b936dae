import { StyleSheet, TextInput } from "react-native";

import { controlBox, controlText } from "./controlStyles";
import { color, size, space } from "../../styles/theme";
import { noteTouch } from "../Common/secondTouch";

export default function TextBox({ error, ...props }) {
  return (
    <TextInput
      autoComplete="off"
      keyboardAppearance="dark"
      placeholderTextColor={color.faded}
      selectionColor={color.ember}
      style={[controlBox(error), controlText, props.multiline && styles.tall]}
      // The keyboard that a touch opens can lift Save to where the finger is.
      onPressIn={(event) => noteTouch(props.testID, event)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tall: {
    minHeight: size.note,
    maxHeight: size.tallNote,
    paddingTop: space.md,
    paddingBottom: space.md,
    textAlignVertical: "top",
  },
});
