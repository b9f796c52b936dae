import { useMemo } from "react";
import { View } from "react-native";

import { dateText } from "../../components/Common/dateTexts";
import EmptyState from "../../components/Common/EmptyState";
import RepairList from "../../features/lists/RepairList";
import useFilter from "../../features/lists/useFilter";
import Page from "../../features/page/Page";
import { useMoney, useRepairs } from "../../features/page/screenState";
import { t } from "../../i18n";
import {
  ALL_TIME,
  inHistoryOrder,
  monthSections,
  monthsIn,
  repairsIn,
  yearsOf,
} from "../../rules/history";
import { spentOn } from "../../rules/money";
import { layout } from "../../styles/layout";
import SearchBox from "./SearchBox";
import SpendingBanner from "./SpendingBanner";
import useKeyboardLift from "./useKeyboardLift";
import useSearch from "./useSearch";
import YearChips from "./YearChips";

// The tall header leaves room for less than the usual screenful.
const ROWS_UNDER_HEADER = 3;

export default function HistoryScreen() {
  const repairs = useRepairs();
  const money = useMoney();
  const lift = useKeyboardLift();
  const history = useMemo(() => inHistoryOrder(repairs), [repairs]);
  const allMonths = useMemo(() => monthSections(history), [history]);
  const years = useMemo(() => yearsOf(allMonths), [allMonths]);

  const [chosenYear, setChosenYear] = useFilter(ALL_TIME);
  // Looked up, so that the choice lapses when its chip goes.
  const period = years.length > 1 && years.includes(chosenYear) ? chosenYear : ALL_TIME;
  const months = useMemo(() => monthsIn(allMonths, period), [allMonths, period]);

  const search = useSearch(history);
  const shown = search.matches ? monthsIn(monthSections(search.matches), period) : months;
  const tally = (key, done) => t(key, { count: done.length, total: money.format(spentOn(done)) });

  const hasHistory = history.length > 0;
  const header = (
    <>
      <View style={layout.stack} onLayout={lift.onBannerLayout}>
        {years.length > 1 && <YearChips years={years} period={period} onChange={setChosenYear} />}
        <SpendingBanner months={months} period={period} />
      </View>
      {hasHistory && (
        <SearchBox
          query={search.query}
          error={search.error}
          result={search.matches && tally("history.matchTally", repairsIn(shown))}
          onFocus={search.prepare}
          onChange={search.setQuery}
        />
      )}
    </>
  );

  const noMatch = search.matches?.length > 0 ? "history.matchInOtherYears" : "history.noMatch";
  return (
    <Page name="history" title={t("history.title")} adds={!lift.isLifted && "fixed"} hasInputs>
      <RepairList
        testID="history"
        clearsButton
        {...lift.listProps}
        filter={`${period} ${search.query}`}
        rowsInView={ROWS_UNDER_HEADER}
        header={header}
        sections={shown}
        noteLineOf={search.noteLineOf}
        headingOf={({ key, count, spent }) => ({
          testID: `month-${key}`,
          title: dateText(key, "month"),
          aside: t("history.monthTally", { count, total: money.format(spent) }),
        })}
        ListEmptyComponent={
          <EmptyState
            icon={hasHistory ? "search" : "time"}
            message={t(hasHistory ? noMatch : "history.empty")}
          />
        }
      />
    </Page>
  );
}
