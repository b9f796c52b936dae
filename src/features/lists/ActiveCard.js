import { memo } from "react";
import { StyleSheet, View } from "react-native";

import RepairFacts from "../../components/Cards/RepairFacts";
import AppText from "../../components/Common/AppText";
import IconButton from "../../components/Common/IconButton";
import Tappable from "../../components/Common/Tappable";
import { t } from "../../i18n";
import { formatMoney } from "../../rules/money";
import { layout } from "../../styles/layout";
import { space } from "../../styles/theme";

/** An active repair. With `onMarkDone` it has a check button. */
function ActiveCard({ repair, today, symbol, showsRoom, onOpen, onMarkDone }) {
  return (
    <View style={[layout.card, styles.card]}>
      <Tappable
        testID={`repair-${repair.id}`}
        style={[layout.cardPadding, styles.body, onMarkDone && styles.beforeCheck]}
        onPress={() => onOpen(repair)}
      >
        {showsRoom && (
          <AppText kind="caption" tone="faded" style={styles.room}>
            {t(`room.${repair.room}`)}
          </AppText>
        )}
        <View style={layout.spread}>
          <AppText kind="strong" style={layout.lead}>
            {repair.title}
          </AppText>
          {repair.estimatedCost !== null && (
            <AppText kind="small" tone="faded">
              {formatMoney(repair.estimatedCost, symbol)}
            </AppText>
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

export default memo(ActiveCard);

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", marginTop: 10 },
  body: { flex: 1, gap: space.xs },
  room: { marginBottom: -space.xs },
  beforeCheck: { paddingRight: space.sm },
  check: { marginRight: space.md },
});
