import { listCues } from '../../apps/mobile/src/domain/workouts/cues';
import {
  applyEvent,
  COUNTDOWN_SEC,
  createRun,
} from '../../apps/mobile/src/domain/workouts/workoutEngine';
import { getPhase } from '../../apps/mobile/src/domain/workouts/workoutRun';

export const FULL_ATTEMPT = {
  durationMs: 1000,
  depthOk: true,
  minAngleDeg: 50,
  refusalReason: null,
};
export const SHALLOW_ATTEMPT = {
  ...FULL_ATTEMPT,
  depthOk: false,
  minAngleDeg: 100,
  refusalReason: 'shallow',
};

export const createRepsBlock = (targetReps) => ({ kind: 'reps', targetReps });
export const createTimeBlock = (seconds, targetReps) => ({
  kind: 'time',
  seconds,
  ...(targetReps && { targetReps }),
});
export const createRestBlock = (seconds) => ({ kind: 'rest', seconds });

/** Steps the workout engine on a manual clock and collects its cues. Every method chains. */
export class RunDriver {
  timestampMs = 0;
  cueTexts = [];

  constructor(workout) {
    this.run = createRun({ id: 'run-1', startedAt: Date.parse('2027-01-08T12:00:00'), workout });
  }

  get phase() {
    return getPhase(this.run);
  }

  dispatchEvent(type, payload) {
    const previousRun = this.run;
    this.run = applyEvent(previousRun, { type, ...payload }, this.timestampMs);
    this.cueTexts.push(...listCues(previousRun, this.run).map(({ text }) => text));
    return this;
  }

  /** Advances in a single tick. */
  advanceMs(durationMs) {
    this.timestampMs += durationMs;
    return this.dispatchEvent('tick');
  }

  /** Advances with one tick a second. */
  advanceSeconds(seconds) {
    for (let second = 0; second < seconds; second++) this.advanceMs(1000);
    return this;
  }

  startCountdown() {
    return this.dispatchEvent('start', { countdownSec: COUNTDOWN_SEC.lyingReady });
  }

  completeCountdown() {
    return this.startCountdown().advanceSeconds(COUNTDOWN_SEC.lyingReady);
  }

  /** Each attempt takes one second. */
  addAttempts(attemptCount, attempt = FULL_ATTEMPT) {
    for (let index = 0; index < attemptCount; index++) {
      this.advanceMs(1000).dispatchEvent('attempt', { attempt });
    }
    return this;
  }

  clearCues() {
    this.cueTexts = [];
    return this;
  }
}
