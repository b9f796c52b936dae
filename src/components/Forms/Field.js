import { StyleSheet, View } from "react-native";

import { space } from "../../styles/theme";
import AppText from "../Common/AppText";
import ErrorText from "../Common/ErrorText";

/** What a control needs so that tests and screen readers can tie it to its label and error. */
export const controlProps = ({ name, label, error }) => ({
  testID: `field-${name}`,
  "aria-label": label,
  "aria-invalid": Boolean(error),
  "aria-describedby": error && `error-${name}`,
});

/** A label above a control, and its error and hint below. */
export default function Field({ name, label, error, hint, frameRef, children }) {
  return (
    <View ref={frameRef} style={styles.field}>
      <AppText kind="strong">{label}</AppText>
      {children}
      <ErrorText testID={`error-${name}`} id={`error-${name}`} {...error} />
      {hint}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
