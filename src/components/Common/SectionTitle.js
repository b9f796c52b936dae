import { StyleSheet, View } from "react-native";

import { layout } from "../../styles/layout";
import { space } from "../../styles/theme";
import Icon from "./Icon";
import Words from "./Words";

export default function SectionTitle({ title, icon, aside, testID }) {
  return (
    <View testID={testID} style={[layout.row, styles.title]}>
      {icon && <Icon name={icon} tone="amber" />}
      <Words kind="section" role="heading" aria-level={2} style={styles.words}>
        {title}
      </Words>
      {aside && (
        <Words kind="small" tone="faded">
          {aside}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: space.gutter },
  words: { flexGrow: 1 },
});
