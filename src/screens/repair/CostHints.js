import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Words from "../../components/Common/Words";
import { formatDate } from "../../rules/dates";
import { lastTimeDone } from "../../rules/history";
import { formatMoney } from "../../rules/money";
import { layout } from "../../styles/layout";

/** The estimate, and what the same job cost last time. */
function CostHints({ repair, repairs, symbol }) {
  const { t } = useTranslation();
  const last = lastTimeDone(repairs, repair);

  return (
    <View style={layout.spread}>
      <Words kind="small" tone="faded">
        {repair.estimatedCost === null
          ? t("sheet.noEstimate")
          : t("sheet.estimate", { cost: formatMoney(repair.estimatedCost, symbol) })}
      </Words>
      {last && (
        <Words testID="last-cost" kind="small" tone="amber">
          {t("sheet.lastTime", {
            cost: formatMoney(last.finalCost, symbol),
            month: formatDate(last.completedAt, t("format.shortMonth")),
          })}
        </Words>
      )}
    </View>
  );
}

export default memo(CostHints);
