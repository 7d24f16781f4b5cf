import { z } from 'zod';

import { idSchema, WORKOUT_NAME_MAX_LENGTH } from './workout';

export const MAX_BLOCKS = 30;
export const MAX_CUSTOM_WORKOUTS = 100;

/** The one number that each kind of block holds, with its limits. */
export const BLOCK_AMOUNTS = {
  reps: { field: 'targetReps', unit: 'reps', min: 1, max: 999, initial: 10 },
  time: { field: 'seconds', unit: 'seconds', min: 5, max: 3600, initial: 30 },
  rest: { field: 'seconds', unit: 'seconds', min: 5, max: 900, initial: 30 },
};

function createBlockSchema([kind, { field, unit, min, max }]) {
  const amountSchema = z.int(`Enter ${min} to ${max} whole ${unit}.`).min(min).max(max);
  return z.object({ kind: z.literal(kind), [field]: amountSchema });
}

/** The fields that the user edits. */
export const workoutContentSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give the workout a name.')
    .max(WORKOUT_NAME_MAX_LENGTH, `Use at most ${WORKOUT_NAME_MAX_LENGTH} characters.`),
  blocks: z
    .array(z.discriminatedUnion('kind', Object.entries(BLOCK_AMOUNTS).map(createBlockSchema)))
    .max(MAX_BLOCKS, `A workout holds at most ${MAX_BLOCKS} blocks.`)
    .refine(
      (blocks) => blocks.some(({ kind }) => kind !== 'rest'),
      'Add at least one reps or timed block.',
    ),
});

export const customWorkoutSchema = workoutContentSchema.extend({
  id: idSchema,
  updatedAt: z.int(),
});

/** Converts a custom workout to the workout that the Counter runs. */
export function toWorkout({ id, name, blocks }) {
  return { type: 'custom', name, workoutRefId: id, blocks };
}
