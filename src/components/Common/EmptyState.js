import { StyleSheet, View } from "react-native";

import { color, radius, size, space } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";

export default function EmptyState({ icon, message, children }) {
  return (
    <View style={styles.empty}>
      <View style={styles.halo}>
        <Icon name={icon} tone="amber" size="large" />
      </View>
      <AppText tone="faded" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: "center", gap: space.md, paddingVertical: space.xl },
  halo: {
    minWidth: size.halo,
    minHeight: size.halo,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
    backgroundColor: color.surface,
  },
  message: { textAlign: "center" },
});
