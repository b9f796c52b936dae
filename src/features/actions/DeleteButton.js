import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import Button from "../../components/Common/Button";
import ConfirmDialog from "../../components/Common/ConfirmDialog";
import { t } from "../../i18n";
import { useRepairStore } from "../../store/useRepairStore";
import useSaving from "../forms/useSaving";
import { notify } from "../toasts/notify";

// The dialog owns its attempt, so an error goes when it closes.
function DeleteDialog({ repair, onDeleted, onClose }) {
  const saving = useSaving();
  const remove = () => useRepairStore.getState().remove(repair.id);

  return (
    <ConfirmDialog
      question="delete"
      subject={repair.title}
      saving={saving}
      onConfirm={() => saving.run(remove, onDeleted)}
      onCancel={onClose}
    />
  );
}

/** Asks, deletes, and then leaves every screen of that repair. */
export default function DeleteButton({ repair, onLeaving }) {
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);

  function leave() {
    setAsking(false);
    notify({ message: t("toast.deleted"), repair });
    onLeaving?.();
    const { routes } = navigation.getState();
    navigation.pop(routes.filter(({ params }) => params?.id === repair.id).length);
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
        <DeleteDialog repair={repair} onDeleted={leave} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
