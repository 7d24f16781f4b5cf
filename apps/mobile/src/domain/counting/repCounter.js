import { measureBody } from './bodyMeasurement';
import { createFloorLine } from './floorLine';
import { createFramingMonitor } from './framing';
import {
  evaluateAttempt,
  getDepth,
  hasLeftFloor,
  hasReturned,
  isDown,
  MAX_REP_DURATION_MS,
} from './repRule';
import { interpolateGap, isOutlier } from './trackingFaults';

const LOST_TRACKING_TIMEOUT_MS = 1500;
// Sitting for longer than this is a break, and no longer a slow rep.
const MOVEMENT_TIMEOUT_MS = 20_000;
const FLOOR_JITTER_DEG = 2;

/**
 * @typedef {object} RepEvent
 * @property {number} t When the torso was back down, on the poses' clock.
 * @property {number} durationMs
 * @property {boolean} depthOk
 * @property {number} minAngleDeg The deepest shoulder-hip-knee angle.
 * @property {'shallow' | 'tooFast' | 'tooSlow' | null} refusalReason Null for a counted rep.
 */

/**
 * @typedef {object} CounterReading
 * @property {RepEvent | null} attempt Set on the one pose that ends an attempt.
 * @property {number} depth From 0 (lying) to 1 (up).
 * @property {boolean} isLyingReady
 * @property {import('./framing').FramingIssue | null} framingIssue
 */

/** Counts sit-ups from a series of poses. docs/counting.md states the rule. */
export function createRepCounter() {
  const floorLine = createFloorLine();
  const framingMonitor = createFramingMonitor();
  // The bodies since the athlete last rested on the floor. Empty until they lie down.
  let bodies = [];
  let lastTwoBodies = [];
  let depth = 0;
  let poseCount = 0;

  /** Drops a rep under way and keeps the floor line. */
  function cancelAttempt() {
    bodies = [];
    lastTwoBodies = [];
    depth = 0;
  }

  // Derived anew for each pose, because the floor line moves when the phone does.
  function getMovement() {
    const startRiseDeg = Math.max(0, floorLine.getRiseDeg(bodies[0]));
    return bodies.map((body) => {
      const riseDeg = floorLine.getRiseDeg(body);
      return { ...body, riseDeg, liftDeg: riseDeg - startRiseDeg };
    });
  }

  /** @returns {RepEvent | null} */
  function advanceMovement(body) {
    const riseDeg = floorLine.getRiseDeg(body);
    const isOnFloor = isDown(body, riseDeg);
    if (bodies.length === 0 && !isOnFloor) return null;
    bodies.push(body);
    const movement = getMovement();
    depth = getDepth(movement);

    if (!hasLeftFloor(movement)) {
      const isResting = isOnFloor && riseDeg <= Math.max(movement[0].riseDeg, FLOOR_JITTER_DEG);
      if (isResting) bodies = [body];
      return null;
    }
    if (!hasReturned(movement)) return null;
    bodies = [body];
    return evaluateAttempt(movement);
  }

  function trackBody(body) {
    if (lastTwoBodies.length > 0 && isOutlier(lastTwoBodies.at(-1), body)) return null;
    floorLine.update(body);
    const gapBody = lastTwoBodies.length === 2 ? interpolateGap(...lastTwoBodies, body) : null;
    lastTwoBodies = [...lastTwoBodies.slice(-1), body];
    const gapAttempt = gapBody && advanceMovement(gapBody);
    return advanceMovement(body) ?? gapAttempt;
  }

  function hasMovementExpired(timestampMs) {
    return (
      bodies.length > 0 &&
      (timestampMs - bodies.at(-1).timestampMs > LOST_TRACKING_TIMEOUT_MS ||
        timestampMs - bodies[0].timestampMs > MOVEMENT_TIMEOUT_MS)
    );
  }

  /**
   * @param {import('./keypoints').Pose} pose
   * @returns {CounterReading}
   */
  function update(pose) {
    const body = { ...measureBody(pose), poseIndex: poseCount++ };
    if (hasMovementExpired(pose.timestampMs)) cancelAttempt();
    const isCountable = body.viewIssue === null;
    const attempt = isCountable ? trackBody(body) : null;
    const framing = framingMonitor.update(pose, body, {
      isLying: isCountable && isDown(body, floorLine.getRiseDeg(body)),
      isRepUnderWay:
        bodies.length > 0 && pose.timestampMs - bodies[0].timestampMs <= MAX_REP_DURATION_MS,
    });
    return { attempt, depth, ...framing };
  }

  return { update, cancelAttempt };
}
