import { StyleSheet } from "react-native";

import { layout } from "../../styles/layout";
import Icon from "../Common/Icon";
import Tappable from "../Common/Tappable";
import Words from "../Common/Words";
import { controlBox } from "./controlStyles";

/** Looks like an input, shows a value and opens the phone's own picker. */
export default function Disclosure({ text, isPlaceholder, icon, error, ...props }) {
  return (
    <Tappable aria-valuetext={text} style={[controlBox(error), styles.row]} {...props}>
      <Words tone={isPlaceholder ? "faded" : "ink"} style={layout.fill}>
        {text}
      </Words>
      <Icon name={icon} tone="faded" size={20} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: "row", alignItems: "center", paddingHorizontal: 16 },
});
