import { StyleSheet } from "react-native";

import { color, radius, size } from "../../styles/theme";
import Icon from "./Icon";
import Tappable from "./Tappable";

export default function IconButton({ icon, label, tone, iconSize, style, ...props }) {
  return (
    <Tappable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} tone={tone} size={iconSize} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: color.raised,
  },
});
