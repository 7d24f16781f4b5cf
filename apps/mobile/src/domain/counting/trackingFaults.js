const MIN_BRIDGED_GAP_MS = 180;
const MAX_BRIDGED_GAP_MS = 520;

// The peak speed of a 0.6 s rep.
const MAX_TORSO_SPEED_DEG_PER_MS = 0.45;
const JITTER_TOLERANCE_DEG = 10;

/** Whether the torso would have to move faster than a person can to get from `last` to `next`. */
export function isOutlier(last, next) {
  const maxChangeDeg =
    JITTER_TOLERANCE_DEG + MAX_TORSO_SPEED_DEG_PER_MS * (next.timestampMs - last.timestampMs);
  return Math.abs(next.torsoElevationDeg - last.torsoElevationDeg) > maxChangeDeg;
}

/**
 * Estimates the body halfway through a short gap between `last` and `next`, on the parabola through
 * the three measurements. A fast rep can turn round inside a dropout or between a slow phone's frames.
 *
 * @returns {import('./bodyMeasurement').Body | null} Null if the gap is too short or too long.
 */
export function interpolateGap(secondLast, last, next) {
  const gapMs = next.timestampMs - last.timestampMs;
  const stepMs = last.timestampMs - secondLast.timestampMs;
  if (gapMs < MIN_BRIDGED_GAP_MS || gapMs > MAX_BRIDGED_GAP_MS || stepMs <= 0) return null;

  function interpolateField(field) {
    const slopeBefore = (last[field] - secondLast[field]) / stepMs;
    const slopeAcross = (next[field] - last[field]) / gapMs;
    const curvature = (slopeAcross - slopeBefore) / (stepMs + gapMs);
    return (last[field] + next[field]) / 2 - curvature * (gapMs / 2) ** 2;
  }

  return {
    ...last,
    timestampMs: last.timestampMs + gapMs / 2,
    hipAngleDeg: Math.max(0, interpolateField('hipAngleDeg')),
    torsoElevationDeg: interpolateField('torsoElevationDeg'),
  };
}
