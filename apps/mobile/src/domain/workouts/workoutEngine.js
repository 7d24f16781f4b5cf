import last from 'lodash/last';

import { toDay } from '../progress/calendarDay';
import { isCountedRep, MAX_ATTEMPTS_PER_SESSION } from '../sessions/session';
import {
  getCurrentBlock,
  getPhase,
  getRemainingSec,
  getSetCount,
  hasIdleTimeout,
  hasProgress,
} from './workoutRun';

export const IDLE_TIMEOUT_SEC = 20;
export const REST_EXTENSION_SEC = 15;

// 'manual' leaves time to walk from the phone to the mat.
export const COUNTDOWN_SEC = { lyingReady: 5, manual: 10, tapCounting: 3 };

function resetIdleTimeout(run) {
  if (!hasIdleTimeout(run)) return run;
  return { ...run, interval: { ...run.interval, endMs: run.elapsedMs + IDLE_TIMEOUT_SEC * 1000 } };
}

function beginBlock(run, blockIndex) {
  const { kind, seconds } = run.workout.blocks[blockIndex];
  const interval = {
    kind: kind === 'rest' ? 'rest' : 'work',
    blockIndex,
    startMs: run.elapsedMs,
    endMs: kind === 'reps' ? null : run.elapsedMs + seconds * 1000,
    repCount: 0,
  };
  return resetIdleTimeout({ ...run, interval });
}

/** Moves the reps of a work interval into `sets`. */
function closeSet(run) {
  const { interval } = run;
  if (interval.kind !== 'work') return run;
  const set = {
    reps: interval.repCount,
    targetReps: getCurrentBlock(run).targetReps ?? null,
    durationSec: Math.round((run.elapsedMs - interval.startMs) / 1000),
  };
  return { ...run, sets: [...run.sets, set], interval: { ...interval, repCount: 0 } };
}

function finishInterval(openRun) {
  const run = closeSet(openRun);
  const { workout, interval, elapsedMs } = run;
  if (workout.type === 'emom' && interval.kind === 'work') {
    const hasRemainder = elapsedMs < interval.endMs && run.sets.length < getSetCount(run);
    if (hasRemainder)
      return { ...run, interval: { ...interval, kind: 'rest', startMs: elapsedMs } };
  }
  const nextIndex = interval.blockIndex + 1;
  if (nextIndex < workout.blocks.length) return beginBlock(run, nextIndex);
  return { ...run, status: 'finished', completed: true };
}

/** Whoever tapped is at the phone, so a set that comes next waits for them to lie down. */
function skipInterval(run) {
  const nextRun = finishInterval(run);
  return getPhase(nextRun) === 'work' ? { ...nextRun, status: 'setup' } : nextRun;
}

/** Time past a boundary carries into the next interval, so late ticks do not lengthen a workout. */
function advanceTime(run, deltaMs) {
  if (run.status === 'countdown') {
    if (deltaMs < run.countdownMs) return { ...run, countdownMs: run.countdownMs - deltaMs };
    return advanceTime({ ...run, status: 'running', countdownMs: 0 }, deltaMs - run.countdownMs);
  }
  if (run.status !== 'running') return run;
  const { endMs } = run.interval;
  const elapsedMs = run.elapsedMs + deltaMs;
  if (endMs === null || elapsedMs < endMs) return { ...run, elapsedMs };
  return advanceTime(finishInterval({ ...run, elapsedMs: endMs }), elapsedMs - endMs);
}

function startCountdown(run, { countdownSec }) {
  // A rest counts down to its own end.
  if (run.interval.kind === 'rest' && getRemainingSec(run) >= countdownSec) {
    return { ...run, status: 'running' };
  }
  return resetIdleTimeout({ ...run, status: 'countdown', countdownMs: countdownSec * 1000 });
}

function countRep(run) {
  const repCount = run.interval.repCount + 1;
  const nextRun = resetIdleTimeout({ ...run, interval: { ...run.interval, repCount } });
  const { kind, targetReps } = getCurrentBlock(run);
  const endsOnTarget = kind === 'reps' || run.workout.type === 'emom';
  return endsOnTarget && repCount === targetReps ? finishInterval(nextRun) : nextRun;
}

function recordAttempt(run, { attempt: { durationMs, depthOk, minAngleDeg, refusalReason } }) {
  const rep = { t: run.elapsedMs, durationMs, depthOk, minAngleDeg, refusalReason };
  const loggedRun = { ...run, reps: [...run.reps, rep] };
  const nextRun = isCountedRep(rep) ? countRep(loggedRun) : loggedRun;
  return nextRun.reps.length < MAX_ATTEMPTS_PER_SESSION ? nextRun : endRun(nextRun);
}

function recordTap(run) {
  const durationMs = run.elapsedMs - Math.max(run.interval.startMs, last(run.reps)?.t ?? 0);
  const attempt = { durationMs, depthOk: true, minAngleDeg: null, refusalReason: null };
  return recordAttempt(run, { attempt });
}

function extendRest(run) {
  const endMs = run.interval.endMs + REST_EXTENSION_SEC * 1000;
  return { ...run, interval: { ...run.interval, endMs } };
}

const pauseRun = (run) => ({ ...run, status: 'paused' });

/** Returns a paused or stored run to setup, where it waits for the user to lie down again. */
export function resumeRun(run) {
  if (run.status === 'finished') return run;
  return { ...run, status: 'setup', wasPaused: hasProgress(run) };
}

/** Ends a run where it stands. It is completed if no set with an end was cut short or left out. */
export function endRun(run) {
  if (run.status === 'finished') return run;
  const { kind, startMs, endMs, repCount } = run.interval;
  const closedRun = run.elapsedMs > startMs || repCount > 0 ? closeSet(run) : run;
  const isSetCutShort = kind === 'work' && endMs !== null;
  const completed = !isSetCutShort && closedRun.sets.length === getSetCount(run);
  return { ...closedRun, status: 'finished', completed };
}

// An event is ignored outside its phases.
const TRANSITIONS = {
  start: { phases: ['setup'], apply: startCountdown },
  attempt: { phases: ['work'], apply: recordAttempt },
  tap: { phases: ['work'], apply: recordTap },
  endSet: {
    phases: ['work'],
    apply: (run) => (getSetCount(run) > 1 ? skipInterval(run) : endRun(run)),
  },
  skipRest: { phases: ['rest'], apply: skipInterval },
  extendRest: { phases: ['rest'], apply: extendRest },
  pause: { phases: ['setup', 'countdown', 'work', 'rest'], apply: pauseRun },
  // A pause that the user did not ask for. Setup is already waiting, so it carries on.
  interrupt: { phases: ['countdown', 'work', 'rest'], apply: pauseRun },
  resume: { phases: ['paused'], apply: resumeRun },
  end: { phases: ['setup', 'countdown', 'work', 'rest', 'paused'], apply: endRun },
};

/** `startedAt` is the only wall-clock time in a run. */
export function createRun({ id, startedAt, workout }) {
  const run = {
    id,
    startedAt,
    day: toDay(startedAt),
    workout,
    status: 'setup',
    clockMs: 0,
    countdownMs: 0,
    elapsedMs: 0,
    wasPaused: false,
    completed: false,
    sets: [],
    reps: [],
  };
  return beginBlock(run, 0);
}

/**
 * Advances `run` to `timestampMs`, a monotonic time with any origin, and then applies `event`.
 * `event.type` is a key of TRANSITIONS, or 'tick' to advance only.
 */
export function applyEvent(run, event, timestampMs) {
  const clockMs = Math.round(timestampMs);
  const currentRun = advanceTime({ ...run, clockMs }, Math.max(0, clockMs - run.clockMs));
  if (event.type === 'tick') return currentRun;
  const { phases, apply } = TRANSITIONS[event.type];
  return phases.includes(getPhase(currentRun)) ? apply(currentRun, event) : currentRun;
}
