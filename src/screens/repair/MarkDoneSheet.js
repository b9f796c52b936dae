import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";

import Overlay from "../../components/Common/Overlay";
import Words from "../../components/Common/Words";
import { completionSchema, completionValues, toCompletion } from "../../rules/forms";
import { formatMoney } from "../../rules/money";
import { costToText } from "../../rules/typedCost";
import { useRepairStore } from "../../store/useRepairStore";
import { useToday } from "../../store/useToday";
import { space } from "../../styles/theme";
import { notify } from "../shell/notify";
import CompletionFields from "./CompletionFields";
import CostHints from "./CostHints";
import FormActions from "./FormActions";
import ScorePreview from "./ScorePreview";
import useForm from "./useForm";

export default function MarkDoneSheet({ repair, onClose, onDone }) {
  const { t } = useTranslation();
  const today = useToday();
  // Read once: the sheet should not redraw itself when its own save lands.
  const [{ repairs, settings, finish }] = useState(useRepairStore.getState);
  const symbol = settings.currencySymbol;
  const costInput = useRef(null);

  const form = useForm({
    initialValues: completionValues(repair),
    schema: completionSchema(today),
    save: (values) => finish(repair.id, toCompletion(values, repair, new Date().toISOString())),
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
          <Words kind="small" tone="faded">
            {t(`room.${repair.room}`)}
          </Words>
          <Words kind="section" role="heading" aria-level={2}>
            {repair.title}
          </Words>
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
