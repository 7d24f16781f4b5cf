import { expect, test } from 'vitest';

import { KEYPOINT } from '../../domain/counting/keypoints';
import { buildEdgePath, buildJointPath } from './skeletonPaths';

const TRIPLES = { leftHip: [10, 20, 0.9], leftKnee: [30, 40, 0.9], leftAnkle: [50, 60, 0.1] };
const KEYPOINTS = Object.keys(KEYPOINT).flatMap((name) => TRIPLES[name] ?? [0, 0, 0]);

test('draws an edge only between two visible keypoints', () => {
  expect(buildEdgePath(KEYPOINTS)).toBe('M10.0 20.0L30.0 40.0');
});

test('draws a dot on each visible keypoint', () => {
  expect(buildJointPath(KEYPOINTS)).toBe('M10.0 20.0h0.1M30.0 40.0h0.1');
});
