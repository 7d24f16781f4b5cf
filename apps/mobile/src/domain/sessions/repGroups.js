import chunk from 'lodash/chunk';
import meanBy from 'lodash/meanBy';

import { isCountedRep, isTappedRep } from './session';

const STRAIGHT_BODY_DEG = 180;

/** `depthDeg` is the mean bend at the hip, or null if every rep was tapped. */
export function summarizeReps(reps) {
  const cameraReps = reps.filter((rep) => !isTappedRep(rep));
  return {
    attemptCount: reps.length,
    countedCount: reps.filter(isCountedRep).length,
    durationSec: meanBy(reps, 'durationMs') / 1000,
    depthDeg: cameraReps.length > 0 ? STRAIGHT_BODY_DEG - meanBy(cameraReps, 'minAngleDeg') : null,
  };
}

/** Summarizes consecutive attempts in at most `maxGroupCount` groups. `firstNumber` starts at 1. */
export function groupReps(reps, maxGroupCount) {
  const groupSize = Math.ceil(reps.length / maxGroupCount);
  return chunk(reps, groupSize).map((group, index) => ({
    ...summarizeReps(group),
    firstNumber: index * groupSize + 1,
  }));
}
