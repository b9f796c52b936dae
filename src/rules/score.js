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

const DECIMALS = [0, 1, 2, 3, 4, 5, 6];

/**
 * The score before and after one repair changes status, with the fewest decimals that differ. A
 * new repair comes from no status, and the very first one from no score.
 */
export function scoreChange(counts, fromStatus, toStatus) {
  const moved = { ...counts, [toStatus]: counts[toStatus] + 1 };
  if (fromStatus) moved[fromStatus] -= 1;

  const differs = (places) => scoreOf(counts, places) !== scoreOf(moved, places);
  const decimals = DECIMALS.find(differs) ?? 0;
  return {
    from: scoreOf(counts, decimals)?.toFixed(decimals) ?? null,
    to: scoreOf(moved, decimals).toFixed(decimals),
  };
}
