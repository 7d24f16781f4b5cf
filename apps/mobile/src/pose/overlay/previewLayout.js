import { getKeypoint, KEYPOINT_COUNT } from '../../domain/counting/keypoints';

/**
 * How the preview shows the upright, unmirrored frame: mirrored first, then rotated.
 *
 * @typedef {object} PreviewTransform
 * @property {boolean} isMirrored
 * @property {0 | 90 | 180 | 270} rotationDeg Clockwise.
 */

// Users judge from the preview whether their whole body is in view, so it hides little of the frame.
export const MIN_VISIBLE_FRACTION = 0.9;

const ROTATE_UNIT_POINT = {
  0: (x, y) => [x, y],
  90: (x, y) => [1 - y, x],
  180: (x, y) => [1 - x, 1 - y],
  270: (x, y) => [y, 1 - x],
};

/**
 * Returns the centred box, in view coordinates, that shows the whole frame. It covers the view if
 * MIN_VISIBLE_FRACTION allows that, and is letterboxed otherwise.
 *
 * @param {PreviewTransform} transform
 */
export function getPreviewBox(viewSize, { frameWidth, frameHeight }, { rotationDeg }) {
  const isSideways = rotationDeg % 180 !== 0;
  const [shownWidth, shownHeight] = isSideways
    ? [frameHeight, frameWidth]
    : [frameWidth, frameHeight];
  const axisScales = [viewSize.width / shownWidth, viewSize.height / shownHeight];
  const scale = Math.min(Math.max(...axisScales), Math.min(...axisScales) / MIN_VISIBLE_FRACTION);
  const width = shownWidth * scale;
  const height = shownHeight * scale;
  return { left: (viewSize.width - width) / 2, top: (viewSize.height - height) / 2, width, height };
}

/**
 * Returns the pose's (x, y, score) triples in the coordinates of `previewBox`.
 *
 * @param {PreviewTransform} transform
 */
export function projectKeypoints(pose, previewBox, { isMirrored, rotationDeg }) {
  const projectedKeypoints = [];
  for (let index = 0; index < KEYPOINT_COUNT; index++) {
    const { x, y, score } = getKeypoint(pose.keypoints, index);
    const unitX = x / pose.frameWidth;
    const [boxX, boxY] = ROTATE_UNIT_POINT[rotationDeg](
      isMirrored ? 1 - unitX : unitX,
      y / pose.frameHeight,
    );
    const triple = [boxX * previewBox.width, boxY * previewBox.height, score];
    // An animation that starts from NaN stays NaN.
    projectedKeypoints.push(...(triple.every(Number.isFinite) ? triple : [0, 0, 0]));
  }
  return projectedKeypoints;
}
