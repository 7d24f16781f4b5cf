import maxBy from 'lodash/maxBy';

import { formatCount, formatNumber } from '../../utils/format';
import { isUnpausedMaxTest, selectTrainingSessions } from '../sessions/session';
import { listActiveDays } from './activeDays';
import { memoizeByReference } from './memoizeByReference';

/** Returns `{ value, session }` for the highest value above 0. The earliest session keeps a tie. */
function findBestSession(sessions, getValue) {
  let best = null;
  for (const session of sessions) {
    const value = getValue(session);
    const isEarlierTie = value === best?.value && session.startedAt < best.session.startedAt;
    if (value > (best?.value ?? 0) || isEarlierTie) best = { value, session };
  }
  return best;
}

/** Returns `{ value, session }` for the highest `field`, with the last session of that day. */
function findBestDay(summaries, field) {
  const bestDay = maxBy(listActiveDays(summaries), field);
  return bestDay && { value: bestDay[field], session: maxBy(bestDay.sessions, 'startedAt') };
}

const findBestTestResult = (summaries) =>
  findBestSession(summaries.filter(isUnpausedMaxTest), ({ totalReps }) => totalReps);

const formatReps = (value) => formatCount(value, 'rep');

const BEST_KINDS = {
  maxTest: { label: '60-second test', formatValue: formatReps, findBest: findBestTestResult },
  set: {
    label: 'Best set',
    formatValue: formatReps,
    findBest: (summaries) => findBestSession(summaries, ({ maxSetReps }) => maxSetReps),
  },
  workout: {
    label: 'Best workout',
    formatValue: formatReps,
    findBest: (summaries) =>
      findBestSession(selectTrainingSessions(summaries), ({ totalReps }) => totalReps),
  },
  day: {
    label: 'Best day',
    formatValue: formatReps,
    findBest: (summaries) => findBestDay(summaries, 'totalReps'),
  },
  pace: {
    label: 'Fastest pace',
    formatValue: (value) => `${formatNumber(value)} reps/min`,
    // Taps are not timed like reps: a user may enter a whole set afterwards.
    findBest: (summaries) =>
      findBestSession(summaries, ({ verified, bestPaceRpm }) =>
        verified ? Math.round(bestPaceRpm) : 0,
      ),
  },
  streak: {
    label: 'Longest streak',
    formatValue: (value) => formatCount(value, 'day'),
    findBest: (summaries) => findBestDay(summaries, 'streakLength'),
  },
};

/** Returns the bests that exist, each as `{ kind, label, value, valueText, session }`. */
export const getPersonalBests = memoizeByReference((summaries) =>
  Object.entries(BEST_KINDS).flatMap(([kind, { label, formatValue, findBest }]) => {
    const best = findBest(summaries);
    return best?.value > 0 ? { kind, label, valueText: formatValue(best.value), ...best } : [];
  }),
);

/**
 * Returns the bests that `session` raises, each with its `previousValue`. A first result beats nothing
 * and is not listed. `summaries` may already contain the session.
 */
export function listNewBests(summaries, session) {
  const otherSummaries = summaries.filter(({ id }) => id !== session.id);
  const previousBests = getPersonalBests(otherSummaries);
  return getPersonalBests([session, ...otherSummaries]).flatMap((best) => {
    const previousBest = previousBests.find(({ kind }) => kind === best.kind);
    const isRaised = previousBest && best.value > previousBest.value;
    return isRaised ? { ...best, previousValue: previousBest.value } : [];
  });
}

/** Returns the summary of the best unpaused 60-second test or assessment, or null. */
export const findBestMaxTest = (summaries) => findBestTestResult(summaries)?.session ?? null;
