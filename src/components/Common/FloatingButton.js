import { StyleSheet } from "react-native";

import IconButton from "./IconButton";
import { t } from "../../i18n";
import { color, size, space } from "../../styles/theme";

export default function FloatingButton({ onPress }) {
  return (
    <IconButton
      testID="add-repair"
      icon="add"
      iconSize={28}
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
    borderRadius: 24,
    backgroundColor: color.amber,
    boxShadow: `0 4px 14px ${color.scrim}`,
  },
});
