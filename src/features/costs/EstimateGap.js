import AppText from "../../components/Common/AppText";
import { t } from "../../i18n";
import { overEstimate } from "../../rules/history";
import { formatMoney } from "../../rules/money";

const KEY_BY_SIGN = { 1: "gap.over", 0: "gap.none", "-1": "gap.under" };

/** How far a done repair came over or under its estimate. */
export default function EstimateGap({ repair, symbol, style }) {
  const over = overEstimate(repair);
  if (over === null) return null;

  return (
    <AppText kind="small" tone={over < 0 ? "done" : "faded"} style={style}>
      {t(KEY_BY_SIGN[Math.sign(over)], { amount: formatMoney(Math.abs(over), symbol) })}
    </AppText>
  );
}
