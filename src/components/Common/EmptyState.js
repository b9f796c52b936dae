import { StyleSheet, View } from "react-native";

import { color, radius, space } from "../../styles/theme";
import Icon from "./Icon";
import Words from "./Words";

export default function EmptyState({ icon, message, children }) {
  return (
    <View style={styles.empty}>
      <View style={styles.halo}>
        <Icon name={icon} tone="amber" size={28} />
      </View>
      <Words tone="faded" style={styles.message}>
        {message}
      </Words>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: "center", gap: space.md, paddingVertical: space.lg },
  halo: {
    minWidth: 64,
    minHeight: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
    backgroundColor: color.surface,
  },
  message: { textAlign: "center" },
});
