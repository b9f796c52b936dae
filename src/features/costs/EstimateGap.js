import AppText from "../../components/Common/AppText";
import { t } from "../../i18n";
import { overEstimate } from "../../rules/history";
import { layout } from "../../styles/layout";
import { useMoney } from "../page/screenState";

const KEY_BY_SIGN = { 1: "gap.over", 0: "gap.none", "-1": "gap.under" };

/** How far a done repair came over or under its estimate. */
export default function EstimateGap({ repair }) {
  const money = useMoney();
  const over = overEstimate(repair);
  if (over === null) return null;

  return (
    <AppText kind="small" tone={over < 0 ? "done" : "faded"} style={layout.trailing}>
      {t(KEY_BY_SIGN[Math.sign(over)], { amount: money.format(Math.abs(over)) })}
    </AppText>
  );
}
