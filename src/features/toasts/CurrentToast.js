import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import Toast from "../../components/Common/Toast";
import { hideToastSoon, useToast } from "../../store/useToast";

/** Whether a toast can be shown on the screen of the repair with `id`. */
export const suitsRepair = (toast, id) => !toast.repair || toast.repair.id === id;

export default function CurrentToast({ accepts = () => true, isBesideButton }) {
  const isShown = useIsFocused();
  const toast = useToast((state) =>
    isShown && state.toast && accepts(state.toast) ? state.toast : null,
  );

  useEffect(() => {
    if (toast?.isError) hideToastSoon(toast);
  }, [toast]);

  return toast && <Toast {...toast} isBesideButton={isBesideButton} />;
}
