import * as fc from 'fast-check';

import { KEYPOINT } from '../../../apps/mobile/src/domain/counting/keypoints';
import { getJoints } from '../../../dev/athlete/figure';
import { getPostureAt, getRoutineDurationMs } from '../../../dev/athlete/motion';
import { SCENE_HEIGHT, SCENE_WIDTH } from '../../../dev/athlete/scene';
import { createCountingRun } from './countingRun';

// Room above the scene for a standing figure.
const TOP_MARGIN = 200;
const NEAR_SIDE = { offset: 0, score: 0.8 };
const FAR_SIDE = { offset: 8, score: 0.55 };

// On a 125 px torso this jitters the angles by about 4 degrees, as the model does on real footage.
const JITTER_PX = fc.sample(fc.noBias(fc.integer({ min: -7, max: 7 })), { numRuns: 4999, seed: 1 });

/** Returns `{ name: { x, y, score } }` for every keypoint of a figure. */
function getLandmarks(posture) {
  const joints = getJoints(posture);
  const entries = Object.keys(KEYPOINT).map((name) => {
    const { x, y } = joints[name.replace(/^(left|right)/, '').toLowerCase()] ?? joints.head;
    const { offset, score } = name.startsWith('left') ? FAR_SIDE : NEAR_SIDE;
    return [name, { x, y: y + TOP_MARGIN - offset, score }];
  });
  return Object.fromEntries(entries);
}

/**
 * Plays a routine into the rep counter as landmarks, without the model.
 *
 * @param {object} [options]
 * @param {(landmarks: object, timeMs: number) => object} [options.distort]
 * @param {number} [options.intervalMs] Overrides the app's inference rate.
 * @param {number} [options.jitterSeed] Adds jitter to every coordinate.
 * @param {number} [options.cancelAtMs] When to call `cancelAttempt`.
 */
export function countLandmarks(routine, options = {}) {
  const {
    distort = (landmarks) => landmarks,
    intervalMs,
    jitterSeed,
    cancelAtMs,
    luminance = 0.5,
  } = options;
  const run = createCountingRun();
  let jitterIndex = jitterSeed;
  const addJitter = (value) =>
    jitterSeed === undefined ? value : value + JITTER_PX[jitterIndex++ % JITTER_PX.length];
  let previousMs = 0;

  for (const timestampMs of run.generateInferenceTimes(getRoutineDurationMs(routine), intervalMs)) {
    if (previousMs < cancelAtMs && cancelAtMs <= timestampMs) run.repCounter.cancelAttempt();
    previousMs = timestampMs;
    const landmarks = distort(getLandmarks(getPostureAt(routine, timestampMs)), timestampMs);
    run.addPose({
      timestampMs,
      frameWidth: SCENE_WIDTH,
      frameHeight: SCENE_HEIGHT + TOP_MARGIN,
      luminance,
      keypoints: Object.keys(KEYPOINT)
        .map((name) => landmarks[name])
        .flatMap(({ x, y, score }) => [addJitter(x), addJitter(y), score]),
    });
  }
  return run.getResult();
}
