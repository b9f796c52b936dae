import ActionBar from "../../components/Common/ActionBar";
import Button from "../../components/Common/Button";
import { t } from "../../i18n";

/** Cancel and the button that submits `form`, under the reason for a failed save. */
export default function FormActions({ form, label, testID, onCancel }) {
  return (
    <ActionBar problem={form.problem}>
      <Button testID="cancel" kind="plain" label={t("action.cancel")} onPress={onCancel} />
      <Button testID={testID} label={label} isBusy={form.isBusy} onPress={form.submit} />
    </ActionBar>
  );
}
