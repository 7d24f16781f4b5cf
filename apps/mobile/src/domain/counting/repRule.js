import clamp from 'lodash/clamp';
import meanBy from 'lodash/meanBy';

import { MIN_REP_CONFIDENCE } from './bodyMeasurement';
import { measureRepDurationMs } from './repDuration';

const UP_ANGLE_DEG = 70;
const DOWN_ANGLE_DEG = 150;
const MIN_REP_DURATION_MS = 600;
export const MAX_REP_DURATION_MS = 6000;

const MIN_UP_RISE_DEG = 42;
const MAX_DOWN_RISE_DEG = 18;
const MAX_DOWN_RISE_AT_DOWN_ANGLE_DEG = 30;

// Above breathing and lifting the head, and below a low crunch.
const MIN_ATTEMPT_LIFT_DEG = 12;
const MIN_ATTEMPT_HIP_FLEXION_DEG = 8;
const MIN_ATTEMPT_SAMPLE_COUNT = 2;
const RETURN_FRACTION = 0.4;

const MIN_USABLE_POSE_FRACTION = 0.5;
const MAX_MEAN_SHOULDER_SPREAD = 0.8;

/**
 * A movement is a list of samples that starts on the floor. A sample has the fields of a Body, and:
 *
 * @typedef {object} Sample
 * @property {number} poseIndex Counts every pose, usable or not.
 * @property {number} riseDeg The torso's angle above the floor line.
 * @property {number} liftDeg The rise gained since the movement began.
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

// In a view that cannot be counted, a few stray poses pass as usable and can resemble a rep.
function meetsTrackingThresholds(movement) {
  const poseCount = movement.at(-1).poseIndex - movement[0].poseIndex + 1;
  return (
    movement.length >= MIN_USABLE_POSE_FRACTION * poseCount &&
    movement.some(({ confidence }) => confidence >= MIN_REP_CONFIDENCE) &&
    meanBy(movement, 'shoulderSpread') <= MAX_MEAN_SHOULDER_SPREAD
  );
}

/** Returns the RepEvent of a finished movement, or null below the tracking thresholds. */
export function evaluateAttempt(movement) {
  if (!meetsTrackingThresholds(movement)) return null;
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
