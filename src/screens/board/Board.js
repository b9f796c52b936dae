import { memo, useMemo, useState } from "react";
import { View } from "react-native";

import EmptyBoard from "./EmptyBoard";
import ScoreBanner from "./ScoreBanner";
import SectionTitle from "../../components/Common/SectionTitle";
import Choices from "../../components/Forms/Choices";
import RepairList from "../../features/lists/RepairList";
import useRepairRow from "../../features/lists/useRepairRow";
import { t } from "../../i18n";
import { BOARD_FILTERS, boardSections } from "../../rules/board";
import { inPlanOrder } from "../../rules/plan";
import { countByStatus } from "../../rules/score";
import { layout } from "../../styles/layout";
import { roomIcon } from "../../styles/theme";

function Board({ repairs, symbol, today, onMarkDone }) {
  const renderRow = useRepairRow({ today, symbol, onMarkDone });
  const counts = useMemo(() => countByStatus(repairs), [repairs]);
  const plan = useMemo(() => inPlanOrder(repairs, today), [repairs, today]);

  const [filter, setFilter] = useState("all");
  // A filter left on would hide the repair that was just added.
  const [knownCount, setKnownCount] = useState(repairs.length);
  if (repairs.length !== knownCount) {
    setKnownCount(repairs.length);
    if (repairs.length > knownCount || repairs.length === 0) setFilter("all");
  }

  return (
    <RepairList
      testID="board"
      clearsButton
      filter={filter}
      sections={boardSections(plan, filter, today)}
      renderItem={renderRow}
      renderSectionHeader={({ section }) => (
        <SectionTitle icon={roomIcon[section.key]} title={t(`room.${section.key}`)} />
      )}
      ListHeaderComponent={
        <View style={layout.stack}>
          <ScoreBanner counts={counts} />
          <Choices
            isChips
            name="filter"
            label={t("board.filter")}
            value={filter}
            options={BOARD_FILTERS.map((value) => ({ value, label: t(`filter.${value}`) }))}
            onChange={setFilter}
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyBoard repairCount={repairs.length} activeCount={plan.length} filter={filter} />
      }
    />
  );
}

export default memo(Board);
