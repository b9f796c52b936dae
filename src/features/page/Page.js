import { useNavigation } from "@react-navigation/native";

import FloatingButton from "../../components/Common/FloatingButton";
import ScreenFrame from "../../components/Common/ScreenFrame";
import CurrentToast from "../toasts/CurrentToast";

/** A screen of the stack, with its back button, the toast and, with `canAdd`, the + button. */
export default function Page({ canAdd, children, ...frame }) {
  const navigation = useNavigation();

  return (
    <ScreenFrame onBack={frame.name === "home" ? undefined : navigation.goBack} {...frame}>
      {children}
      <CurrentToast isBesideButton={canAdd} />
      {canAdd && <FloatingButton onPress={() => navigation.navigate("Form")} />}
    </ScreenFrame>
  );
}
