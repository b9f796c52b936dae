import { useMemo } from "react";

import { dateText } from "../../components/Common/dateTexts";
import EmptyState from "../../components/Common/EmptyState";
import RepairList from "../../features/lists/RepairList";
import useFilter from "../../features/lists/useFilter";
import Page from "../../features/page/Page";
import { useCalendar, useMoney, useRepairs } from "../../features/page/screenState";
import { t } from "../../i18n";
import { daysOfWeek } from "../../rules/dates";
import { spentOn } from "../../rules/money";
import {
  daySections,
  estimateSummary,
  inPlanOrder,
  timelineSections,
  weeklyRhythm,
} from "../../rules/plan";
import NextStep from "./NextStep";
import WeekStrip from "./WeekStrip";

// The tall header leaves room for less than the usual screenful.
const ROWS_UNDER_HEADER = 4;

/** A section's count and cost. Jobs with no estimate are named, so that they never read as free. */
function tallyOf({ key, data }, money) {
  const jobs = data.length;
  if (key === "done") return t("plan.tally.all", { jobs, total: money.format(spentOn(data)) });

  const { total, unestimated } = estimateSummary(data);
  const values = { jobs, unestimated, total: money.format(total) };
  if (unestimated === jobs) return t("plan.tally.none", values);
  return t(unestimated === 0 ? "plan.tally.all" : "plan.tally.some", values);
}

export default function PlanScreen() {
  const repairs = useRepairs();
  const money = useMoney();
  const { today, weekStart } = useCalendar();
  const week = useMemo(() => daysOfWeek(today, weekStart), [today, weekStart]);
  const plan = useMemo(() => inPlanOrder(repairs, today), [repairs, today]);
  const rhythm = useMemo(() => weeklyRhythm(repairs, plan, week), [repairs, plan, week]);

  const [chosenDay, setChosenDay] = useFilter(null);
  // Looked up, so that the filter lapses when the week moves on.
  const chosen = rhythm.find(({ day }) => day === chosenDay);
  const day = chosen && dateText(chosen.day, "weekdayAndDate");

  return (
    <Page name="plan" title={t("plan.title")} adds="todo">
      <RepairList
        testID="timeline"
        clearsButton
        showsRoom
        filter={chosenDay}
        rowsInView={ROWS_UNDER_HEADER}
        header={
          <>
            <NextStep plan={plan} />
            <WeekStrip rhythm={rhythm} chosenDay={chosenDay} onChoose={setChosenDay} />
          </>
        }
        sections={chosen ? daySections(chosen) : timelineSections(plan, today, week)}
        headingOf={(section) => ({
          testID: `section-${section.key}`,
          title: t(`plan.section.${section.key}`, { day }),
          aside: tallyOf(section, money),
        })}
        ListEmptyComponent={
          chosen && <EmptyState icon="cafe" message={t("plan.quietDay", { day })} />
        }
      />
    </Page>
  );
}
