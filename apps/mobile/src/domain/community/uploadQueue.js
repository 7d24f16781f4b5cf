import { METRICS } from '@upcurl/functions/shared/leaderboard';
import { getPeriodEnd, PERIODS } from '@upcurl/functions/shared/periods';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import takeRight from 'lodash/takeRight';
import { z } from 'zod';

import { getSessionResults, isPlausibleSession, isRankableSession } from './results';

// Sessions are queued in the order in which they were done, so only a clock that was set back can
// add to an earlier period.
const SENT_SUBTOTALS_PER_PERIOD = 6;

/** One account's uploads from one install. */
export const uploadQueueSchema = z.object({
  installId: z.string(),
  // When the account first signed in on this install.
  linkedAt: z.int(),
  // The sessions that were queued or declined. None of them is ever added again.
  seenSessionIds: z.array(z.string()),
  // The sessions to mark as synced once `results` is empty.
  pendingSessions: z.array(z.object({ id: z.string(), day: z.string() })),
  // At most one for each board. The value of a total is this install's whole subtotal.
  results: z.array(
    z.object({
      metric: z.enum(METRICS),
      period: z.enum(PERIODS),
      periodKey: z.string(),
      value: z.int(),
      sessionId: z.string(),
    }),
  ),
  // This install's latest accepted subtotals, by period and period key. Deleting a session does not
  // lower them.
  sentSubtotals: z.partialRecord(z.enum(PERIODS), z.record(z.string(), z.int())),
  // Refusals since the user last dismissed the notice.
  refusalCount: z.int(),
});

export const createUploadQueue = ({ installId, linkedAt }) => ({
  installId,
  linkedAt,
  seenSessionIds: [],
  pendingSessions: [],
  results: [],
  sentSubtotals: {},
  refusalCount: 0,
});

const getBoardKey = ({ metric, periodKey }) => `${metric}_${periodKey}`;

export function selectUnseenSessions(queue, sessions) {
  const seenIds = new Set(queue.seenSessionIds);
  return sessions.filter((session) => !seenIds.has(session.id) && isRankableSession(session));
}

export function markSessionsSeen(queue, sessions) {
  const unseenIds = selectUnseenSessions(queue, sessions).map(({ id }) => id);
  return { ...queue, seenSessionIds: [...queue.seenSessionIds, ...unseenIds] };
}

function mergeResult(queuedResult, result, sentSubtotals) {
  if (result.metric === 'maxReps') {
    return result.value > (queuedResult?.value ?? 0) ? result : queuedResult;
  }
  const subtotal = queuedResult?.value ?? sentSubtotals[result.period]?.[result.periodKey] ?? 0;
  return { ...result, value: subtotal + result.value };
}

/** Skips periods that ended before `linkedAt`, so years of history upload as six writes. */
function mergeSessionResults({ results, sentSubtotals, linkedAt }, sessions) {
  const resultsByBoard = new Map(results.map((result) => [getBoardKey(result), result]));
  for (const session of sortBy(sessions, 'startedAt')) {
    for (const result of getSessionResults(session)) {
      if (getPeriodEnd(result.period, session.startedAt) <= linkedAt) continue;
      const boardKey = getBoardKey(result);
      resultsByBoard.set(
        boardKey,
        mergeResult(resultsByBoard.get(boardKey), result, sentSubtotals),
      );
    }
  }
  return [...resultsByBoard.values()];
}

/** An implausible session is refused here, before it can merge with valid results. */
export function enqueueSessions(queue, sessions) {
  const [plausibleSessions, implausibleSessions] = partition(
    selectUnseenSessions(queue, sessions),
    isPlausibleSession,
  );
  return {
    ...markSessionsSeen(queue, sessions),
    pendingSessions: [
      ...queue.pendingSessions,
      ...plausibleSessions.map(({ id, day }) => ({ id, day })),
    ],
    results: mergeSessionResults(queue, plausibleSessions),
    refusalCount: queue.refusalCount + implausibleSessions.length,
  };
}

/** Keeps a result that a newer session raised while `sentResult` was in flight. */
function removeResult(results, sentResult) {
  return results.filter(
    (result) => getBoardKey(result) !== getBoardKey(sentResult) || result.value > sentResult.value,
  );
}

function addSentSubtotal(sentSubtotals, { metric, period, periodKey, value }) {
  if (metric !== 'totalReps') return sentSubtotals;
  const otherEntries = Object.entries(sentSubtotals[period] ?? {}).filter(
    ([key]) => key !== periodKey,
  );
  const latestEntries = takeRight(
    sortBy(otherEntries, ([key]) => key),
    SENT_SUBTOTALS_PER_PERIOD - 1,
  );
  return {
    ...sentSubtotals,
    [period]: { ...Object.fromEntries(latestEntries), [periodKey]: value },
  };
}

export function recordAcceptance(queue, result) {
  return {
    ...queue,
    results: removeResult(queue.results, result),
    sentSubtotals: addSentSubtotal(queue.sentSubtotals, result),
  };
}

export function recordRefusal(queue, result) {
  return {
    ...queue,
    results: removeResult(queue.results, result),
    pendingSessions: queue.pendingSessions.filter(({ id }) => id !== result.sessionId),
    refusalCount: queue.refusalCount + 1,
  };
}
