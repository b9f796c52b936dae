import { memo } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "../../components/Common/AppText";
import Icon from "../../components/Common/Icon";
import Tappable from "../../components/Common/Tappable";
import { t } from "../../i18n";
import { formatShortDay, toDay } from "../../rules/dates";
import { formatMoney } from "../../rules/money";
import { layout } from "../../styles/layout";
import { roomIcon, space } from "../../styles/theme";
import EstimateGap from "../costs/EstimateGap";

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
          <AppText kind="strong" style={layout.lead}>
            {repair.title}
          </AppText>
          <AppText kind="strong" style={styles.end}>
            {formatMoney(repair.finalCost, symbol)}
          </AppText>
        </View>
        <View style={layout.spread}>
          <AppText kind="small" tone="faded">
            {`${t(`room.${repair.room}`)} · ${formatShortDay(toDay(repair.completedAt), today)}`}
          </AppText>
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
