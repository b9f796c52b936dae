import { useState } from "react";

import { useJustAddedId } from "../page/screenState";

/** State that narrows a list. It goes back to `everything` when a repair is added, which it could hide. */
export default function useFilter(everything) {
  const addedId = useJustAddedId();
  const [filter, setFilter] = useState(everything);
  const [liftedFor, setLiftedFor] = useState(null);

  if (addedId !== null && addedId !== liftedFor) {
    setLiftedFor(addedId);
    setFilter(everything);
  }
  return [filter, setFilter];
}
