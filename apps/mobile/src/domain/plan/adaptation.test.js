import { describe, expect, test } from 'vitest';

import {
  buildPlan,
  buildPlanSession,
  completeNextSession,
} from '../../../../../tests/support/buildPlan';
import { buildSession } from '../../../../../tests/support/buildSession';
import { getPlanChange } from './adaptation';

const RESULTS = { hit: {}, miss: { shortfall: 1 }, endedEarly: { completed: false } };

test.each([
  [['hit'], 11],
  [['hit', 'hit'], 12.1],
  [['miss'], 10],
  [['miss', 'miss'], 9],
  [['miss', 'endedEarly'], 9],
  [['miss', 'hit', 'miss'], 11],
  [['miss', 'miss', 'miss'], 9],
  [['miss', 'miss', 'miss', 'miss'], 8.1],
])('the results %j move a target of 10 to %d', (resultNames, expectedTarget) => {
  let plan = buildPlan({ baselineMaxReps: 25 });

  for (const name of resultNames) plan = completeNextSession(plan, RESULTS[name]);

  expect(plan.targets.emom[0]).toBeCloseTo(expectedTarget);
});

test('a finished session keeps the targets that it had', () => {
  const plan = buildPlan();

  expect(completeNextSession(plan).sessions[0]).toEqual({
    ...plan.sessions[0],
    status: 'done',
    result: { totalReps: 47, isHit: true },
  });
});

test('a session applies only once', () => {
  const plan = buildPlan();

  expect(getPlanChange(completeNextSession(plan), buildPlanSession(plan))).toBeNull();
});

describe('a max test', () => {
  const plan = buildPlan({ baselineMaxReps: 25, day: 7 });

  test.each([0, 20, 31])('of %d reps starts the next week from that baseline', (totalReps) => {
    expect(completeNextSession(plan, { totalReps })).toMatchObject({
      baselineMaxReps: totalReps,
      week: 2,
      day: 1,
    });
  });

  test('clears the miss count', () => {
    expect(completeNextSession({ ...plan, consecutiveMisses: 1 }).consecutiveMisses).toBe(0);
  });

  test('stays pending when ended early below the baseline', () => {
    expect(completeNextSession(plan, { totalReps: 6, completed: false })).toBe(plan);
  });

  test('counts when ended early above the baseline', () => {
    expect(completeNextSession(plan, { totalReps: 26, completed: false }).baselineMaxReps).toBe(26);
  });

  test('changes nothing when taken outside the plan', () => {
    expect(getPlanChange(plan, buildSession({ type: 'maxtest' }))).toBeNull();
  });
});
