export const METRICS = ['maxReps', 'totalReps'];

// firestore.rules repeats these limits, and the rules tests hold the two equal.
export const MAX_TEST_REPS = 200;
export const MAX_DAILY_REPS = 10_000;

export function getEntryId({ userId, metric, periodKey }) {
  return `${userId}_${metric}_${periodKey}`;
}
