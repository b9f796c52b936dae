import { memo } from "react";
import { StyleSheet, View } from "react-native";

import MonthBars from "./MonthBars";
import AppText from "../../components/Common/AppText";
import Banner from "../../components/Common/Banner";
import { t } from "../../i18n";
import { lastTwelveMonths, summarizeHistory } from "../../rules/history";
import { formatMoney } from "../../rules/money";
import { layout } from "../../styles/layout";

// Longer than "$12,345.00", the largest type no longer fits a small phone.
const LONG_TOTAL = 10;

function SpendingBanner({ history, months, symbol, today }) {
  const { total, average, room } = summarizeHistory(history);
  const totalText = formatMoney(total, symbol);

  const figure = (name, value, look) => (
    <View accessible style={styles.figure}>
      <AppText kind="small" tone="faded">
        {t(`history.figure.${name}`)}
      </AppText>
      <AppText testID={`history-${name}`} kind="strong" {...look}>
        {value ?? t("none")}
      </AppText>
    </View>
  );

  return (
    <Banner>
      {figure("total", totalText, {
        kind: totalText.length > LONG_TOTAL ? "title" : "figure",
        maxFontSizeMultiplier: 1.2,
      })}
      <View style={layout.spread}>
        {figure("average", average === null ? null : formatMoney(average, symbol))}
        {figure("room", room && t(`room.${room}`))}
      </View>
      {history.length > 0 && <MonthBars year={lastTwelveMonths(months, today)} symbol={symbol} />}
    </Banner>
  );
}

export default memo(SpendingBanner);

const styles = StyleSheet.create({ figure: { flexGrow: 1, maxWidth: "100%" } });
