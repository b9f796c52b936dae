import { StyleSheet, View } from "react-native";

import RepairHeadline from "../../components/Cards/RepairHeadline";
import AppText from "../../components/Common/AppText";
import Banner from "../../components/Common/Banner";
import Stat from "../../components/Common/Stat";
import EstimateGap from "../../features/costs/EstimateGap";
import { t } from "../../i18n";
import { formatDate } from "../../rules/dates";
import { formatMoney } from "../../rules/money";
import { isDone, isOverdue } from "../../rules/repair";
import { layout } from "../../styles/layout";
import { space } from "../../styles/theme";

const TIMESTAMPS = ["createdAt", "startedAt", "completedAt"];

/** Every field and timestamp of a repair. */
export default function RepairRecord({ repair, symbol, today }) {
  const money = (amount) => (amount === null ? t("none") : formatMoney(amount, symbol));
  const date = (value, pattern) => (value === null ? t("none") : formatDate(value, pattern));
  const card = [layout.card, layout.cardPadding, styles.card];

  return (
    <>
      <Banner>
        <RepairHeadline lead={t(`room.${repair.room}`)} repair={repair} today={today} />
      </Banner>
      <View style={card}>
        {isDone(repair) && (
          <View>
            <Stat kind="section" label={t("detail.finalCost")} value={money(repair.finalCost)} />
            <EstimateGap repair={repair} symbol={symbol} style={styles.gap} />
          </View>
        )}
        <Stat label={t("detail.estimate")} value={money(repair.estimatedCost)} />
        <Stat
          label={t("form.due")}
          tone={isOverdue(repair, today) ? "alert" : "ink"}
          value={date(repair.dueDate, t("format.day"))}
        />
      </View>
      {repair.note !== "" && (
        <View style={card}>
          <AppText kind="small" tone="faded">
            {t("form.note")}
          </AppText>
          <AppText selectable>{repair.note}</AppText>
        </View>
      )}
      <View style={card}>
        {TIMESTAMPS.map((field) => (
          <Stat
            key={field}
            kind="smallStrong"
            label={t(`timestamp.${field}`)}
            value={date(repair[field], t("format.moment"))}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  gap: { alignSelf: "flex-end" },
});
