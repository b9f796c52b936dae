import { StyleSheet, View } from "react-native";

import { layout } from "../../styles/layout";
import { space } from "../../styles/theme";

export default function RecordCard({ style, ...props }) {
  return <View style={[layout.card, layout.cardPadding, styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({ card: { gap: space.xs } });
