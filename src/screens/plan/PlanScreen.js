import { useTranslation } from "react-i18next";

import useMarkDoneSheet from "../repair/useMarkDoneSheet";
import Page from "../shell/Page";
import withSavedState from "../shell/withSavedState";
import Timeline from "./Timeline";

function PlanScreen({ repairs, symbol, weekStart, today }) {
  const { t } = useTranslation();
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
