/**
 * The result of one inference. It is emitted also when nobody is in view, with low scores.
 *
 * @typedef {object} Pose
 * @property {number} timestampMs Monotonic, with any origin.
 * @property {number} frameWidth
 * @property {number} frameHeight
 * @property {number} luminance Mean brightness of the frame, from 0 to 1.
 * @property {number[]} keypoints Flat (x, y, score) triples in KEYPOINT order, in pixels of the
 *   upright, unmirrored frame.
 */

export const KEYPOINT = {
  nose: 0,
  leftShoulder: 1,
  rightShoulder: 2,
  leftElbow: 3,
  rightElbow: 4,
  leftWrist: 5,
  rightWrist: 6,
  leftHip: 7,
  rightHip: 8,
  leftKnee: 9,
  rightKnee: 10,
  leftAnkle: 11,
  rightAnkle: 12,
};

export const KEYPOINT_COUNT = Object.keys(KEYPOINT).length;

/** Values for each keypoint in `Pose.keypoints`: x, y and score. */
export const KEYPOINT_STRIDE = 3;

export const SKELETON_EDGES = [
  [KEYPOINT.leftShoulder, KEYPOINT.rightShoulder],
  [KEYPOINT.leftHip, KEYPOINT.rightHip],
  [KEYPOINT.leftShoulder, KEYPOINT.leftElbow],
  [KEYPOINT.leftElbow, KEYPOINT.leftWrist],
  [KEYPOINT.leftShoulder, KEYPOINT.leftHip],
  [KEYPOINT.leftHip, KEYPOINT.leftKnee],
  [KEYPOINT.leftKnee, KEYPOINT.leftAnkle],
  [KEYPOINT.rightShoulder, KEYPOINT.rightElbow],
  [KEYPOINT.rightElbow, KEYPOINT.rightWrist],
  [KEYPOINT.rightShoulder, KEYPOINT.rightHip],
  [KEYPOINT.rightHip, KEYPOINT.rightKnee],
  [KEYPOINT.rightKnee, KEYPOINT.rightAnkle],
];

export function getKeypoint(keypoints, keypointIndex) {
  'worklet';
  const offset = keypointIndex * KEYPOINT_STRIDE;
  return { x: keypoints[offset], y: keypoints[offset + 1], score: keypoints[offset + 2] };
}

/**
 * Merges a left and a right keypoint into one joint, weighted towards the better-seen side.
 * Seen side-on the two overlap, and the model often swaps them; the merged joint is unaffected.
 *
 * @param {'Shoulder' | 'Hip' | 'Knee'} jointName
 */
export function getJoint(keypoints, jointName) {
  'worklet';
  const left = getKeypoint(keypoints, KEYPOINT[`left${jointName}`]);
  const right = getKeypoint(keypoints, KEYPOINT[`right${jointName}`]);
  const rightWeight = right.score ** 2 / (left.score ** 2 + right.score ** 2 + Number.EPSILON);
  return {
    x: left.x + (right.x - left.x) * rightWeight,
    y: left.y + (right.y - left.y) * rightWeight,
    score: Math.max(left.score, right.score),
    width: Math.hypot(right.x - left.x, right.y - left.y),
  };
}
