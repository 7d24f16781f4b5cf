export const PERIODS = ['week', 'month', 'all'];
export const DAY_MS = 24 * 60 * 60 * 1000;

const WEEK_MS = 7 * DAY_MS;

function getWeekStart(timeMs) {
  const daysSinceMonday = (new Date(timeMs).getUTCDay() + 6) % 7;
  return (Math.floor(timeMs / DAY_MS) - daysSinceMonday) * DAY_MS;
}

function getWeekKey(timeMs) {
  // An ISO 8601 week belongs to the year of its Thursday.
  const thursdayMs = getWeekStart(timeMs) + 3 * DAY_MS;
  const year = new Date(thursdayMs).getUTCFullYear();
  const week = Math.floor((thursdayMs - Date.UTC(year, 0, 1)) / WEEK_MS) + 1;
  return `${year}-W${String(week).padStart(2, '0')}`;
}

/** Returns the key of the UTC period that contains `timeMs`: `2027-W01`, `2027-01` or `all`. */
export function getPeriodKey(period, timeMs) {
  if (period === 'week') return getWeekKey(timeMs);
  if (period === 'month') return new Date(timeMs).toISOString().slice(0, 7);
  return 'all';
}

/** Returns the exclusive end of the UTC period that contains `timeMs`, or Infinity for `all`. */
export function getPeriodEnd(period, timeMs) {
  const date = new Date(timeMs);
  if (period === 'week') return getWeekStart(timeMs) + WEEK_MS;
  if (period === 'month') return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 1);
  return Infinity;
}
