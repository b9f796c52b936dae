import { useIsFocused } from "@react-navigation/native";

import Toast from "../../components/Common/Toast";
import { useToast } from "../../store/useToast";

export default function CurrentToast({ isBesideButton }) {
  const isShown = useIsFocused();
  const toast = useToast((state) => (isShown ? state.toast : null));
  return toast && <Toast {...toast} isBesideButton={isBesideButton} />;
}
