import { describe, expect, test } from 'vitest';

import { buildPlan } from '../../../../../tests/support/buildPlan';
import { buildSession } from '../../../../../tests/support/buildSession';
import { describeWorkout } from '../workouts/describeWorkout';
import { workoutSchema } from '../workouts/workout';
import { getCurrentMaxReps, listStandardWorkouts } from './standardWorkouts';

describe('listStandardWorkouts', () => {
  test('sizes the four formats to the maximum and the level', () => {
    const workouts = listStandardWorkouts({ maxReps: 30, level: 'intermediate' });

    expect(workouts.map((workout) => describeWorkout(workout).text)).toEqual([
      '18-15-12-9 reps · 5 min',
      '6 × 12 reps in 60 s · 6 min',
      '8 × 5 reps in 20 s · 4 min',
      'Max reps in 60 s',
    ]);
  });

  test.each([null, 0, 1, 500])('builds valid workouts for a maximum of %s', (maxReps) => {
    const workouts = listStandardWorkouts({ maxReps, level: 'advanced' });

    expect(workoutSchema.array().parse(workouts)).toEqual(workouts);
  });
});

describe('getCurrentMaxReps', () => {
  const plan = buildPlan({ baselineMaxReps: 25 });
  const maxTest = buildSession({ type: 'maxtest', totalReps: 33 });

  test('is null before any test', () => {
    expect(getCurrentMaxReps(null, [buildSession()])).toBeNull();
  });

  test('follows a test taken outside the plan', () => {
    expect(getCurrentMaxReps(plan, [maxTest])).toBe(33);
  });

  test('ignores a test that ended early', () => {
    expect(getCurrentMaxReps(plan, [{ ...maxTest, completed: false }])).toBe(25);
  });

  test('returns to the baseline after a newer assessment', () => {
    expect(getCurrentMaxReps(plan, [buildSession({ type: 'assessment' }), maxTest])).toBe(25);
  });
});
