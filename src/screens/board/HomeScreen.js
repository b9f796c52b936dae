import { useTranslation } from "react-i18next";

import useMarkDoneSheet from "../repair/useMarkDoneSheet";
import Page from "../shell/Page";
import withSavedState from "../shell/withSavedState";
import Board from "./Board";
import HubBar from "./HubBar";

function HomeScreen({ repairs, symbol, today }) {
  const { t } = useTranslation();
  const [sheet, openSheet] = useMarkDoneSheet();

  return (
    <Page name="home" title={t("board.title")} canAdd footer={<HubBar />}>
      <Board repairs={repairs} symbol={symbol} today={today} onMarkDone={openSheet} />
      {sheet}
    </Page>
  );
}

export default withSavedState(HomeScreen);
