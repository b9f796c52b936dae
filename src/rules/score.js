export function countByStatus(repairs) {
  const counts = { open: 0, in_progress: 0, done: 0 };
  for (const { status } of repairs) counts[status] += 1;
  return counts;
}

/** The Home Repair Score, halves rounded up; null while there are no repairs. */
export function scoreOf({ open, in_progress: inProgress, done }, decimals = 0) {
  const total = open + inProgress + done;
  if (total === 0) return null;
  // Multiplying first keeps an exact half exact.
  const scale = 10 ** decimals;
  return Math.round((100 * scale * (done + 0.5 * inProgress)) / total) / scale;
}

const MAX_DECIMALS = 4;

/** The score before and after one repair changes status, with the fewest decimals that differ. */
export function scoreChange(counts, fromStatus, toStatus) {
  const moved = { ...counts };
  moved[fromStatus] -= 1;
  moved[toStatus] += 1;

  let decimals = 0;
  while (decimals < MAX_DECIMALS && scoreOf(counts, decimals) === scoreOf(moved, decimals)) {
    decimals += 1;
  }
  return {
    from: scoreOf(counts, decimals).toFixed(decimals),
    to: scoreOf(moved, decimals).toFixed(decimals),
  };
}
