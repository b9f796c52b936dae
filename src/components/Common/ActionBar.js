import { StyleSheet, View } from "react-native";

import { space } from "../../styles/theme";
import ButtonRow from "./ButtonRow";
import ErrorText from "./ErrorText";

/** The buttons that stay in view under scrolling content, with the reason for a failed save. */
export default function ActionBar({ problem, children }) {
  return (
    <View style={styles.bar}>
      <ErrorText testID="error-save" problem={problem} />
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
});
