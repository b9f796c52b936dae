import { View } from "react-native";

import AppText from "../../components/Common/AppText";
import { dateText } from "../../components/Common/dateTexts";
import Stat from "../../components/Common/Stat";
import { useMoney, useRepairs } from "../../features/page/screenState";
import { t } from "../../i18n";
import { spentOn } from "../../rules/money";
import { timesDone } from "../../rules/sameJob";
import { layout } from "../../styles/layout";
import RecordCard from "./RecordCard";

const MOST_LISTED = 3;

/** What the same job has cost each time, where it has been done at other times. */
export default function PastCosts({ repair }) {
  const money = useMoney();
  const times = timesDone(useRepairs(), repair);
  if (times.every((time) => time === repair)) return null;

  return (
    <RecordCard testID="past-costs">
      <View style={layout.spread}>
        <AppText kind="strong">{t("detail.timesDone", { count: times.length })}</AppText>
        <AppText kind="small" tone="faded">
          {t("detail.inAll", { total: money.format(spentOn(times)) })}
        </AppText>
      </View>
      {times.slice(0, MOST_LISTED).map(({ id, completedAt, finalCost }) => (
        <Stat
          key={id}
          label={dateText(completedAt, "shortMonth")}
          value={money.format(finalCost)}
        />
      ))}
    </RecordCard>
  );
}
