import sumBy from 'lodash/sumBy';

export const FULL_REP_RISE_DEG = 88;
export const HALF_REP_RISE_DEG = 40;

export const LYING_POSTURE = {
  hip: { x: 320, y: 292 },
  torsoDeg: 180,
  thighDeg: 48,
  shinDeg: -53,
  neckFlexionDeg: 12,
};

/**
 * A movement of the figure over time. A routine is a list of motions, played in order.
 *
 * @typedef {object} Motion
 * @property {number} durationMs
 * @property {(progress: number) => import('./figure').Posture} getPosture Progress runs from 0 to 1.
 */

function interpolatePostures(from, to, weight) {
  const interpolateValue = (start, end) => start + (end - start) * weight;
  return {
    hip: { x: interpolateValue(from.hip.x, to.hip.x), y: interpolateValue(from.hip.y, to.hip.y) },
    torsoDeg: interpolateValue(from.torsoDeg, to.torsoDeg),
    thighDeg: interpolateValue(from.thighDeg, to.thighDeg),
    shinDeg: interpolateValue(from.shinDeg, to.shinDeg),
    neckFlexionDeg: interpolateValue(from.neckFlexionDeg, to.neckFlexionDeg),
  };
}

const easeInOut = (progress) => (1 - Math.cos(progress * Math.PI)) / 2;

export function createHold(durationMs, posture = LYING_POSTURE) {
  return { durationMs, getPosture: () => posture };
}

export function createTransition(from, to, durationMs) {
  return {
    durationMs,
    getPosture: (progress) => interpolatePostures(from, to, easeInOut(progress)),
  };
}

export function createRoundTrip(from, to, durationMs) {
  return {
    durationMs,
    getPosture: (progress) => interpolatePostures(from, to, easeInOut(2 * progress)),
  };
}

/** Returns a routine of `repCount` sit-ups, each followed by `restMs` on the floor. */
export function createSitUps({
  repCount,
  riseDeg = FULL_REP_RISE_DEG,
  durationMs = 1600,
  restMs = 300,
}) {
  const top = { ...LYING_POSTURE, torsoDeg: LYING_POSTURE.torsoDeg - riseDeg };
  const rep = [createRoundTrip(LYING_POSTURE, top, durationMs), createHold(restMs)];
  return Array.from({ length: repCount }, () => rep).flat();
}

export function getRoutineDurationMs(routine) {
  return sumBy(routine, 'durationMs');
}

/** Returns the posture at `timeMs`. The last posture holds after the routine's end. */
export function getPostureAt(routine, timeMs) {
  let remainingMs = timeMs;
  for (const { durationMs, getPosture } of routine) {
    if (remainingMs < durationMs) return getPosture(remainingMs / durationMs);
    remainingMs -= durationMs;
  }
  return routine.at(-1).getPosture(1);
}
