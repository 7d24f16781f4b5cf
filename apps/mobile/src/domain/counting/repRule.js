import clamp from 'lodash/clamp';

import { MIN_REP_CONFIDENCE } from './bodyMeasurement';
import { measureRepDurationMs } from './repDuration';

export const UP_ANGLE_DEG = 70;
export const DOWN_ANGLE_DEG = 150;
export const MIN_REP_DURATION_MS = 600;
export const MAX_REP_DURATION_MS = 6000;

const MIN_UP_RISE_DEG = 42;
const MAX_DOWN_RISE_DEG = 18;
const MAX_DOWN_RISE_AT_DOWN_ANGLE_DEG = 30;

// Above breathing and lifting the head, and below a low crunch.
const MIN_ATTEMPT_LIFT_DEG = 12;
const MIN_ATTEMPT_HIP_FLEXION_DEG = 8;
const MIN_ATTEMPT_SAMPLE_COUNT = 2;
const RETURN_FRACTION = 0.4;

/**
 * A Body with the torso's rise above the floor line, and its lift since the movement began.
 * A movement is a list of samples that starts on the floor.
 *
 * @typedef {import('./bodyMeasurement').Body & { riseDeg: number, liftDeg: number }} Sample
 */

export function isDown({ hipAngleDeg }, riseDeg) {
  if (hipAngleDeg >= DOWN_ANGLE_DEG) return riseDeg <= MAX_DOWN_RISE_AT_DOWN_ANGLE_DEG;
  return hipAngleDeg > UP_ANGLE_DEG && riseDeg <= MAX_DOWN_RISE_DEG;
}

// The rise rules out closing the angle with the legs.
const isUp = ({ hipAngleDeg, riseDeg }) =>
  Math.round(hipAngleDeg) <= UP_ANGLE_DEG && riseDeg >= MIN_UP_RISE_DEG;

/** Whether the torso has curled up off the floor, which a turned phone or a push-up does not do. */
export function hasLeftFloor(movement) {
  const maxHipAngleDeg = Math.min(
    DOWN_ANGLE_DEG,
    movement[0].hipAngleDeg - MIN_ATTEMPT_HIP_FLEXION_DEG,
  );
  const raisedSamples = movement.filter(
    ({ liftDeg, hipAngleDeg }) => liftDeg >= MIN_ATTEMPT_LIFT_DEG && hipAngleDeg <= maxHipAngleDeg,
  );
  return raisedSamples.length >= MIN_ATTEMPT_SAMPLE_COUNT;
}

export function hasReturned(movement) {
  const last = movement.at(-1);
  const peakLiftDeg = Math.max(...movement.map(({ liftDeg }) => liftDeg));
  return isDown(last, last.riseDeg) && last.liftDeg <= RETURN_FRACTION * peakLiftDeg;
}

/** Returns the last sample's progress from the floor (0) to the up position (1). */
export function getDepth(movement) {
  const last = movement.at(-1);
  if (isUp(last)) return 1;
  const startAngleDeg = movement[0].hipAngleDeg;
  const angleProgress = (startAngleDeg - last.hipAngleDeg) / (startAngleDeg - UP_ANGLE_DEG);
  return clamp(Math.min(angleProgress, last.riseDeg / MIN_UP_RISE_DEG), 0, 1);
}

function getRefusalReason(depthOk, durationMs) {
  if (!depthOk) return 'shallow';
  if (durationMs < MIN_REP_DURATION_MS) return 'tooFast';
  return durationMs > MAX_REP_DURATION_MS ? 'tooSlow' : null;
}

/** Returns the RepEvent of a finished movement, or null if it was never seen with confidence. */
export function evaluateAttempt(movement) {
  if (!movement.some(({ confidence }) => confidence >= MIN_REP_CONFIDENCE)) return null;
  const durationMs = measureRepDurationMs(movement);
  const depthOk = movement.some(isUp);
  return {
    t: Math.round(movement.at(-1).timestampMs),
    durationMs,
    depthOk,
    minAngleDeg: Math.round(Math.min(...movement.map(({ hipAngleDeg }) => hipAngleDeg))),
    refusalReason: getRefusalReason(depthOk, durationMs),
  };
}
