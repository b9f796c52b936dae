import { useMemo, useState } from "react";
import { View } from "react-native";

import SearchBox from "./SearchBox";
import SpendingBanner from "./SpendingBanner";
import useKeyboardLift from "./useKeyboardLift";
import EmptyState from "../../components/Common/EmptyState";
import SectionTitle from "../../components/Common/SectionTitle";
import RepairList from "../../features/lists/RepairList";
import useRepairRow from "../../features/lists/useRepairRow";
import Page from "../../features/page/Page";
import withSavedState from "../../features/page/withSavedState";
import { t } from "../../i18n";
import { formatDate } from "../../rules/dates";
import { inHistoryOrder, monthSections, spentOn } from "../../rules/history";
import { formatMoney } from "../../rules/money";
import { createSearch } from "../../rules/search";
import { isBlank } from "../../rules/text";
import { layout } from "../../styles/layout";

function HistoryScreen({ repairs, symbol, today }) {
  const renderRow = useRepairRow({ today, symbol });
  const lift = useKeyboardLift();
  const history = useMemo(() => inHistoryOrder(repairs), [repairs]);
  const months = useMemo(() => monthSections(history), [history]);
  const search = useMemo(
    () => createSearch(history, t("room", { returnObjects: true })),
    [history],
  );

  const [query, setQuery] = useState("");
  const hasHistory = history.length > 0;
  const matches = hasHistory && !isBlank(query) ? search(query) : null;
  const tally = (key, count, spent) => t(key, { count, total: formatMoney(spent, symbol) });

  return (
    <Page name="history" title={t("history.title")} hasInputs>
      <RepairList
        testID="history"
        {...lift.listProps}
        filter={query}
        sections={matches ? monthSections(matches) : months}
        renderItem={renderRow}
        renderSectionHeader={({ section: { key, count, spent } }) => (
          <SectionTitle
            testID={`month-${key}`}
            title={formatDate(key, t("format.month"))}
            aside={tally("history.monthTally", count, spent)}
          />
        )}
        ListHeaderComponent={
          <View style={layout.stack}>
            <View onLayout={lift.onBannerLayout}>
              <SpendingBanner history={history} months={months} symbol={symbol} today={today} />
            </View>
            {hasHistory && (
              <SearchBox
                query={query}
                result={matches && tally("history.matchTally", matches.length, spentOn(matches))}
                onChange={setQuery}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={hasHistory ? "search" : "time"}
            message={t(hasHistory ? "history.noMatch" : "history.empty")}
          />
        }
      />
    </Page>
  );
}

export default withSavedState(HistoryScreen);
