import { expect, test } from 'vitest';

import { KEYPOINT } from '../../domain/counting/keypoints';
import { INPUT_WIDTH } from './modelSpec';
import { createTrackingState, selectCrop, updateTracking } from './tracking';

const FRAME_WIDTH = 384;
const FRAME_HEIGHT = 216;

function createKeypoints({ shoulder, hip, knee }, score = 0.8) {
  return Object.keys(KEYPOINT).flatMap((name) => {
    if (name.endsWith('Hip')) return [...hip, score];
    return [...(name.endsWith('Knee') ? knee : shoulder), score];
  });
}

const LYING_JOINTS = { shoulder: [90, 150], hip: [150, 150], knee: [180, 115] };
const LYING = createKeypoints(LYING_JOINTS);
const SITTING = createKeypoints({ ...LYING_JOINTS, shoulder: [150, 90] });
const STANDING = createKeypoints({ shoulder: [200, 30], hip: [200, 90], knee: [200, 135] });
const LOW_CONFIDENCE = createKeypoints(LYING_JOINTS, 0.05);

/** Returns the state after `[timestampMs, keypoints]` detections. */
function trackDetections(...detections) {
  return detections.reduce(
    (state, [timestampMs, keypoints]) =>
      updateTracking(state, keypoints, selectCrop(state, FRAME_WIDTH, FRAME_HEIGHT), timestampMs),
    createTrackingState(),
  );
}

test('the first crop is the whole frame', () => {
  const { left, scale } = selectCrop(createTrackingState(), FRAME_WIDTH, FRAME_HEIGHT);
  expect([left, scale * INPUT_WIDTH]).toEqual([0, FRAME_WIDTH]);
});

test('the crop centres on the hips of a person on the floor', () => {
  const { left, scale } = selectCrop(trackDetections([0, LYING]), FRAME_WIDTH, FRAME_HEIGHT);
  expect(left + (scale * INPUT_WIDTH) / 2).toBeCloseTo(150);
});

test('a standing person does not pull the crop away', () => {
  expect(trackDetections([0, LYING], [100, STANDING]).target).toMatchObject({ x: 150, y: 150 });
});

test('the target outlasts a short dropout', () => {
  expect(trackDetections([0, LYING], [400, LOW_CONFIDENCE]).target).not.toBeNull();
});

test('a long dropout restarts the search', () => {
  expect(trackDetections([0, LYING], [1000, LOW_CONFIDENCE])).toEqual(createTrackingState());
});

test('a person who only sits is released, so that a search can find the athlete', () => {
  expect(trackDetections([0, SITTING], [11_000, SITTING])).toEqual(createTrackingState());
});
