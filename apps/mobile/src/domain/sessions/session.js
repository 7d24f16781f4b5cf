import { z } from 'zod';

import { idSchema, isMaxTest, workoutSchema } from '../workouts/workout';

// Keeps a stored session under 1 MB. Android cannot read back an AsyncStorage value over 2 MB.
export const MAX_ATTEMPTS_PER_SESSION = 10_000;

const MAX_SETS_PER_SESSION = 100;
const MAX_TIMESTAMP = Date.UTC(9999, 0);

export const countSchema = z.int().nonnegative();
export const repCountSchema = countSchema.max(MAX_ATTEMPTS_PER_SESSION);

/** One attempt. `t` is its end in unpaused workout time, in ms. A tapped rep has no angle. */
export const repEventSchema = z.object({
  t: countSchema,
  durationMs: countSchema,
  depthOk: z.boolean(),
  minAngleDeg: z.int().min(0).max(180).nullable(),
  refusalReason: z.enum(['shallow', 'tooFast', 'tooSlow']).nullable(),
});

const setResultSchema = z.object({
  reps: repCountSchema,
  targetReps: countSchema.nullable(),
  durationSec: countSchema,
});

export const sessionSummarySchema = workoutSchema.omit({ blocks: true }).extend({
  id: idSchema,
  startedAt: countSchema.max(MAX_TIMESTAMP),
  // The local calendar day of `startedAt`, fixed when the workout starts.
  day: z.iso.date(),
  durationSec: countSchema,
  totalReps: repCountSchema,
  maxSetReps: repCountSchema,
  avgPaceRpm: z.number().nonnegative(),
  bestPaceRpm: z.number().nonnegative(),
  // Null when the camera saw no attempt.
  romScore: z.int().min(0).max(100).nullable(),
  // False when any rep was tapped.
  verified: z.boolean(),
  wasPaused: z.boolean(),
  // False when the user ended the workout before its last block finished.
  completed: z.boolean(),
  imported: z.boolean(),
  synced: z.boolean(),
});

export const sessionSchema = sessionSummarySchema.extend({
  sets: z.array(setResultSchema).max(MAX_SETS_PER_SESSION),
  reps: z.array(repEventSchema).max(MAX_ATTEMPTS_PER_SESSION),
});

export const toSessionSummary = ({ sets, reps, ...summary }) => summary;

export const isCountedRep = (rep) => rep.refusalReason === null;

export const isTappedRep = (rep) => rep.minAngleDeg === null;

/** Only these set a best or rank, because a pause is rest that the test does not allow. */
export const isUnpausedMaxTest = (session) => isMaxTest(session) && !session.wasPaused;

/** Returns the sessions that count towards the streak and totals: all but assessments. */
export const selectTrainingSessions = (sessions) =>
  sessions.filter(({ type }) => type !== 'assessment');

export const sortNewestFirst = (sessions) =>
  [...sessions].sort((a, b) => b.startedAt - a.startedAt);
