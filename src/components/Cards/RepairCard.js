import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { formatMoney } from "../../rules/money";
import { layout } from "../../styles/layout";
import { space } from "../../styles/theme";
import IconButton from "../Common/IconButton";
import Tappable from "../Common/Tappable";
import Words from "../Common/Words";
import RepairFacts from "./RepairFacts";

/** An active repair. With `onMarkDone` it has a check button. */
function RepairCard({ repair, today, symbol, showsRoom, onOpen, onMarkDone }) {
  return (
    <View style={[layout.card, styles.card]}>
      <Tappable
        testID={`repair-${repair.id}`}
        style={[layout.cardPadding, styles.body, onMarkDone && styles.beforeCheck]}
        onPress={() => onOpen(repair)}
      >
        {showsRoom && (
          <Words kind="caption" tone="faded" style={styles.room}>
            {t(`room.${repair.room}`)}
          </Words>
        )}
        <View style={layout.spread}>
          <Words kind="strong" style={layout.lead}>
            {repair.title}
          </Words>
          {repair.estimatedCost !== null && (
            <Words kind="small" tone="faded">
              {formatMoney(repair.estimatedCost, symbol)}
            </Words>
          )}
        </View>
        <RepairFacts repair={repair} today={today} />
      </Tappable>
      {onMarkDone && (
        <IconButton
          testID={`done-${repair.id}`}
          icon="checkmark"
          tone="amber"
          label={`${t("action.markDone")}: ${repair.title}`}
          style={styles.check}
          onPress={() => onMarkDone(repair)}
        />
      )}
    </View>
  );
}

export default memo(RepairCard);

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", marginTop: 10 },
  body: { flex: 1, gap: space.xs },
  room: { marginBottom: -space.xs },
  beforeCheck: { paddingRight: space.sm },
  check: { marginRight: space.md },
});
