import { useState } from "react";
import { useTranslation } from "react-i18next";

import MarkDoneSheet from "../repair/MarkDoneSheet";
import Page from "../shell/Page";
import withSavedState from "../shell/withSavedState";
import Timeline from "./Timeline";

function PlanScreen({ repairs, symbol, weekStart, today }) {
  const { t } = useTranslation();
  const [finishing, setFinishing] = useState(null);

  return (
    <Page name="plan" title={t("plan.title")} canAdd>
      <Timeline
        repairs={repairs}
        symbol={symbol}
        weekStart={weekStart}
        today={today}
        onMarkDone={setFinishing}
      />
      {finishing && <MarkDoneSheet repair={finishing} onClose={() => setFinishing(null)} />}
    </Page>
  );
}

export default withSavedState(PlanScreen);
