import { StyleSheet } from "react-native";

import { controlBox } from "./controlStyles";
import { layout } from "../../styles/layout";
import AppText from "../Common/AppText";
import Icon from "../Common/Icon";
import Tappable from "../Common/Tappable";

/** Looks like an input, shows a value and opens the phone's own picker. */
export default function PickerButton({ text, isPlaceholder, icon, error, ...props }) {
  return (
    <Tappable aria-valuetext={text} style={[controlBox(error), styles.row]} {...props}>
      <AppText tone={isPlaceholder ? "faded" : "ink"} style={layout.fill}>
        {text}
      </AppText>
      <Icon name={icon} tone="faded" size={20} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: "row", alignItems: "center", paddingHorizontal: 16 },
});
