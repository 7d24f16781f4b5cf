import { createWorkout } from '../workouts/workout';
import { buildBlocks, createTargets } from './targets';

const STANDARD_TYPES = ['descending', 'emom', 'tabata', 'maxtest'];
const UNTESTED_MAX_REPS = 12;

/** Returns the user's current 60-second maximum, or null before any test. `plan` may be null. */
export function getCurrentMaxReps(plan, summaries) {
  // A test outside the plan counts too, so the free formats keep up while the plan is locked.
  const newestTest = summaries.find(
    ({ type, completed }) => type === 'assessment' || (type === 'maxtest' && completed),
  );
  return newestTest?.type === 'maxtest' ? newestTest.totalReps : (plan?.baselineMaxReps ?? null);
}

/** Returns the four formats sized to `maxReps`, which may be null. They do not affect the plan. */
export function listStandardWorkouts({ maxReps, level }) {
  const targets = createTargets({
    baselineMaxReps: maxReps ?? UNTESTED_MAX_REPS,
    level,
    week: null,
  });
  return STANDARD_TYPES.map((type) => createWorkout(type, buildBlocks(type, { targets, level })));
}
