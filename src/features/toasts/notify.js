import { announce } from "../../components/Common/announce";
import { t } from "../../i18n";
import { showToast } from "../../store/useToast";

/** Shows a toast, and has a screen reader say it. */
export function notify(toast) {
  showToast(toast);
  const score = toast.score && t("score.spokenChange", toast.score);
  announce([toast.message, toast.subject, score].filter(Boolean).join(". "));
}

export const notifyProblem = (problem, toast) =>
  notify({ ...toast, message: t(`problem.${problem}`), isError: true });
