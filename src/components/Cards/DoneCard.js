import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { formatShortDay, toDay } from "../../rules/dates";
import { formatMoney } from "../../rules/money";
import { layout } from "../../styles/layout";
import { roomIcon, space } from "../../styles/theme";
import Icon from "../Common/Icon";
import Tappable from "../Common/Tappable";
import Words from "../Common/Words";
import EstimateGap from "./EstimateGap";

function DoneCard({ repair, today, symbol, onOpen }) {
  return (
    <Tappable
      testID={`repair-${repair.id}`}
      style={[layout.card, layout.cardPadding, styles.card]}
      onPress={() => onOpen(repair)}
    >
      <Icon name={roomIcon[repair.room]} tone="done" size={20} />
      <View style={layout.fill}>
        <View style={layout.spread}>
          <Words kind="strong" style={layout.lead}>
            {repair.title}
          </Words>
          <Words kind="strong" style={styles.end}>
            {formatMoney(repair.finalCost, symbol)}
          </Words>
        </View>
        <View style={layout.spread}>
          <Words kind="small" tone="faded">
            {`${t(`room.${repair.room}`)} · ${formatShortDay(toDay(repair.completedAt), today)}`}
          </Words>
          <EstimateGap repair={repair} symbol={symbol} style={styles.end} />
        </View>
      </View>
    </Tappable>
  );
}

export default memo(DoneCard);

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: space.md, marginTop: 10 },
  end: { marginLeft: "auto" },
});
