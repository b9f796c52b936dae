import { announce } from "../../components/Common/announce";
import i18n from "../../i18n";
import { showToast } from "../../store/useToast";

/** Shows a toast, and has a screen reader say it. */
export function notify(toast) {
  showToast(toast);
  const score = toast.score && i18n.t("score.spokenChange", toast.score);
  announce([toast.message, toast.subject, score].filter(Boolean).join(". "));
}

export const notifyProblem = (problem, toast) =>
  notify({ ...toast, message: i18n.t(`problem.${problem}`), isError: true });
