import Timeline from "./Timeline";
import useMarkDoneSheet from "../../features/markDone/useMarkDoneSheet";
import Page from "../../features/page/Page";
import withSavedState from "../../features/page/withSavedState";
import { t } from "../../i18n";

function PlanScreen({ repairs, symbol, weekStart, today }) {
  const [sheet, openSheet] = useMarkDoneSheet();

  return (
    <Page name="plan" title={t("plan.title")} canAdd>
      <Timeline
        repairs={repairs}
        symbol={symbol}
        weekStart={weekStart}
        today={today}
        onMarkDone={openSheet}
      />
      {sheet}
    </Page>
  );
}

export default withSavedState(PlanScreen);
