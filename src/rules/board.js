import { isOverdue, ROOMS } from "./repair";
import { sectionsOf } from "./sections";

export const BOARD_FILTERS = ["all", "high", "medium", "low", "overdue"];

function passes(filter, repair, today) {
  if (filter === "all") return true;
  return filter === "overdue" ? isOverdue(repair, today) : repair.priority === filter;
}

export function boardSections(plan, filter, today) {
  const shown = plan.filter((repair) => passes(filter, repair, today));
  return sectionsOf(shown, ROOMS, (repair) => repair.room);
}
