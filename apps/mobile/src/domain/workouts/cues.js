import compact from 'lodash/compact';
import last from 'lodash/last';

import { formatCount } from '../../utils/format';
import { describeGoal, describeRest, REFUSAL_TEXTS } from './coachingText';
import {
  getPhase,
  getRemainingSec,
  getTotalReps,
  getUpcomingWorkBlock,
  hasIdleTimeout,
  hasProgress,
} from './workoutRun';

const MAX_SPOKEN_REPS = 300;
export const IDLE_WARNING_SEC = 8;

const FINAL_SECOND_TEXTS = { 3: 'Three', 2: 'Two', 1: 'One' };

/**
 * A cue is `{ kind, text }`. While another cue is being spoken, it cuts off the kinds in `interrupts`.
 * Otherwise it waits if `canWait`, and is dropped if not.
 */
const CUE_RULES = {
  count: { interrupts: ['count', 'announcement', 'alert', 'hint'], canWait: false },
  announcement: { interrupts: ['announcement', 'alert', 'hint'], canWait: true },
  alert: { interrupts: ['alert', 'hint'], canWait: false },
  hint: { interrupts: [], canWait: false },
};

/** Returns 'speak', 'wait' or 'drop' for `cue`, given the cue being spoken or null. */
export function getCueAction(cue, activeCue) {
  const { interrupts, canWait } = CUE_RULES[cue.kind];
  if (activeCue === null || interrupts.includes(activeCue.kind)) return 'speak';
  return canWait ? 'wait' : 'drop';
}

function getAttemptCue(previousRun, run) {
  if (run.reps.length === previousRun.reps.length) return null;
  if (getTotalReps(run) > MAX_SPOKEN_REPS) return null;
  const { refusalReason } = last(run.reps);
  if (refusalReason) return { kind: 'alert', text: REFUSAL_TEXTS[refusalReason] };
  // The last rep of a set has already moved into `sets`.
  return { kind: 'count', text: String(run.interval.repCount || last(run.sets).reps) };
}

function listPhaseSentences(previousRun, run) {
  const workBlock = getUpcomingWorkBlock(run);
  const goal = workBlock && describeGoal(workBlock);
  switch (getPhase(run)) {
    case 'countdown':
      return getRemainingSec(run) in FINAL_SECOND_TEXTS ? [] : ['Get ready', goal];
    case 'work':
      return ['Go', getPhase(previousRun) !== 'countdown' && goal];
    case 'rest':
      return [describeRest(getRemainingSec(run)), goal && `Next, ${goal}`];
    case 'paused':
      return hasProgress(run) ? ['Paused'] : [];
    case 'finished':
      return [
        run.completed ? 'Workout complete' : 'Workout ended',
        formatCount(getTotalReps(run), 'rep'),
      ];
    default:
      return [];
  }
}

const hasPhaseChanged = (previousRun, run) =>
  getPhase(run) !== getPhase(previousRun) ||
  run.interval.blockIndex !== previousRun.interval.blockIndex;

function getPhaseCue(previousRun, run) {
  if (!hasPhaseChanged(previousRun, run)) return null;
  const text = compact(listPhaseSentences(previousRun, run)).join('. ');
  return text ? { kind: 'announcement', text } : null;
}

function getTimerText(run) {
  const phase = getPhase(run);
  const remainingSec = getRemainingSec(run);
  if (phase === 'countdown' || phase === 'rest') return FINAL_SECOND_TEXTS[remainingSec];
  if (phase !== 'work') return null;
  if (hasIdleTimeout(run))
    return remainingSec === IDLE_WARNING_SEC ? 'One more, or the set ends' : null;
  // The unit tells the seconds apart from the rep count.
  return remainingSec === 3 ? 'Three seconds' : FINAL_SECOND_TEXTS[remainingSec];
}

function getTimerCue(previousRun, run) {
  const isNewSecond =
    getRemainingSec(run) !== getRemainingSec(previousRun) || hasPhaseChanged(previousRun, run);
  const text = isNewSecond && getTimerText(run);
  return text ? { kind: 'alert', text } : null;
}

/** Returns what to say, in order, for one step of the engine. */
export function listCues(previousRun, run) {
  return compact([
    getAttemptCue(previousRun, run),
    getPhaseCue(previousRun, run),
    getTimerCue(previousRun, run),
  ]);
}

export const hasRestEnded = (previousRun, run) =>
  getPhase(previousRun) === 'rest' && getPhase(run) === 'work';
