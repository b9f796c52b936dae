import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import ActiveCard from "./ActiveCard";
import DoneCard from "./DoneCard";
import { isDone } from "../../rules/repair";

/** A list's `renderItem`: the card that fits the repair, which opens its Detail. */
export default function useRepairRow({ today, symbol, showsRoom, onMarkDone }) {
  const navigation = useNavigation();
  const open = useCallback(({ id }) => navigation.navigate("Detail", { id }), [navigation]);

  return useCallback(
    ({ item }) => {
      const card = { repair: item, today, symbol, onOpen: open };
      return isDone(item) ? (
        <DoneCard {...card} />
      ) : (
        <ActiveCard {...card} showsRoom={showsRoom} onMarkDone={onMarkDone} />
      );
    },
    [today, symbol, showsRoom, open, onMarkDone],
  );
}
