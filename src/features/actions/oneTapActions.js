// The changes that act at once, and answer with a toast.
import { t } from "../../i18n";
import { useRepairStore } from "../../store/useRepairStore";
import { notify, notifyProblem, withCostOf } from "../toasts/notify";

// A second tap during a slow write is dropped, not reported as a repair that has changed.
const underWay = new Set();

async function run(action, repair, argument, { toastFor, onRetry }) {
  const name = `${action} ${repair.id}`;
  if (underWay.has(name)) return;

  underWay.add(name);
  const outcome = await useRepairStore.getState()[action](argument);
  underWay.delete(name);

  const { problem, after, score } = outcome;
  if (!problem) notify({ repair: after, score, ...toastFor(outcome) });
  else notifyProblem(problem, { repair, onUndo: problem === "outOfDate" ? undefined : onRetry });
}

/** A toast's Undo for the change that had this `outcome`. After a failure it is offered again. */
export const undoOf = (outcome, message) =>
  function undo() {
    run("undo", outcome.after, outcome, { toastFor: () => ({ message }), onRetry: undo });
  };

export const start = (repair) =>
  run("start", repair, repair.id, { toastFor: () => ({ message: t("toast.started") }) });

export const reopen = (repair) =>
  run("reopen", repair, repair.id, {
    toastFor: (outcome) => ({
      message: withCostOf(outcome.before, "toast.reopened"),
      onUndo: undoOf(outcome, t("toast.restored")),
    }),
  });

export const putBack = (repair) =>
  run("putBack", repair, repair.id, { toastFor: () => ({ message: t("toast.restored") }) });
