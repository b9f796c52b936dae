import { StyleSheet, View } from "react-native";

import { color, radius, space } from "../../styles/theme";

export default function Banner({ style, ...props }) {
  return <View style={[styles.banner, style]} {...props} />;
}

const styles = StyleSheet.create({
  banner: {
    gap: space.md,
    padding: space.gutter,
    borderRadius: radius.banner,
    backgroundColor: color.banner,
  },
});
