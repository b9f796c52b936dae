import { Pressable, StyleSheet } from "react-native";

import { withoutEcho } from "./withoutEcho";
import { size } from "../../styles/theme";

/** Anything that can be tapped: it has a role, is thumb-sized and dims under the finger. */
export default function Tappable({ style, onPress, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={withoutEcho(onPress)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target },
  pressed: { opacity: 0.65 },
});
