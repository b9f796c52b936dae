import { totalOf } from "./money";
import { isActive, isDone, isOverdue } from "./repair";

export const inRoom = (repairs, room) => repairs.filter((repair) => repair.room === room);

function stateOf(active, today) {
  if (active.length === 0) return "clear";
  const isPressing = (repair) => repair.priority === "high" || isOverdue(repair, today);
  return active.some(isPressing) ? "attention" : "in_progress";
}

/** The figures for one room's repairs. Completion is a whole percentage, or null with none. */
export function summarizeRoom(repairs, today) {
  const active = repairs.filter(isActive);
  const done = repairs.filter(isDone);
  return {
    state: stateOf(active, today),
    openCount: active.length,
    completion: repairs.length === 0 ? null : Math.round((100 * done.length) / repairs.length),
    estimated: totalOf(active, "estimatedCost"),
    spent: totalOf(done, "finalCost"),
  };
}
