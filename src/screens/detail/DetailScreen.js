import { ScrollView } from "react-native";

import RepairRecord from "./RepairRecord";
import ActionBar from "../../components/Common/ActionBar";
import Button from "../../components/Common/Button";
import ButtonRow from "../../components/Common/ButtonRow";
import EmptyState from "../../components/Common/EmptyState";
import DeleteButton from "../../features/actions/DeleteButton";
import { reopenWork, startWork } from "../../features/actions/oneTapActions";
import useMarkDoneSheet from "../../features/markDone/useMarkDoneSheet";
import Page from "../../features/page/Page";
import withSavedState from "../../features/page/withSavedState";
import { t } from "../../i18n";
import { isDone } from "../../rules/repair";
import { layout } from "../../styles/layout";

function DetailScreen({ navigation, route, repairs, symbol, today }) {
  const [sheet, openSheet] = useMarkDoneSheet(navigation.goBack);
  const repair = repairs.find(({ id }) => id === route.params.id);
  const page = { name: "detail", title: t("detail.title") };

  if (!repair) {
    return (
      <Page {...page}>
        <EmptyState icon="trash" message={t("detail.gone")} />
      </Page>
    );
  }

  const moves = (
    <ActionBar>
      {repair.status === "open" && (
        <Button
          testID="start"
          kind="plain"
          label={t("action.start")}
          onPress={() => startWork(repair)}
        />
      )}
      {isDone(repair) ? (
        <Button
          testID="reopen"
          kind="plain"
          label={t("action.reopen")}
          onPress={() => reopenWork(repair)}
        />
      ) : (
        <Button testID="mark-done" label={t("action.markDone")} onPress={() => openSheet(repair)} />
      )}
    </ActionBar>
  );

  return (
    <Page {...page} footer={moves}>
      <ScrollView contentContainerStyle={[layout.content, layout.stack]}>
        <RepairRecord repair={repair} symbol={symbol} today={today} />
        <ButtonRow>
          <Button
            testID="edit"
            kind="plain"
            label={t("action.edit")}
            onPress={() => navigation.navigate("Form", { id: repair.id })}
          />
          <DeleteButton repair={repair} onDeleted={navigation.goBack} />
        </ButtonRow>
      </ScrollView>
      {sheet}
    </Page>
  );
}

export default withSavedState(DetailScreen);
