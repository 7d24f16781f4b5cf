// Each interval is a little under a whole number of 30 fps frames, so that jitter in the frames'
// timestamps never delays an inference by one more frame.
const INTERVAL_MS_BY_PHASE = { setup: 190, countdown: 190, work: 90, rest: 490, paused: 490 };
const FAST_WORK_INTERVAL_MS = 56;
const FAST_REP_DURATION_MS = 1200;

/**
 * Returns the least time from one inference to the next.
 *
 * @param {object} workout
 * @param {'setup' | 'countdown' | 'work' | 'rest' | 'paused'} workout.phase
 * @param {number | null} [workout.lastRepDurationMs] Until it is known, reps are taken to be fast.
 */
export function getInferenceIntervalMs({ phase, lastRepDurationMs }) {
  const isFast = lastRepDurationMs == null || lastRepDurationMs < FAST_REP_DURATION_MS;
  return phase === 'work' && isFast ? FAST_WORK_INTERVAL_MS : INTERVAL_MS_BY_PHASE[phase];
}
