import { getKeypoint, KEYPOINT } from './keypoints';

const DEGREES_PER_RADIAN = 180 / Math.PI;

const SIDES = [
  [KEYPOINT.leftShoulder, KEYPOINT.leftHip, KEYPOINT.leftKnee],
  [KEYPOINT.rightShoulder, KEYPOINT.rightHip, KEYPOINT.rightKnee],
];

function getAngleDeg(start, vertex, end) {
  const [ax, ay] = [start.x - vertex.x, start.y - vertex.y];
  const [bx, by] = [end.x - vertex.x, end.y - vertex.y];
  return Math.abs(Math.atan2(ax * by - ay * bx, ax * bx + ay * by)) * DEGREES_PER_RADIAN;
}

function measureSide(keypoints, indices) {
  const [shoulder, hip, knee] = indices.map((index) => getKeypoint(keypoints, index));
  return {
    confidence: (shoulder.score + hip.score + knee.score) / 3,
    hipAngleDeg: getAngleDeg(shoulder, hip, knee),
    torsoTiltDeg: Math.atan2(hip.y - shoulder.y, Math.abs(shoulder.x - hip.x)) * DEGREES_PER_RADIAN,
  };
}

export function measureBody({ keypoints }) {
  const [left, right] = SIDES.map((indices) => measureSide(keypoints, indices));
  return left.confidence >= right.confidence ? left : right;
}
