import { startTransition, useRef, useState } from "react";

/** Runs a store action that ends a form or dialog: once, however often it is tapped. */
export default function useSaving() {
  // A ref, because two taps can land before a render. After a success it stays locked.
  const isLocked = useRef(false);
  const [status, setStatus] = useState({ isBusy: false, problem: null });

  async function run(action, onSaved) {
    if (isLocked.current) return;
    isLocked.current = true;
    // As a transition, so that the write does not wait for the form to be redrawn.
    startTransition(() => setStatus({ isBusy: true, problem: null }));

    const outcome = await action();
    if (outcome.problem) {
      isLocked.current = false;
      setStatus({ isBusy: false, problem: outcome.problem });
    } else {
      onSaved?.(outcome);
    }
  }

  return { ...status, run };
}
