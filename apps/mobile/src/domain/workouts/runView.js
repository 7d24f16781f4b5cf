import last from 'lodash/last';

import { getCurrentPaceRpm } from '../sessions/pace';
import {
  getPhase,
  getRemainingSec,
  getSetCount,
  getTotalReps,
  getUpcomingWorkBlock,
  hasIdleTimeout,
  hasProgress,
} from './workoutRun';

const REFUSAL_DISPLAY_MS = 2000;

/** Returns the fraction of the workout that is done, from 0 to 1. Null if the workout has no end. */
function getProgress(run) {
  const { interval, sets } = run;
  if (interval.endMs === null) return null;
  if (interval.kind === 'rest' || run.status === 'finished') return sets.length / getSetCount(run);
  const { seconds, targetReps } = getUpcomingWorkBlock(run);
  const setSec = Math.floor((run.elapsedMs - interval.startMs) / 1000);
  const setProgress = seconds ? setSec / seconds : interval.repCount / targetReps;
  return (sets.length + setProgress) / getSetCount(run);
}

/** Returns what the Counter shows. Times are whole seconds, so that most ticks change nothing. */
export function getRunView(run) {
  const lastRep = last(run.reps);
  const isLastRepRecent = lastRep !== undefined && run.elapsedMs - lastRep.t < REFUSAL_DISPLAY_MS;
  const setCount = getSetCount(run);
  return {
    phase: getPhase(run),
    hasProgress: hasProgress(run),
    wasPaused: run.wasPaused,
    progress: getProgress(run),
    setNumber: Math.min(run.sets.length + 1, setCount),
    setCount,
    setReps: run.interval.repCount,
    totalReps: getTotalReps(run),
    workBlock: getUpcomingWorkBlock(run),
    elapsedSec: Math.floor(run.elapsedMs / 1000),
    remainingSec: getRemainingSec(run),
    hasIdleTimeout: hasIdleTimeout(run),
    // The timer of a timed set or a rest, which holds its value through a pause and a countdown.
    timerSec: hasIdleTimeout(run) ? null : getRemainingSec({ ...run, status: 'running' }),
    paceRpm: getCurrentPaceRpm(run.reps, run.elapsedMs),
    lastRepDurationMs: lastRep?.durationMs ?? null,
    refusalReason: isLastRepRecent ? lastRep.refusalReason : null,
  };
}
