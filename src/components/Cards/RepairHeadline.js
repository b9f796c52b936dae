import { StyleSheet, View } from "react-native";

import { space } from "../../styles/theme";
import Words from "../Common/Words";
import RepairFacts from "./RepairFacts";

const LONG_TITLE = 32;

/** A repair as a banner shows it, under the words `lead`. */
export default function RepairHeadline({ lead, repair, today }) {
  return (
    <View>
      <Words kind="small" tone="amber">
        {lead}
      </Words>
      <Words
        kind={repair.title.length > LONG_TITLE ? "section" : "title"}
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {repair.title}
      </Words>
      <RepairFacts repair={repair} today={today} />
    </View>
  );
}

const styles = StyleSheet.create({ title: { marginBottom: space.xs } });
