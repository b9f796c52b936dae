import { StyleSheet, View } from "react-native";

import AppText from "./AppText";
import Icon from "./Icon";
import { layout } from "../../styles/layout";
import { space } from "../../styles/theme";

export default function SectionTitle({ title, icon, aside, testID }) {
  return (
    <View testID={testID} style={[layout.row, styles.title]}>
      {icon && <Icon name={icon} tone="amber" />}
      <AppText kind="section" role="heading" aria-level={2} style={styles.words}>
        {title}
      </AppText>
      {aside && (
        <AppText kind="small" tone="faded">
          {aside}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: space.gutter },
  words: { flexGrow: 1 },
});
