import { useTranslation } from "react-i18next";

import ActionBar from "../../components/Common/ActionBar";
import Button from "../../components/Common/Button";

/** Cancel and the button that submits `form`, under the reason for a failed save. */
export default function FormActions({ form, label, testID, onCancel }) {
  const { t } = useTranslation();
  return (
    <ActionBar problem={form.problem}>
      <Button testID="cancel" kind="plain" label={t("action.cancel")} onPress={onCancel} />
      <Button testID={testID} label={label} isBusy={form.isBusy} onPress={form.submit} />
    </ActionBar>
  );
}
