import { createContext, use, useState } from "react";

import MarkDoneSheet from "./MarkDoneSheet";

const OpenSheet = createContext(null);

/** Draws the sheet over a screen, which is not redrawn when it opens. */
export function MarkDoneProvider({ children }) {
  const [sheet, setSheet] = useState(null);
  return (
    <OpenSheet value={setSheet}>
      {children}
      {sheet && <MarkDoneSheet {...sheet} onClose={() => setSheet(null)} />}
    </OpenSheet>
  );
}

/** Gives the function that opens the sheet for `{ repair, onDone }`. */
export const useMarkDone = () => use(OpenSheet);
