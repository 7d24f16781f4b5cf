import max from 'lodash/max';
import sortedLastIndex from 'lodash/sortedLastIndex';
import takeRightWhile from 'lodash/takeRightWhile';

import { isCountedRep } from './session';

const PACE_WINDOW_MS = 30_000;
const WINDOWS_PER_MINUTE = 60_000 / PACE_WINDOW_MS;

export const listCountedRepTimes = (reps) => reps.filter(isCountedRep).map(({ t }) => t);

/** Returns how many of the ascending `repTimes` are at or before `timeMs`. */
export const countRepsUntil = (repTimes, timeMs) => sortedLastIndex(repTimes, timeMs);

/** Returns reps a minute: the counted reps of the 30 s before `elapsedMs`, doubled. */
export function getCurrentPaceRpm(reps, elapsedMs) {
  const recentReps = takeRightWhile(reps, ({ t }) => t > elapsedMs - PACE_WINDOW_MS);
  return recentReps.filter(isCountedRep).length * WINDOWS_PER_MINUTE;
}

/** Returns the highest value that `getCurrentPaceRpm` reached. */
export function getBestPaceRpm(reps) {
  const repTimes = listCountedRepTimes(reps);
  const windowCounts = repTimes.map(
    (timeMs, index) => index + 1 - countRepsUntil(repTimes, timeMs - PACE_WINDOW_MS),
  );
  return (max(windowCounts) ?? 0) * WINDOWS_PER_MINUTE;
}
