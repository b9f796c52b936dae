import { StyleSheet, View } from "react-native";

import AppText from "./AppText";
import { layout } from "../../styles/layout";
import { space } from "../../styles/theme";

/** A label with its value at the end of the line, which a screen reader reads as one. */
export default function Stat({ label, value, kind = "strong", tone, testID }) {
  return (
    <View accessible style={[layout.spread, styles.row]}>
      <AppText kind="small" tone="faded">
        {label}
      </AppText>
      <AppText testID={testID} kind={kind} tone={tone} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { columnGap: space.xs }, value: { marginLeft: "auto" } });
