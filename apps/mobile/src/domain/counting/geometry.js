const DEGREES_PER_RADIAN = 180 / Math.PI;

export function getDistance(start, end) {
  'worklet';
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns how steeply the line from `start` to `end` climbs in the frame, from -90 to 90. */
export function getElevationDeg(start, end) {
  'worklet';
  return Math.atan2(start.y - end.y, Math.abs(end.x - start.x)) * DEGREES_PER_RADIAN;
}

/** Returns the angle at `vertex`, from 0 to 180. */
export function getAngleDeg(start, vertex, end) {
  'worklet';
  const first = { x: start.x - vertex.x, y: start.y - vertex.y };
  const second = { x: end.x - vertex.x, y: end.y - vertex.y };
  const cross = first.x * second.y - first.y * second.x;
  const dot = first.x * second.x + first.y * second.y;
  return Math.abs(Math.atan2(cross, dot)) * DEGREES_PER_RADIAN;
}
