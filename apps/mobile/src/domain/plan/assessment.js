import { z } from 'zod';

import { AGE_GROUPS, SEXES } from './norms';

const SUGGESTED_LEVEL_MIN_REPS = { intermediate: 20, advanced: 45 };

export const assessmentSchema = z.object({
  // The `startedAt` of the last assessment whose questions were answered.
  testStartedAt: z.int().nonnegative(),
  ageGroup: z.enum(AGE_GROUPS).nullable(),
  sex: z.enum(SEXES).nullable(),
});

/** Returns the newest assessment session if its level question is unanswered, and otherwise null. */
export function findPendingAssessment({ summaries, plan, assessment }) {
  const newestTest = summaries.find(({ type }) => type === 'assessment');
  if (!newestTest) return null;
  if (!plan) return newestTest;
  const isAnswered = assessment !== null && newestTest.startedAt <= assessment.testStartedAt;
  return isAnswered || newestTest.imported ? null : newestTest;
}

/** Returns the level that the question starts on. The user has the final choice. */
export function suggestLevel(maxReps) {
  if (maxReps >= SUGGESTED_LEVEL_MIN_REPS.advanced) return 'advanced';
  return maxReps >= SUGGESTED_LEVEL_MIN_REPS.intermediate ? 'intermediate' : 'beginner';
}
