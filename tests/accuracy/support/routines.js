import {
  createHold,
  createSitUps,
  createTransition,
  LYING_POSTURE,
} from '../../../dev/athlete/motion';

export const LEAD_IN_MS = 1000;

export const SITTING = { ...LYING_POSTURE, torsoDeg: 92 };
export const STRAIGHT_LEGS = { ...LYING_POSTURE, thighDeg: 0, shinDeg: -4 };
export const STANDING = {
  hip: { x: 400, y: 84 },
  torsoDeg: 90,
  thighDeg: -90,
  shinDeg: -90,
  neckFlexionDeg: 0,
};
export const SQUATTING = {
  ...STANDING,
  hip: { x: 340, y: 200 },
  torsoDeg: 55,
  thighDeg: 0,
  shinDeg: -112,
};
export const KNEELING = {
  hip: { x: 0, y: 235 },
  torsoDeg: 70,
  thighDeg: -35,
  shinDeg: -175,
  neckFlexionDeg: 10,
};

export const repeatMotion = (count, motion) => Array(count).fill(motion);

/** Lies still, does the sit-ups that `options` describe, and lies still again. */
export const createSet = (options) => [
  createHold(LEAD_IN_MS),
  ...createSitUps(options),
  createHold(300),
];

export function createWalk(fromX, toX, durationMs) {
  const stepCount = durationMs / 500;
  function getPosture(progress) {
    const swingDeg = 20 * Math.sin(progress * stepCount * Math.PI);
    const hip = { ...STANDING.hip, x: fromX + (toX - fromX) * progress };
    return { ...STANDING, hip, thighDeg: swingDeg - 90, shinDeg: swingDeg - 100 };
  }
  return { durationMs, getPosture };
}

export const WALK_IN_LIE_DOWN_AND_LEAVE = [
  createWalk(-100, STANDING.hip.x, 1500),
  createTransition(STANDING, SQUATTING, 800),
  createTransition(SQUATTING, SITTING, 700),
  createTransition(SITTING, LYING_POSTURE, 1000),
  createHold(1500),
  createTransition(LYING_POSTURE, SITTING, 1000),
  createTransition(SITTING, SQUATTING, 700),
  createTransition(SQUATTING, STANDING, 800),
  createWalk(STANDING.hip.x, 900, 1500),
];
