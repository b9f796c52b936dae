import { StyleSheet, View } from "react-native";

import AppText from "../../components/Common/AppText";
import { t } from "../../i18n";
import { formatDate } from "../../rules/dates";
import { formatMoney } from "../../rules/money";
import { layout } from "../../styles/layout";
import { color, space } from "../../styles/theme";

const TALLEST = 52;
const EMPTY = 2;
// So that a month with a little spending never looks like one with none.
const SHORTEST = 6;

export default function MonthBars({ year, symbol }) {
  const highest = Math.max(...year.map(({ spent }) => spent));
  const heightOf = (spent) =>
    spent === 0 ? EMPTY : Math.max(SHORTEST, (TALLEST * spent) / highest);

  return (
    <View style={styles.chart}>
      <View style={layout.spread}>
        <AppText kind="small" tone="faded">
          {t("history.lastTwelve")}
        </AppText>
        <AppText kind="small" tone="faded">
          {t("history.highest", { cost: formatMoney(highest, symbol) })}
        </AppText>
      </View>
      <View style={styles.bars}>
        {year.map(({ month, spent }) => {
          const name = formatDate(month, t("format.month"));
          const isCurrent = month === year.at(-1).month;
          return (
            <View
              key={month}
              accessible
              role="img"
              aria-label={`${name}: ${formatMoney(spent, symbol)}`}
              style={layout.fill}
            >
              <View
                style={[styles.bar, isCurrent && styles.current, { height: heightOf(spent) }]}
              />
              <AppText
                kind="caption"
                tone="faded"
                maxFontSizeMultiplier={1.5}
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
  chart: { gap: space.sm },
  bars: { flexDirection: "row", alignItems: "flex-end" },
  bar: { marginHorizontal: 3, marginBottom: 2, borderRadius: 6, backgroundColor: color.ember },
  current: { backgroundColor: color.amber },
  initial: { textAlign: "center" },
});
