import sumBy from 'lodash/sumBy';
import { z } from 'zod';

import { countSchema, sessionSchema } from '../sessions/session';
import { selectWorkBlocks } from './describeWorkout';
import { workoutSchema } from './workout';

/** The set or rest under way. Its times are workout time. `endMs` is null when only the user ends it. */
const intervalSchema = z.object({
  kind: z.enum(['work', 'rest']),
  blockIndex: countSchema,
  startMs: countSchema,
  endMs: countSchema.nullable(),
  repCount: countSchema,
});

/** A run is the engine's whole state for one workout. The draft stores it as it is. */
export const workoutRunSchema = sessionSchema
  .pick({
    id: true,
    startedAt: true,
    day: true,
    wasPaused: true,
    completed: true,
    sets: true,
    reps: true,
  })
  .extend({
    workout: workoutSchema,
    status: z.enum(['setup', 'countdown', 'running', 'paused', 'finished']),
    // The monotonic timestamp of the last event.
    clockMs: z.int(),
    countdownMs: countSchema,
    // Workout time, which advances only while the status is 'running'.
    elapsedMs: countSchema,
    interval: intervalSchema,
  })
  .refine(({ interval, workout }) => interval.blockIndex < workout.blocks.length, {
    error: 'interval.blockIndex is outside workout.blocks',
  });

/** Returns 'setup', 'countdown', 'work', 'rest', 'paused' or 'finished'. */
export const getPhase = (run) => (run.status === 'running' ? run.interval.kind : run.status);

export const hasProgress = (run) => run.elapsedMs > 0 || run.reps.length > 0;

/** Whether `run` is worth keeping as a draft. A finished test with no reps is a result. Accepts null. */
export const hasResult = (run) => run != null && (run.reps.length > 0 || run.status === 'finished');

export const getCurrentBlock = (run) => run.workout.blocks[run.interval.blockIndex];

/** Returns the block of the set under way or, in a rest, of the next set. Null after the last set. */
export function getUpcomingWorkBlock(run) {
  if (run.interval.kind === 'work') return getCurrentBlock(run);
  return selectWorkBlocks(run.workout.blocks.slice(run.interval.blockIndex + 1))[0] ?? null;
}

export const getSetCount = (run) => selectWorkBlocks(run.workout.blocks).length;

export const getTotalReps = (run) => sumBy(run.sets, 'reps') + run.interval.repCount;

/** Returns the seconds left of the countdown or else the interval, rounded up. Null without an end. */
export function getRemainingSec(run) {
  if (run.status === 'countdown') return Math.ceil(run.countdownMs / 1000);
  const { endMs } = run.interval;
  return endMs === null ? null : Math.ceil((endMs - run.elapsedMs) / 1000);
}

/** Whether the interval ends when no rep has been counted for a while, and not on a fixed time. */
export function hasIdleTimeout(run) {
  const { kind, targetReps } = getCurrentBlock(run);
  return kind === 'reps' && targetReps !== undefined;
}
