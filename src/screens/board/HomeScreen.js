import { useState } from "react";
import { useTranslation } from "react-i18next";

import MarkDoneSheet from "../repair/MarkDoneSheet";
import Page from "../shell/Page";
import withSavedState from "../shell/withSavedState";
import Board from "./Board";
import HubBar from "./HubBar";

function HomeScreen({ repairs, symbol, today }) {
  const { t } = useTranslation();
  const [finishing, setFinishing] = useState(null);

  return (
    <Page name="home" title={t("board.title")} canAdd footer={<HubBar />}>
      <Board repairs={repairs} symbol={symbol} today={today} onMarkDone={setFinishing} />
      {finishing && <MarkDoneSheet repair={finishing} onClose={() => setFinishing(null)} />}
    </Page>
  );
}

export default withSavedState(HomeScreen);
