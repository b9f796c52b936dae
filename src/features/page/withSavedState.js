import { useIsFocused } from "@react-navigation/native";
import { memo } from "react";
import { shallow, useShallow } from "zustand/shallow";

import { useRepairStore } from "../../store/useRepairStore";
import { useToday } from "../../store/useToday";

const selectSaved = ({ repairs, settings }) => ({
  repairs,
  symbol: settings.currencySymbol,
  weekStart: settings.weekStart,
});

/**
 * Hands a screen `repairs`, `symbol`, `weekStart` and `today`. A hidden screen keeps what it last
 * showed, so it does no work, and its changes play out when it is next seen.
 */
export default function withSavedState(Screen) {
  const HeldScreen = memo(
    function HeldScreen({ screenProps }) {
      return <Screen {...screenProps} />;
    },
    (drawn, next) => !next.isShown || shallow(drawn.screenProps, next.screenProps),
  );

  return function ScreenWithSavedState({ navigation, route }) {
    const isShown = useIsFocused();
    const saved = useRepairStore(useShallow(selectSaved));
    const today = useToday();
    return <HeldScreen isShown={isShown} screenProps={{ ...saved, today, navigation, route }} />;
  };
}
