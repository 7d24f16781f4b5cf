// Below about 3 poses a second, a rep at a normal pace can fall between two poses.
const MAX_POSE_INTERVAL_MS = 330;
const MIN_SLOW_DURATION_MS = 2500;
// One long interval is a stall, not a rate.
const MIN_SLOW_INTERVAL_COUNT = 3;

/** `update(timestampMs)` takes each pose of a set, and returns whether poses are too far apart to count. */
export function createPoseRateMonitor() {
  let previousTimestampMs = null;
  let slowIntervalCount = 0;
  let slowDurationMs = 0;

  function update(timestampMs) {
    const intervalMs = timestampMs - (previousTimestampMs ?? timestampMs);
    const isSlow = intervalMs > MAX_POSE_INTERVAL_MS;
    previousTimestampMs = timestampMs;
    slowIntervalCount = isSlow ? slowIntervalCount + 1 : 0;
    slowDurationMs = isSlow ? slowDurationMs + intervalMs : 0;
    return slowIntervalCount >= MIN_SLOW_INTERVAL_COUNT && slowDurationMs >= MIN_SLOW_DURATION_MS;
  }

  return { update };
}
