import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getKeypoint, KEYPOINT, KEYPOINT_COUNT } from '../../domain/counting/keypoints';
import { getPreviewBox, MIN_VISIBLE_FRACTION, projectKeypoints } from './previewLayout';

const UPRIGHT = { isMirrored: false, rotationDeg: 0 };
const FRAME_SIZE = { frameWidth: 400, frameHeight: 300 };
const TOLERANCE = 1e-6;

const length = fc.integer({ min: 100, max: 2000 });
const viewSizes = fc.record({ width: length, height: length });
const frameSizes = fc.record({ frameWidth: length, frameHeight: length });

describe('getPreviewBox', () => {
  test('covers a view of a similar shape', () => {
    const box = getPreviewBox({ width: 760, height: 600 }, FRAME_SIZE, UPRIGHT);

    expect(box).toEqual({ left: -20, top: 0, width: 800, height: 600 });
  });

  test('swaps the sides of a frame that is shown sideways', () => {
    const box = getPreviewBox({ width: 600, height: 800 }, FRAME_SIZE, { rotationDeg: 90 });

    expect(box).toEqual({ left: 0, top: 0, width: 600, height: 800 });
  });

  test("keeps the frame's aspect ratio", () => {
    fc.assert(
      fc.property(viewSizes, frameSizes, (viewSize, frameSize) => {
        const { width, height } = getPreviewBox(viewSize, frameSize, UPRIGHT);
        expect(width / height).toBeCloseTo(frameSize.frameWidth / frameSize.frameHeight);
      }),
    );
  });

  test('shows at least MIN_VISIBLE_FRACTION of each side', () => {
    fc.assert(
      fc.property(viewSizes, frameSizes, (viewSize, frameSize) => {
        const { width, height } = getPreviewBox(viewSize, frameSize, UPRIGHT);
        const visibleFraction = Math.min(viewSize.width / width, viewSize.height / height);
        expect(visibleFraction).toBeGreaterThan(MIN_VISIBLE_FRACTION - TOLERANCE);
      }),
    );
  });
});

describe('projectKeypoints', () => {
  function projectPoint(triple, transform) {
    const keypoints = Array.from({ length: KEYPOINT_COUNT }, () => triple).flat();
    const box = { width: 1000, height: 1000 };
    return getKeypoint(
      projectKeypoints({ ...FRAME_SIZE, keypoints }, box, transform),
      KEYPOINT.nose,
    );
  }

  test.each([
    { isMirrored: false, rotationDeg: 0, x: 250, y: 0 },
    { isMirrored: true, rotationDeg: 0, x: 750, y: 0 },
    { isMirrored: false, rotationDeg: 90, x: 1000, y: 250 },
    { isMirrored: true, rotationDeg: 90, x: 1000, y: 750 },
    { isMirrored: false, rotationDeg: 180, x: 750, y: 1000 },
    { isMirrored: false, rotationDeg: 270, x: 0, y: 750 },
  ])(
    'maps a point of the top edge with isMirrored $isMirrored and rotationDeg $rotationDeg',
    ({ x, y, ...transform }) => {
      expect(projectPoint([100, 0, 0.8], transform)).toEqual({ x, y, score: 0.8 });
    },
  );

  test('hides a keypoint that is not finite', () => {
    expect(projectPoint([NaN, 10, 0.8], UPRIGHT)).toEqual({ x: 0, y: 0, score: 0 });
  });
});
