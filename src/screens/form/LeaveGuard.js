import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import ConfirmDialog from "../../components/Common/ConfirmDialog";

/**
 * Asks before a changed form is left, by Cancel, Android's back or the iOS swipe. `isSettledRef`
 * is a ref because state set in the same tick as leaving would not lift the guard in time.
 */
export default function LeaveGuard({ isDirty, isBusy, isSettledRef }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(isDirty || isBusy, ({ data }) => {
    if (isSettledRef.current) navigation.dispatch(data.action);
    else if (!isBusy) setHeldAction(data.action);
  });

  function discard() {
    setHeldAction(null);
    navigation.dispatch(heldAction);
  }

  return (
    heldAction && (
      <ConfirmDialog question="discard" onConfirm={discard} onCancel={() => setHeldAction(null)} />
    )
  );
}
