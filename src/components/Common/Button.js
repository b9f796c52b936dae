import { StyleSheet } from "react-native";

import AppText from "./AppText";
import Tappable from "./Tappable";
import { color, radius, size, space } from "../../styles/theme";

const LABEL_TONE = { main: "onAmber", plain: "ink", danger: "alert" };

export default function Button({ label, kind = "main", isBusy = false, style, ...props }) {
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, kind === "main" && styles.main, isBusy && styles.busy, style]}
      {...props}
    >
      <AppText kind="strong" tone={LABEL_TONE[kind]} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    maxWidth: "100%",
    minHeight: size.control,
    justifyContent: "center",
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: color.raised,
  },
  main: { flexGrow: 3, backgroundColor: color.amber },
  busy: { opacity: 0.8 },
  label: { textAlign: "center" },
});
