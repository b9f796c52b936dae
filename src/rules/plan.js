import { addDays } from "date-fns/addDays";

import { toDate, toDay } from "./dates";
import { isActive, isDone, isOverdue, PRIORITIES } from "./repair";
import { sectionsOf } from "./sections";

const AFTER_EVERY_DAY = "~";
const compareText = (a, b) => (a < b ? -1 : Number(a > b));

// The plan's first three rules as one number: overdue, then priority, then in progress.
const urgencyOf = (repair, today) =>
  100 * isOverdue(repair, today) +
  10 * PRIORITIES.indexOf(repair.priority) +
  (repair.status === "in_progress");

/** The active repairs, the best next step first. */
export function inPlanOrder(repairs, today) {
  return repairs
    .filter(isActive)
    .map((repair) => ({
      repair,
      urgency: urgencyOf(repair, today),
      due: repair.dueDate ?? AFTER_EVERY_DAY,
      created: Date.parse(repair.createdAt),
    }))
    .sort(
      (a, b) =>
        b.urgency - a.urgency ||
        compareText(a.due, b.due) ||
        a.created - b.created ||
        compareText(a.repair.id, b.repair.id),
    )
    .map(({ repair }) => repair);
}

function timelineKeyOf(repair, today, week) {
  if (repair.dueDate === null) return "none";
  if (isOverdue(repair, today)) return "overdue";
  return repair.dueDate <= week.at(-1) ? "week" : "later";
}

export const timelineSections = (plan, today, week) =>
  sectionsOf(plan, ["overdue", "week", "later", "none"], (repair) =>
    timelineKeyOf(repair, today, week),
  );

export const daySections = ({ due, done }) =>
  sectionsOf([...due, ...done], ["due", "done"], (repair) => (isDone(repair) ? "done" : "due"));

/** Each day of the week with the active repairs due and the repairs completed on it. */
export function weeklyRhythm(repairs, plan, week) {
  const from = toDate(week[0]).getTime();
  const until = addDays(toDate(week.at(-1)), 1).getTime();
  const doneThisWeek = repairs.filter((repair) => {
    const time = isDone(repair) ? Date.parse(repair.completedAt) : NaN;
    return time >= from && time < until;
  });

  return week.map((day) => ({
    day,
    due: plan.filter((repair) => repair.dueDate === day),
    done: doneThisWeek.filter((repair) => toDay(repair.completedAt) === day),
  }));
}
