import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { color, size, space } from "../../styles/theme";
import IconButton from "./IconButton";

export default function FloatingButton({ onPress }) {
  const { t } = useTranslation();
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
