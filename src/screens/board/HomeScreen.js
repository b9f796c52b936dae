import Board from "./Board";
import HubBar from "./HubBar";
import useMarkDoneSheet from "../../features/markDone/useMarkDoneSheet";
import Page from "../../features/page/Page";
import withSavedState from "../../features/page/withSavedState";
import { t } from "../../i18n";

function HomeScreen({ repairs, symbol, today }) {
  const [sheet, openSheet] = useMarkDoneSheet();

  return (
    <Page name="home" title={t("board.title")} canAdd footer={<HubBar />}>
      <Board repairs={repairs} symbol={symbol} today={today} onMarkDone={openSheet} />
      {sheet}
    </Page>
  );
}

export default withSavedState(HomeScreen);
