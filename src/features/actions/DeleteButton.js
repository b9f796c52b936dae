import { useState } from "react";

import Button from "../../components/Common/Button";
import ConfirmDialog from "../../components/Common/ConfirmDialog";
import { t } from "../../i18n";
import { useRepairStore } from "../../store/useRepairStore";
import useSaving from "../forms/useSaving";
import { notify } from "../toasts/notify";

export default function DeleteButton({ repair, onDeleted }) {
  const remove = useRepairStore((state) => state.remove);
  const [isAsking, setAsking] = useState(false);
  const saving = useSaving();

  function finishDeleting() {
    setAsking(false);
    notify({ message: t("toast.deleted"), subject: repair.title });
    onDeleted();
  }

  return (
    <>
      <Button
        testID="delete"
        kind="danger"
        label={t("action.delete")}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          question="delete"
          subject={repair.title}
          saving={saving}
          onConfirm={() => saving.run(() => remove(repair.id), finishDeleting)}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
