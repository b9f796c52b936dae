import { StyleSheet, Text } from "react-native";

import { color, type } from "../../styles/theme";

/** All text: `kind` names a type token and `tone` a colour token. */
export default function AppText({ kind = "body", tone = "ink", style, ...props }) {
  return <Text style={[styles.fit, kinds[kind], tones[tone], style]} {...props} />;
}

const kinds = StyleSheet.create(type);
const tones = StyleSheet.create(
  Object.fromEntries(Object.entries(color).map(([tone, value]) => [tone, { color: value }])),
);
const styles = StyleSheet.create({ fit: { maxWidth: "100%" } });
