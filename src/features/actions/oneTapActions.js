// The moves that act at once and stay on the screen.
import { t } from "../../i18n";
import { useRepairStore } from "../../store/useRepairStore";
import { notify, notifyProblem } from "../toasts/notify";

function report({ problem, after, score }, message, { onUndo, onRetry } = {}) {
  // "Out of date" here is a second tap, and the screen already shows the move.
  if (problem === "outOfDate") return;
  if (problem) notifyProblem(problem, { onUndo: onRetry });
  else notify({ message, subject: after.title, score, onUndo });
}

export async function startWork({ id }) {
  report(await useRepairStore.getState().start(id), t("toast.started"));
}

async function undoReopen(done) {
  const { id, finalCost, completedAt } = done;
  const outcome = await useRepairStore.getState().markDone(id, { finalCost, completedAt });
  // The toast holds the only copy of the cost, so a failure keeps its Undo.
  report(outcome, t("toast.restored"), { onRetry: () => undoReopen(done) });
}

export async function reopenWork({ id }) {
  const outcome = await useRepairStore.getState().reopen(id);
  report(outcome, t("toast.reopened"), { onUndo: () => undoReopen(outcome.before) });
}
