import { StyleSheet, View } from "react-native";

import { space } from "../../styles/theme";

export default function ButtonRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
