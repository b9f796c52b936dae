import { memo, useMemo, useState } from "react";
import { View } from "react-native";

import NextStep from "./NextStep";
import WeekStrip from "./WeekStrip";
import EmptyState from "../../components/Common/EmptyState";
import SectionTitle from "../../components/Common/SectionTitle";
import RepairList from "../../features/lists/RepairList";
import useRepairRow from "../../features/lists/useRepairRow";
import { t } from "../../i18n";
import { daysOfWeek, formatDate } from "../../rules/dates";
import { daySections, inPlanOrder, timelineSections, weeklyRhythm } from "../../rules/plan";
import { layout } from "../../styles/layout";

// The tall header leaves room for less than the usual screenful.
const CELLS_UNDER_HEADER = 6;

function Timeline({ repairs, symbol, weekStart, today, onMarkDone }) {
  const renderRow = useRepairRow({ today, symbol, showsRoom: true });
  const week = useMemo(() => daysOfWeek(today, weekStart), [today, weekStart]);
  const plan = useMemo(() => inPlanOrder(repairs, today), [repairs, today]);
  const rhythm = useMemo(() => weeklyRhythm(repairs, plan, week), [repairs, plan, week]);

  const [chosenDay, setChosenDay] = useState(null);
  // Looked up, so that the filter lapses when the week moves on.
  const chosen = rhythm.find(({ day }) => day === chosenDay);
  const day = chosen && formatDate(chosen.day, t("format.weekdayAndDate"));

  return (
    <RepairList
      testID="timeline"
      clearsButton
      filter={chosenDay}
      initialNumToRender={CELLS_UNDER_HEADER}
      sections={chosen ? daySections(chosen) : timelineSections(plan, today, week)}
      renderItem={renderRow}
      renderSectionHeader={({ section: { key } }) => (
        <SectionTitle testID={`section-${key}`} title={t(`plan.section.${key}`, { day })} />
      )}
      ListHeaderComponent={
        <View style={layout.stack}>
          <NextStep repair={plan[0]} today={today} onMarkDone={onMarkDone} />
          <WeekStrip rhythm={rhythm} today={today} chosenDay={chosenDay} onChoose={setChosenDay} />
        </View>
      }
      ListEmptyComponent={
        chosen && <EmptyState icon="cafe" message={t("plan.quietDay", { day })} />
      }
    />
  );
}

export default memo(Timeline);
