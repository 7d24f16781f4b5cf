import inRange from 'lodash/inRange';

import { getAngleDeg, getDistance, getElevationDeg } from './geometry';
import { getJoint } from './keypoints';
import { getPosture } from './posture';

/** An attempt needs a view of shoulder, hip and knee at this confidence. */
export const MIN_REP_CONFIDENCE = 0.5;

// Between such views, joints at this confidence are accurate enough to follow the movement.
const MIN_TRACKING_CONFIDENCE = 0.3;

// In torso lengths. Other proportions mean that the camera looks along the body.
const MIN_THIGH_LENGTH = 0.45;
const MAX_THIGH_LENGTH = 1.8;

// An angled view shortens a lying torso but not an upright one, so the limit is lower upright.
const MAX_SHOULDER_SPREAD = { reclined: 1, upright: 0.75 };
const MIN_UPRIGHT_ELEVATION_DEG = 60;

const EDGE_MARGIN_FRACTION = 0.02;

/**
 * @typedef {object} Body
 * @property {number} timestampMs
 * @property {number} confidence The lowest score of shoulder, hip and knee.
 * @property {number} hipAngleDeg The shoulder-hip-knee angle.
 * @property {number} torsoElevationDeg 0 when level in the frame, 90 when upright.
 * @property {number} shoulderSpread Shoulder width in torso lengths; near 0 when seen side-on.
 * @property {'noPerson' | 'tooClose' | 'notLying' | 'notSideOn' | null} viewIssue Why the pose
 *   cannot be used for counting. The other values are meaningful only when this is null.
 */

function isAtFrameEdge({ x, y }, { frameWidth, frameHeight }) {
  const margin = EDGE_MARGIN_FRACTION * Math.min(frameWidth, frameHeight);
  return Math.min(x, y, frameWidth - x, frameHeight - y) < margin;
}

/** @returns {Body} */
export function measureBody(pose) {
  const shoulder = getJoint(pose.keypoints, 'Shoulder');
  const hip = getJoint(pose.keypoints, 'Hip');
  const knee = getJoint(pose.keypoints, 'Knee');
  const confidence = Math.min(shoulder.score, hip.score, knee.score);
  const hipAngleDeg = getAngleDeg(shoulder, hip, knee);
  const torsoElevationDeg = getElevationDeg(hip, shoulder);
  const torsoLength = getDistance(hip, shoulder);
  const shoulderSpread = shoulder.width / torsoLength;

  function findViewIssue() {
    if (shoulder.score < MIN_TRACKING_CONFIDENCE || Number.isNaN(hipAngleDeg)) return 'noPerson';
    if (isAtFrameEdge(hip, pose) || isAtFrameEdge(knee, pose)) return 'tooClose';
    const isUpright = torsoElevationDeg >= MIN_UPRIGHT_ELEVATION_DEG;
    const isSideOn =
      shoulderSpread <= MAX_SHOULDER_SPREAD[isUpright ? 'upright' : 'reclined'] &&
      inRange(getDistance(hip, knee) / torsoLength, MIN_THIGH_LENGTH, MAX_THIGH_LENGTH);
    if (!isSideOn || confidence < MIN_TRACKING_CONFIDENCE) return 'notSideOn';
    return getPosture(shoulder, hip, knee) === 'standing' ? 'notLying' : null;
  }

  return {
    timestampMs: pose.timestampMs,
    confidence,
    hipAngleDeg,
    torsoElevationDeg,
    shoulderSpread,
    viewIssue: findViewIssue(),
  };
}
