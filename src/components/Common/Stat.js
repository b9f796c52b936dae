import { StyleSheet, View } from "react-native";

import { layout } from "../../styles/layout";
import { space } from "../../styles/theme";
import Words from "./Words";

/** A label with its value at the end of the line, which a screen reader reads as one. */
export default function Stat({ label, value, kind = "strong", tone, testID }) {
  return (
    <View accessible style={[layout.spread, styles.row]}>
      <Words kind="small" tone="faded">
        {label}
      </Words>
      <Words testID={testID} kind={kind} tone={tone} style={styles.value}>
        {value}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({ row: { columnGap: space.xs }, value: { marginLeft: "auto" } });
