import { getKeypoint, KEYPOINT_COUNT, SKELETON_EDGES } from '../../domain/counting/keypoints';

const MIN_VISIBLE_SCORE = 0.3;

function formatPoint({ x, y }) {
  'worklet';
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns SVG path data with a line for each edge whose two keypoints are visible. */
export function buildEdgePath(keypoints) {
  'worklet';
  let path = '';
  for (let index = 0; index < SKELETON_EDGES.length; index++) {
    const start = getKeypoint(keypoints, SKELETON_EDGES[index][0]);
    const end = getKeypoint(keypoints, SKELETON_EDGES[index][1]);
    if (Math.min(start.score, end.score) >= MIN_VISIBLE_SCORE) {
      path += `M${formatPoint(start)}L${formatPoint(end)}`;
    }
  }
  return path;
}

/** Returns SVG path data that a round line cap draws as a dot on each visible keypoint. */
export function buildJointPath(keypoints) {
  'worklet';
  let path = '';
  for (let index = 0; index < KEYPOINT_COUNT; index++) {
    const keypoint = getKeypoint(keypoints, index);
    if (keypoint.score >= MIN_VISIBLE_SCORE) path += `M${formatPoint(keypoint)}h0.1`;
  }
  return path;
}
