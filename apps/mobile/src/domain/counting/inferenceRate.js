const INTERVAL_MS_BY_PHASE = { setup: 200, countdown: 200, work: 100, rest: 500, paused: 500 };
const FAST_REP_DURATION_MS = 1200;
const FAST_INTERVAL_MS = 66;

/** Returns the time between inferences for a workout phase. */
export function getInferenceIntervalMs({ phase, lastRepDurationMs }) {
  const isFast = lastRepDurationMs == null || lastRepDurationMs < FAST_REP_DURATION_MS;
  return phase === 'work' && isFast ? FAST_INTERVAL_MS : INTERVAL_MS_BY_PHASE[phase];
}
