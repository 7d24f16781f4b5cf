import maxBy from 'lodash/maxBy';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';

import { endRun } from '../workouts/workoutEngine';
import { getBestPaceRpm } from './pace';
import { isCountedRep, isTappedRep } from './session';

function getRomScore(reps) {
  const attempts = reps.filter((rep) => !isTappedRep(rep));
  if (attempts.length === 0) return null;
  const countedCount = attempts.filter(isCountedRep).length;
  // Rounding must not turn 299 of 300 into a perfect score.
  const maxScore = countedCount === attempts.length ? 100 : 99;
  return Math.min(Math.round((countedCount / attempts.length) * 100), maxScore);
}

/** Returns the Session of a run. A run that is not finished is ended where it stands. */
export function createSession(run) {
  const { id, startedAt, day, workout, elapsedMs, wasPaused, completed, sets, reps } = endRun(run);
  const totalReps = sumBy(sets, 'reps');
  const workSec = sumBy(sets, 'durationSec');
  return {
    id,
    type: workout.type,
    name: workout.name,
    workoutRefId: workout.workoutRefId,
    startedAt,
    day,
    durationSec: Math.floor(elapsedMs / 1000),
    totalReps,
    maxSetReps: maxBy(sets, 'reps')?.reps ?? 0,
    avgPaceRpm: workSec > 0 ? round((totalReps / workSec) * 60, 1) : 0,
    bestPaceRpm: getBestPaceRpm(reps),
    romScore: getRomScore(reps),
    verified: !reps.some(isTappedRep),
    wasPaused,
    completed,
    imported: false,
    synced: false,
    sets,
    reps,
  };
}
