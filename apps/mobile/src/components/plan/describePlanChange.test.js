import { expect, test } from 'vitest';

import {
  buildPlan,
  buildPlanSession,
  completeNextSession,
} from '../../../../../tests/support/buildPlan';
import { getPlanChange } from '../../domain/plan/adaptation';
import { describePlanChange } from './describePlanChange';

const MISS = { shortfall: 1 };

function describeNextSession(plan, options) {
  const session = buildPlanSession(plan, options);
  return describePlanChange({ ...getPlanChange(plan, session), plan, session });
}

test('a hit shows the next workout that changes', () => {
  expect(describeNextSession(buildPlan())).toMatchObject({
    title: 'Targets go up 10%',
    comparison: {
      label: 'Day 2 · EMOM',
      before: '6 × 10 reps in 60 s',
      after: '6 × 11 reps in 60 s',
    },
  });
});

test('a rise that rounding hides is explained', () => {
  expect(describeNextSession(buildPlan({ baselineMaxReps: 1, week: 2 })).message).toBe(
    'You hit every target. The rise is less than a rep, but it adds up.',
  );
});

test('a hit at every cap claims no rise', () => {
  expect(describeNextSession(buildPlan({ baselineMaxReps: 4 })).title).toBe(
    'Targets are at their peak',
  );
});

test('a first miss gives its reason and warns of a lowering', () => {
  expect(describeNextSession(buildPlan(), MISS).message).toBe(
    'You fell short in 1 set. If you miss the next one too, targets ease by 10%.',
  );
});

test('a second miss shows the lowered targets', () => {
  expect(describeNextSession(completeNextSession(buildPlan(), MISS), MISS)).toMatchObject({
    title: 'Targets ease by 10%',
    comparison: { before: '14-12-11-10 reps', after: '12-11-10-9 reps' },
  });
});

test('a second miss at 1 rep claims no lowering', () => {
  const plan = completeNextSession(buildPlan({ baselineMaxReps: 0 }), MISS);

  expect(describeNextSession(plan, MISS).title).toBe('Targets stay the same');
});

test('the last workout of a week points to the test', () => {
  expect(describeNextSession(buildPlan({ day: 6 })).title).toBe('Your test is next');
});

test('a test shows the old and new baseline', () => {
  expect(describeNextSession(buildPlan({ day: 7 }), { totalReps: 30 })).toMatchObject({
    title: 'Week 1 complete',
    comparison: { label: 'Baseline', before: '25 reps', after: '30 reps' },
  });
});
