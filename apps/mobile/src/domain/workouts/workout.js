import { z } from 'zod';

export const WORKOUT_TYPE_NAMES = {
  assessment: 'Assessment',
  maxtest: '60-second test',
  descending: 'Descending sets',
  emom: 'EMOM',
  tabata: 'Tabata',
  free: 'Free count',
  custom: 'Custom workout',
};

export const MAX_TEST_SECONDS = 60;
export const WORKOUT_NAME_MAX_LENGTH = 40;

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

const positiveIntegerSchema = z.int().positive();

/** A `reps` block without `targetReps` runs until the user ends it. */
const blockSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('reps'), targetReps: positiveIntegerSchema.optional() }),
  z.object({
    kind: z.literal('time'),
    seconds: positiveIntegerSchema,
    targetReps: positiveIntegerSchema.optional(),
  }),
  z.object({ kind: z.literal('rest'), seconds: positiveIntegerSchema }),
]);

/** What the Counter runs. `workoutRefId` is the id of a planned session or a custom workout. */
export const workoutSchema = z.object({
  type: z.enum(Object.keys(WORKOUT_TYPE_NAMES)),
  name: z.string().min(1).max(WORKOUT_NAME_MAX_LENGTH).nullable(),
  workoutRefId: idSchema.nullable(),
  blocks: z.array(blockSchema).min(1),
});

export const createWorkout = (type, blocks) => ({ type, name: null, workoutRefId: null, blocks });

const MAX_TEST_BLOCKS = [{ kind: 'time', seconds: MAX_TEST_SECONDS }];

export const ASSESSMENT_WORKOUT = createWorkout('assessment', MAX_TEST_BLOCKS);
export const MAX_TEST_WORKOUT = createWorkout('maxtest', MAX_TEST_BLOCKS);
export const FREE_COUNT_WORKOUT = createWorkout('free', [{ kind: 'reps' }]);

/** Accepts a workout or a session. */
export const getWorkoutName = ({ name, type }) => name ?? WORKOUT_TYPE_NAMES[type];

/** Accepts a workout or a session. */
export const isMaxTest = ({ type }) => type === 'maxtest' || type === 'assessment';
