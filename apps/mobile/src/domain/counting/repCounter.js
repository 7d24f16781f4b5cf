import clamp from 'lodash/clamp';

import { measureBody } from './bodyMeasurement';

const MIN_CONFIDENCE = 0.5;
const UP_ANGLE_DEG = 70;
const LYING_ANGLE_DEG = 135;
const LYING_TILT_DEG = 15;
const ATTEMPT_TILT_DEG = 25;
const MIN_DURATION_MS = 600;
const MAX_DURATION_MS = 6000;
const DEBOUNCE_MS = 1000;

function getRefusalReason(depthOk, durationMs) {
  if (!depthOk) return 'shallow';
  if (durationMs < MIN_DURATION_MS) return 'tooFast';
  return durationMs > MAX_DURATION_MS ? 'tooSlow' : null;
}

/**
 * `update(pose)` returns `{ attempt, depth, isLyingReady, framingIssue }`.
 * `cancelAttempt()` drops a rep under way.
 */
export function createRepCounter() {
  let rep = null;
  let lastSeenMs = null;
  let lastNotLyingMs = null;

  function finishRep(timestampMs) {
    const durationMs = Math.round(timestampMs - rep.startMs);
    const depthOk = rep.minAngleDeg <= UP_ANGLE_DEG;
    return {
      t: Math.round(timestampMs),
      durationMs,
      depthOk,
      minAngleDeg: Math.round(rep.minAngleDeg),
      refusalReason: getRefusalReason(depthOk, durationMs),
    };
  }

  function update(pose) {
    const { timestampMs } = pose;
    const { confidence, hipAngleDeg, torsoTiltDeg } = measureBody(pose);
    lastSeenMs ??= timestampMs;
    lastNotLyingMs ??= timestampMs;
    if (!(confidence >= MIN_CONFIDENCE)) {
      lastNotLyingMs = timestampMs;
      const framingIssue = timestampMs - lastSeenMs > DEBOUNCE_MS ? 'noPerson' : null;
      return { attempt: null, depth: 0, isLyingReady: false, framingIssue };
    }
    lastSeenMs = timestampMs;
    let attempt = null;
    if (torsoTiltDeg <= LYING_TILT_DEG) {
      if (rep?.maxTiltDeg >= ATTEMPT_TILT_DEG) attempt = finishRep(timestampMs);
      rep = { startMs: timestampMs, minAngleDeg: hipAngleDeg, maxTiltDeg: torsoTiltDeg };
    } else {
      lastNotLyingMs = timestampMs;
      if (rep) {
        rep.minAngleDeg = Math.min(rep.minAngleDeg, hipAngleDeg);
        rep.maxTiltDeg = Math.max(rep.maxTiltDeg, torsoTiltDeg);
      }
    }
    return {
      attempt,
      depth: clamp((LYING_ANGLE_DEG - hipAngleDeg) / (LYING_ANGLE_DEG - UP_ANGLE_DEG), 0, 1),
      isLyingReady: timestampMs - lastNotLyingMs >= DEBOUNCE_MS,
      framingIssue: null,
    };
  }

  function cancelAttempt() {
    rep = null;
  }

  return { update, cancelAttempt };
}
