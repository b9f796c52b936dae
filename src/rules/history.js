import { lightFormat } from "date-fns/lightFormat";
import { startOfMonth } from "date-fns/startOfMonth";
import { subMonths } from "date-fns/subMonths";

import { toDate } from "./dates";
import { averageOf, differenceOf, totalOf } from "./money";
import { isDone } from "./repair";
import { withoutCaseOrSpacing } from "./text";

const toMonth = (date) => lightFormat(date, "yyyy-MM");

export const spentOn = (done) => totalOf(done, "finalCost");

/** The done repairs, newest first. Of two with one moment, the later entered comes first. */
export function inHistoryOrder(repairs) {
  return repairs
    .filter(isDone)
    .map((repair) => ({ repair, time: Date.parse(repair.completedAt) }))
    .sort((a, b) => a.time - b.time)
    .reverse()
    .map(({ repair }) => repair);
}

/** Splits a history into local months: `{ key: "yyyy-MM", data, count, spent }`. */
export function monthSections(history) {
  const months = [];
  let monthStart = Infinity;
  for (const repair of history) {
    const time = Date.parse(repair.completedAt);
    if (time < monthStart) {
      monthStart = startOfMonth(time).getTime();
      months.push({ key: toMonth(monthStart), data: [] });
    }
    months.at(-1).data.push(repair);
  }
  return months.map(({ key, data }) => ({ key, data, count: data.length, spent: spentOn(data) }));
}

function mostActiveRoom(history) {
  // Rooms enter the map newest first, so the first to hold the top count wins a tie.
  const counts = new Map();
  for (const { room } of history) counts.set(room, (counts.get(room) ?? 0) + 1);
  const most = Math.max(...counts.values());
  return [...counts.keys()].find((room) => counts.get(room) === most) ?? null;
}

export function summarizeHistory(history) {
  const total = spentOn(history);
  return { total, average: averageOf(total, history.length), room: mostActiveRoom(history) };
}

/** Spending in this month and the eleven before it, oldest first. */
export function lastTwelveMonths(months, today) {
  const thisMonth = startOfMonth(toDate(today));
  return Array.from({ length: 12 }, (_, index) => {
    const month = toMonth(subMonths(thisMonth, 11 - index));
    return { month, spent: months.find(({ key }) => key === month)?.spent ?? 0 };
  });
}

/** How far a done repair came over (positive) or under its estimate; null with no estimate. */
export const overEstimate = ({ finalCost, estimatedCost }) =>
  estimatedCost === null ? null : differenceOf(finalCost, estimatedCost);

/** The latest done repair with the same title in the same room, if any. */
export function lastTimeDone(repairs, { title, room }) {
  const wanted = withoutCaseOrSpacing(title);
  const alike = repairs.filter(
    (other) => other.room === room && withoutCaseOrSpacing(other.title) === wanted,
  );
  return inHistoryOrder(alike)[0];
}
