import { memo } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "../../components/Common/AppText";
import Banner from "../../components/Common/Banner";
import { useMoney } from "../../features/page/screenState";
import { t } from "../../i18n";
import { ALL_TIME, repairsIn, summarizeHistory } from "../../rules/history";
import { layout } from "../../styles/layout";
import { space, textCap } from "../../styles/theme";
import MonthBars from "./MonthBars";
import RoomBars from "./RoomBars";

// Longer than "$12,345.00", the largest type no longer fits a small phone.
const LONG_TOTAL = 10;

function estimatesText({ sign, percent, count }) {
  if (sign === 0) return t("history.estimates.on", { count });
  if (percent === 0) return t("history.estimates.near", { count });
  return t(sign > 0 ? "history.estimates.over" : "history.estimates.under", { percent, count });
}

function Figure({ label, children, value, ...text }) {
  return (
    <View accessible style={styles.figure}>
      <AppText kind="small" tone="faded">
        {label}
      </AppText>
      <AppText kind="strong" {...text}>
        {value ?? t("none")}
      </AppText>
      {children}
    </View>
  );
}

function SpendingBanner({ months, period }) {
  const money = useMoney();
  const history = repairsIn(months);
  const { total, average, room, estimates } = summarizeHistory(history);
  const totalText = money.format(total);

  return (
    <Banner style={[styles.banner, total > 0 && styles.withRooms]}>
      <Figure
        testID="history-total"
        label={period === ALL_TIME ? t("history.total") : t("history.totalIn", { year: period })}
        value={totalText}
        kind={totalText.length > LONG_TOTAL ? "title" : "figure"}
        maxFontSizeMultiplier={textCap.total}
      >
        {estimates && (
          <AppText testID="history-estimates" kind="small" tone="faded">
            {estimatesText(estimates)}
          </AppText>
        )}
      </Figure>
      <View style={layout.spread}>
        <Figure
          testID="history-average"
          label={t("history.average")}
          value={average === null ? null : money.format(average)}
        />
        <Figure testID="history-room" label={t("history.room")} value={room && t(`room.${room}`)} />
      </View>
      <MonthBars months={months} period={period} />
      {total > 0 && <RoomBars history={history} />}
    </Banner>
  );
}

export default memo(SpendingBanner);

const styles = StyleSheet.create({
  banner: { gap: space.sm },
  withRooms: { paddingBottom: 0 },
  figure: { flexGrow: 1, maxWidth: "100%" },
});
