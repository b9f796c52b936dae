import { StyleSheet } from "react-native";

import { space } from "../../styles/theme";
import AppText from "../Common/AppText";
import Icon from "../Common/Icon";
import Tappable from "../Common/Tappable";
import { controlBox } from "./controlStyles";

/** Looks like an input, shows a value and opens the phone's own picker. */
export default function PickerButton({ text, isPlaceholder, icon, error, ...props }) {
  return (
    <Tappable aria-valuetext={text} style={[controlBox(error), styles.row]} {...props}>
      <AppText tone={isPlaceholder ? "faded" : "ink"} style={styles.text}>
        {text}
      </AppText>
      <Icon name={icon} tone="faded" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: space.lg,
  },
  // Not `flex: 1`, with which a phone sizes the button as if it filled its row.
  text: { flexShrink: 1 },
});
