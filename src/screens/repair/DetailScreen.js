import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import ActionBar from "../../components/Common/ActionBar";
import Button from "../../components/Common/Button";
import ButtonRow from "../../components/Common/ButtonRow";
import EmptyState from "../../components/Common/EmptyState";
import { isDone } from "../../rules/repair";
import { layout } from "../../styles/layout";
import Page from "../shell/Page";
import withSavedState from "../shell/withSavedState";
import DeleteButton from "./DeleteButton";
import RepairRecord from "./RepairRecord";
import { reopenWork, startWork } from "./statusMoves";
import useMarkDoneSheet from "./useMarkDoneSheet";

function DetailScreen({ navigation, route, repairs, symbol, today }) {
  const { t } = useTranslation();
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
