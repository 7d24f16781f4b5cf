import { MAX_TEST_REPS } from '@upcurl/functions/shared/leaderboard';
import { getPeriodKey } from '@upcurl/functions/shared/periods';

import { isUnpausedMaxTest } from '../sessions/session';
import { isMaxTest } from '../workouts/workout';

// A mate's one rankUp links to the first board that is written, so the longest period goes first.
const PERIODS_IN_UPLOAD_ORDER = ['all', 'month', 'week'];

export const isPlausibleSession = (session) =>
  !isMaxTest(session) || session.maxSetReps <= MAX_TEST_REPS;

function getMetricValues(session) {
  if (!session.verified || session.imported) return [];
  return [
    { metric: 'maxReps', value: isUnpausedMaxTest(session) ? session.maxSetReps : 0 },
    { metric: 'totalReps', value: session.type === 'assessment' ? 0 : session.totalReps },
  ].filter(({ value }) => value > 0);
}

export const isRankableSession = (session) => getMetricValues(session).length > 0;

/** Returns what `session` contributes to each board of the periods in which it started. */
export function getSessionResults(session) {
  return getMetricValues(session).flatMap(({ metric, value }) =>
    PERIODS_IN_UPLOAD_ORDER.map((period) => ({
      metric,
      period,
      periodKey: getPeriodKey(period, session.startedAt),
      value,
      sessionId: session.id,
    })),
  );
}

function getRaisedMax(storedEntry, value) {
  return value > (storedEntry?.value ?? 0) ? { value } : null;
}

function getRaisedTotal(storedEntry, subtotal, installId) {
  const increase = subtotal - (storedEntry?.subtotals[installId] ?? 0);
  if (increase <= 0) return null;
  return {
    value: (storedEntry?.value ?? 0) + increase,
    subtotals: { ...storedEntry?.subtotals, [installId]: subtotal },
    lastInstallId: installId,
  };
}

/**
 * Returns the leaderboard entry to write, or null when `storedEntry` already holds `result`.
 * For a total, `result.value` is the install's whole subtotal, so a resend adds nothing.
 */
export function buildNextEntry({ userId, installId, profile, result, storedEntry }) {
  const { metric, period, periodKey, value, sessionId } = result;
  const raisedFields =
    metric === 'maxReps'
      ? getRaisedMax(storedEntry, value)
      : getRaisedTotal(storedEntry, value, installId);
  if (!raisedFields) return null;

  const { displayName, country, level } = profile;
  const board = { metric, period, periodKey };
  return {
    userId,
    displayName,
    country,
    level,
    ...board,
    ...raisedFields,
    lastSessionId: sessionId,
  };
}
