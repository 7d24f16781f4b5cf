// Fractions of the torso's range in one attempt.
const LOW_FRACTION = 0.25;
const HIGH_FRACTION = 0.75;

// Times are known to about one inference interval.
const RESOLUTION_MS = 100;

/** Returns the interpolated time at which `bodies`, in the order given, first reach `levelDeg`. */
function findCrossingMs(bodies, levelDeg) {
  const index = bodies.findIndex(({ torsoElevationDeg }) => torsoElevationDeg >= levelDeg);
  const above = bodies[index];
  if (index === 0) return above.timestampMs;
  const below = bodies[index - 1];
  const fraction =
    (levelDeg - below.torsoElevationDeg) / (above.torsoElevationDeg - below.torsoElevationDeg);
  return below.timestampMs + fraction * (above.timestampMs - below.timestampMs);
}

/**
 * Returns the time from leaving the floor to landing on it again, rounded to RESOLUTION_MS.
 *
 * A rep is counted just before the back lands, and near the floor the torso moves less than the
 * keypoints jitter. The lowest quarter of each stroke is therefore estimated: in a smooth (cosine)
 * stroke it takes as long as the middle half. The observed time since rest caps that estimate,
 * which would be too long for a stroke at constant speed.
 *
 * @param {import('./bodyMeasurement').Body[]} bodies One attempt, from its last sample at rest.
 */
export function measureRepDurationMs(bodies) {
  const elevations = bodies.map(({ torsoElevationDeg }) => torsoElevationDeg);
  const lowestDeg = Math.min(...elevations);
  const rangeDeg = Math.max(...elevations) - lowestDeg;
  const [ascent, descent] = [bodies, [...bodies].reverse()].map((stroke) => {
    const lowMs = findCrossingMs(stroke, lowestDeg + LOW_FRACTION * rangeDeg);
    const highMs = findCrossingMs(stroke, lowestDeg + HIGH_FRACTION * rangeDeg);
    return { lowMs, middleHalfMs: Math.abs(highMs - lowMs) };
  });
  const maxQuarterMs = ascent.lowMs - bodies[0].timestampMs + RESOLUTION_MS;
  const startMs = ascent.lowMs - Math.min(ascent.middleHalfMs, maxQuarterMs);
  const endMs = descent.lowMs + Math.min(descent.middleHalfMs, maxQuarterMs);
  return Math.round((endMs - startMs) / RESOLUTION_MS) * RESOLUTION_MS;
}
