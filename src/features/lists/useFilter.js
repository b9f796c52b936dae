import { useState } from "react";

import { useJustAddedId } from "../page/screenState";

/** State that narrows a list. It goes back to `everything`, so as not to hide a new repair. */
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
