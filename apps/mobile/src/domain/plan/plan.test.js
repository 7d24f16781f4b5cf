import { describe, expect, test } from 'vitest';

import {
  buildPlan,
  buildPlanSession,
  completeNextSession,
  skipNextSession,
} from '../../../../../tests/support/buildPlan';
import { buildSession } from '../../../../../tests/support/buildSession';
import { findCompletedPlanSession, getNextWorkout, reassessPlan, skipSession } from './plan';
import { planSchema } from './planSchema';

const DAY = '2027-01-08';

describe('createPlan', () => {
  test('starts with descending sets that refer to the planned session', () => {
    const plan = buildPlan({ baselineMaxReps: 3, level: 'beginner' });

    expect(getNextWorkout(plan)).toEqual({
      type: 'descending',
      name: null,
      workoutRefId: plan.nextSessionId,
      blocks: [
        { kind: 'reps', targetReps: 2 },
        { kind: 'rest', seconds: 90 },
        { kind: 'reps', targetReps: 1 },
        { kind: 'rest', seconds: 90 },
        { kind: 'reps', targetReps: 1 },
      ],
    });
  });

  test.each([
    ['intermediate', [60, 60, 60]],
    ['advanced', [45, 45, 45, 45]],
  ])('gives level %s the rests %j', (level, expectedRests) => {
    const { blocks } = getNextWorkout(buildPlan({ level }));

    expect(blocks.flatMap(({ seconds }) => seconds ?? [])).toEqual(expectedRests);
  });
});

describe('skipSession', () => {
  test('marks the session as skipped', () => {
    expect(skipNextSession(buildPlan()).sessions[0].status).toBe('skipped');
  });

  test('advances to the next day', () => {
    expect(skipNextSession(buildPlan()).day).toBe(2);
  });

  test('keeps the targets and the miss count', () => {
    const plan = completeNextSession(buildPlan(), { shortfall: 1 });

    expect(skipNextSession(plan)).toMatchObject({ targets: plan.targets, consecutiveMisses: 1 });
  });

  test('ignores a repeated request', () => {
    const plan = buildPlan({ day: 2 });

    expect(skipSession(plan, plan.sessions[0].id)).toBe(plan);
  });

  test('carries the baseline and targets past a skipped max test', () => {
    const plan = buildPlan({ day: 7 });

    expect(skipNextSession(plan)).toMatchObject({
      week: 2,
      day: 1,
      baselineMaxReps: 25,
      targets: plan.targets,
    });
  });
});

describe('reassessPlan', () => {
  const plan = buildPlan({ week: 2, day: 4 });
  const reassessedPlan = reassessPlan(plan, { baselineMaxReps: 40, level: 'advanced' });

  test('resets the baseline but not the week', () => {
    expect(reassessedPlan).toMatchObject({ baselineMaxReps: 40, week: 2, day: 4 });
  });

  test('resizes the next session', () => {
    const { blocks } = getNextWorkout(reassessedPlan);

    expect(blocks.flatMap(({ targetReps }) => targetReps ?? [])).toEqual([24, 21, 18, 15, 12]);
  });

  test('keeps the closed sessions', () => {
    expect(reassessedPlan.sessions.slice(0, 3)).toEqual(plan.sessions.slice(0, 3));
  });

  test('does not restore the volume of a mistaken baseline at the next test', () => {
    const mistakenPlan = buildPlan({ baselineMaxReps: 90, day: 7 });
    const correctedPlan = reassessPlan(mistakenPlan, { baselineMaxReps: 9, level: 'intermediate' });

    expect(completeNextSession(correctedPlan, { totalReps: 10 })).toEqual(
      completeNextSession(buildPlan({ baselineMaxReps: 9, day: 7 }), { totalReps: 10 }),
    );
  });
});

describe('findCompletedPlanSession', () => {
  const plan = buildPlan({ day: 7 });
  const session = buildPlanSession(plan, { day: DAY });
  const nextPlan = completeNextSession(plan);

  test('finds the test that ended the previous week', () => {
    expect(findCompletedPlanSession(nextPlan, [session], DAY)).toBe(session);
  });

  test('ignores another day', () => {
    expect(findCompletedPlanSession(nextPlan, [session], '2027-01-09')).toBeUndefined();
  });

  test('ignores a session outside the plan', () => {
    expect(findCompletedPlanSession(nextPlan, [buildSession({ day: DAY })], DAY)).toBeUndefined();
  });

  test('ignores a test that is still pending', () => {
    expect(findCompletedPlanSession(plan, [session], DAY)).toBeUndefined();
  });
});

test.each([
  { nextSessionId: 'other' },
  { day: 8 },
  { level: 'advanced' },
  { level: 'expert' },
  { sessions: [] },
])('planSchema refuses a plan edited to %j', (changes) => {
  expect(planSchema.safeParse({ ...buildPlan(), ...changes }).success).toBe(false);
});
