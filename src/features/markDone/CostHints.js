import { memo } from "react";
import { View } from "react-native";

import AppText from "../../components/Common/AppText";
import { t } from "../../i18n";
import { formatDate } from "../../rules/dates";
import { lastTimeDone } from "../../rules/history";
import { formatMoney } from "../../rules/money";
import { layout } from "../../styles/layout";

/** The estimate, and what the same job cost last time. */
function CostHints({ repair, repairs, symbol }) {
  const last = lastTimeDone(repairs, repair);

  return (
    <View style={layout.spread}>
      <AppText kind="small" tone="faded">
        {repair.estimatedCost === null
          ? t("sheet.noEstimate")
          : t("sheet.estimate", { cost: formatMoney(repair.estimatedCost, symbol) })}
      </AppText>
      {last && (
        <AppText testID="last-cost" kind="small" tone="amber">
          {t("sheet.lastTime", {
            cost: formatMoney(last.finalCost, symbol),
            month: formatDate(last.completedAt, t("format.shortMonth")),
          })}
        </AppText>
      )}
    </View>
  );
}

export default memo(CostHints);
