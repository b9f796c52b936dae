import { useRef, useState } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";

import CostHints from "./CostHints";
import ScorePreview from "./ScorePreview";
import AppText from "../../components/Common/AppText";
import Overlay from "../../components/Common/Overlay";
import { t } from "../../i18n";
import { completionSchema, completionValues, toCompletion } from "../../rules/forms";
import { formatMoney } from "../../rules/money";
import { costToText } from "../../rules/typedCost";
import { useRepairStore } from "../../store/useRepairStore";
import { useToday } from "../../store/useToday";
import { space } from "../../styles/theme";
import CompletionFields from "../forms/CompletionFields";
import FormActions from "../forms/FormActions";
import useForm from "../forms/useForm";
import { notify } from "../toasts/notify";

export default function MarkDoneSheet({ repair, onClose, onDone }) {
  const today = useToday();
  // Read once: the sheet should not redraw itself when its own save lands.
  const [{ repairs, settings, markDone }] = useState(useRepairStore.getState);
  const symbol = settings.currencySymbol;
  const costInput = useRef(null);

  const form = useForm({
    initialValues: completionValues(repair),
    schema: completionSchema(today),
    save: (values) => markDone(repair.id, toCompletion(values, repair, new Date().toISOString())),
    onSaved: ({ after, score }) => {
      const message = t("toast.done", { cost: formatMoney(after.finalCost, symbol) });
      notify({ message, subject: after.title, score });
      onClose();
      onDone?.();
    },
  });
  const close = () => !form.isBusy && onClose();

  return (
    <Overlay
      isSheet
      label={t("action.markDone")}
      onClose={close}
      onTapOutside={form.isDirty ? Keyboard.dismiss : close}
      // Not autoFocus: on iOS that leaves the text unselected.
      onShow={() => costInput.current.focus()}
    >
      <ScrollView {...form.scrollProps} contentContainerStyle={styles.content}>
        <View>
          <AppText kind="small" tone="faded">
            {t(`room.${repair.room}`)}
          </AppText>
          <AppText kind="section" role="heading" aria-level={2}>
            {repair.title}
          </AppText>
        </View>
        <CompletionFields
          cost={{
            ...form.bind("finalCost"),
            hint: <CostHints repair={repair} repairs={repairs} symbol={symbol} />,
            input: {
              ref: costInput,
              placeholder: costToText(repair.estimatedCost ?? 0),
              onSubmitEditing: form.submit,
            },
          }}
          day={{ ...form.bind("completedOn"), value: form.values.completedOn ?? today }}
          symbol={symbol}
          today={today}
          weekStart={settings.weekStart}
        />
        <ScorePreview repair={repair} repairs={repairs} />
      </ScrollView>
      <FormActions
        form={form}
        testID="done-confirm"
        label={t("action.markDone")}
        onCancel={close}
      />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.xs },
});
