import { StyleSheet, View } from "react-native";

import AppText from "../../components/Common/AppText";
import { dateText } from "../../components/Common/dateTexts";
import { useCalendar, useMoney } from "../../features/page/screenState";
import { t } from "../../i18n";
import { ALL_TIME, spendingByMonth } from "../../rules/history";
import { layout } from "../../styles/layout";
import { color, line, radius, size, space, textCap } from "../../styles/theme";

/** Twelve months of spending, unless there was none. */
export default function MonthBars({ months, period }) {
  const money = useMoney();
  const { today } = useCalendar();
  const bars = spendingByMonth(months, period, today);
  const highest = Math.max(...bars.map(({ spent }) => spent));
  if (highest === 0) return null;

  // A month with a little spending never looks like one with none.
  const heightOf = (spent) =>
    spent === 0 ? line.thick : Math.max(size.bar, (size.chart * spent) / highest);

  return (
    <View testID="month-bars" style={styles.chart}>
      <View style={layout.spread}>
        <AppText kind="small" tone="faded">
          {t(period === ALL_TIME ? "history.lastTwelve" : "history.byMonth")}
        </AppText>
        <AppText kind="small" tone="faded">
          {t("history.highest", { cost: money.format(highest) })}
        </AppText>
      </View>
      <View style={styles.bars}>
        {bars.map(({ month, spent }) => {
          const name = dateText(month, "month");
          return (
            <View
              key={month}
              accessible
              role="img"
              aria-label={`${name}: ${money.format(spent)}`}
              style={layout.fill}
            >
              <View
                style={[
                  styles.bar,
                  today.startsWith(month) && styles.current,
                  { height: heightOf(spent) },
                ]}
              />
              <AppText
                kind="caption"
                tone="faded"
                maxFontSizeMultiplier={textCap.compact}
                style={styles.initial}
              >
                {name[0]}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs },
  bars: { flexDirection: "row", alignItems: "flex-end" },
  bar: { margin: space.xxs, borderRadius: radius.bar, backgroundColor: color.ember },
  current: { backgroundColor: color.amber },
  initial: { textAlign: "center" },
});
