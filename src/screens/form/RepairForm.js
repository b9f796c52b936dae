import { memo, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";

import LeaveGuard from "./LeaveGuard";
import RepairFields from "./RepairFields";
import ScreenFrame from "../../components/Common/ScreenFrame";
import DeleteButton from "../../features/actions/DeleteButton";
import CompletionFields from "../../features/forms/CompletionFields";
import FormActions from "../../features/forms/FormActions";
import useForm from "../../features/forms/useForm";
import { notify } from "../../features/toasts/notify";
import { t } from "../../i18n";
import { newRepairValues, repairSchema, repairValues, toDetails, toEdit } from "../../rules/forms";
import { isDone } from "../../rules/repair";
import { useRepairStore } from "../../store/useRepairStore";
import { layout } from "../../styles/layout";

/** Edits `repair`, or without one adds a repair, in `room` if that is given. */
function RepairForm({ navigation, repair, room, symbol, weekStart, today }) {
  const isSettledRef = useRef(false);
  const context = { symbol, today, weekStart };

  function leave(screens) {
    isSettledRef.current = true;
    navigation.pop(screens);
  }

  function save(values) {
    const { add, edit } = useRepairStore.getState();
    if (!repair) return add(toDetails(values));
    return edit(repair.id, toEdit(values, repair, new Date().toISOString()));
  }

  const form = useForm({
    initialValues: repair ? repairValues(repair) : newRepairValues(room),
    schema: repairSchema(repair, today),
    save,
    onSaved: ({ after }) => {
      notify({ message: t(repair ? "toast.edited" : "toast.added"), subject: after.title });
      leave(1);
    },
  });

  return (
    <ScreenFrame
      name="form"
      title={t(repair ? "form.editTitle" : "form.addTitle")}
      hasInputs
      onBack={navigation.goBack}
      footer={
        <FormActions
          form={form}
          testID="save"
          label={t("action.save")}
          onCancel={navigation.goBack}
        />
      }
    >
      <ScrollView {...form.scrollProps} contentContainerStyle={[layout.content, styles.fields]}>
        <RepairFields bind={form.bind} {...context}>
          {repair && isDone(repair) && (
            <CompletionFields
              cost={form.bind("finalCost")}
              day={form.bind("completedOn")}
              {...context}
            />
          )}
        </RepairFields>
        {/* Edit lies on top of the repair's Detail, and both go. */}
        {repair && <DeleteButton repair={repair} onDeleted={() => leave(2)} />}
      </ScrollView>
      <LeaveGuard isDirty={form.isDirty} isBusy={form.isBusy} isSettledRef={isSettledRef} />
    </ScreenFrame>
  );
}

export default memo(RepairForm);

const styles = StyleSheet.create({ fields: { gap: 14 } });
