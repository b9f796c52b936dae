import { useState } from "react";

import MarkDoneSheet from "./MarkDoneSheet";

/** Gives the sheet for a screen to draw, and the function that opens it for a repair. */
export default function useMarkDoneSheet(onDone) {
  const [repair, setRepair] = useState(null);
  const sheet = repair && (
    <MarkDoneSheet repair={repair} onClose={() => setRepair(null)} onDone={onDone} />
  );
  return [sheet, setRepair];
}
