import { StyleSheet } from "react-native";

import { t } from "../../i18n";
import { color, radius, shadow, size, space } from "../../styles/theme";
import IconButton from "./IconButton";

export default function FloatingButton({ onPress }) {
  return (
    <IconButton
      testID="add-repair"
      icon="add"
      iconSize="large"
      tone="onAmber"
      label={t("action.add")}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: space.gutter,
    bottom: space.md,
    width: size.floatingButton,
    height: size.floatingButton,
    borderRadius: radius.card,
    backgroundColor: color.amber,
    boxShadow: shadow.floating,
  },
});
