import { levelSchema } from '@upcurl/functions/shared/profile';
import { z } from 'zod';

import { MAX_ATTEMPTS_PER_SESSION, repCountSchema } from '../sessions/session';
import { idSchema, workoutSchema } from '../workouts/workout';
import { LEVEL_SETTINGS, MIN_TARGET_REPS } from './targets';

export const WORKOUTS_PER_WEEK = 7;

const targetListSchema = z.array(z.number().min(MIN_TARGET_REPS).max(MAX_ATTEMPTS_PER_SESSION));

const plannedSessionSchema = z.object({
  id: idSchema,
  planId: z.uuid(),
  dayIndex: z.int().min(0).lt(WORKOUTS_PER_WEEK),
  type: z.enum(['descending', 'emom', 'tabata', 'maxtest']),
  blocks: workoutSchema.shape.blocks,
  status: z.enum(['pending', 'done', 'skipped']),
  // Null unless `status` is 'done'.
  result: z.object({ totalReps: repCountSchema, isHit: z.boolean() }).nullable(),
});

export const planSchema = z
  .object({
    id: z.uuid(),
    baselineMaxReps: repCountSchema,
    level: levelSchema,
    week: z.int().positive(),
    // The position of the next session in its week, from 1.
    day: z.int().min(1).max(WORKOUTS_PER_WEEK),
    nextSessionId: idSchema,
    // The current week only. Earlier weeks remain as saved sessions.
    sessions: z.array(plannedSessionSchema).length(WORKOUTS_PER_WEEK),
    targets: z.object({
      descending: targetListSchema,
      emom: targetListSchema.length(1),
      tabata: targetListSchema.length(1),
    }),
    consecutiveMisses: z.int().nonnegative(),
    // The week's total target reps before any rise or lowering.
    initialWeekReps: z.int().positive(),
  })
  .refine(({ sessions, day, nextSessionId }) => sessions[day - 1]?.id === nextSessionId, {
    path: ['nextSessionId'],
    error: 'nextSessionId must be the id of the session at day',
  })
  .refine(({ targets, level }) => targets.descending.length === LEVEL_SETTINGS[level].setCount, {
    path: ['targets', 'descending'],
    error: 'targets.descending must have one value for each set of level',
  });
