import { formatCount } from '../../utils/format';

export const REFUSAL_TEXTS = {
  shallow: 'Come up higher',
  tooFast: 'Slow down',
  tooSlow: 'A little faster',
};

/** What to change, for each framing issue of the rep counter, a stalled or slow camera and a user not yet lying. */
export const HINT_TEXTS = {
  noPerson: 'I can’t see you. Get your whole body in view',
  tooClose: 'Too close. Move the phone back',
  tooDark: 'Too dark. Turn on a light',
  notSideOn: 'Turn side-on to the phone',
  kneesNotBent: 'Bend your knees',
  noPicture: 'The camera has no picture. Check the phone',
  lowPoseRate: 'Your phone can’t keep up. Go slower',
  notLying: 'Lie on your back, knees bent',
};

function describeSeconds(totalSeconds) {
  const isWholeMinutes = totalSeconds > 60 && totalSeconds % 60 === 0;
  return isWholeMinutes
    ? formatCount(totalSeconds / 60, 'minute')
    : formatCount(totalSeconds, 'second');
}

export const describeRest = (seconds) => `Rest ${describeSeconds(seconds)}`;

/** Returns the goal of a work block in words for the voice. Null for a set without one. */
export function describeGoal({ targetReps, seconds }) {
  if (targetReps) return formatCount(targetReps, 'rep');
  return seconds ? describeSeconds(seconds) : null;
}
