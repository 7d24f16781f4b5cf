import { describe, expect, test } from 'vitest';

import { buildPlan } from '../../../../../tests/support/buildPlan';
import { buildSession } from '../../../../../tests/support/buildSession';
import { findPendingAssessment, suggestLevel } from './assessment';

describe('findPendingAssessment', () => {
  const plan = buildPlan();
  const firstTest = buildSession({ type: 'assessment', day: '2027-01-01' });
  const retake = buildSession({ type: 'assessment', day: '2027-01-08' });

  const findAfterAnswering = (answeredTest, summaries) =>
    findPendingAssessment({
      summaries,
      plan,
      assessment: { testStartedAt: answeredTest.startedAt },
    });

  test('finds nothing before a test', () => {
    expect(findPendingAssessment({ summaries: [buildSession()], plan: null })).toBeNull();
  });

  test('finds a test that has no plan', () => {
    expect(findPendingAssessment({ summaries: [firstTest], plan: null })).toBe(firstTest);
  });

  test('ignores an answered test', () => {
    expect(findAfterAnswering(firstTest, [firstTest])).toBeNull();
  });

  test('finds an unanswered retake', () => {
    expect(findAfterAnswering(firstTest, [retake, firstTest])).toBe(retake);
  });

  test('does not reopen an older test once the retake is deleted', () => {
    expect(findAfterAnswering(retake, [firstTest])).toBeNull();
  });

  test('ignores an imported test when there is a plan', () => {
    expect(findAfterAnswering(firstTest, [{ ...retake, imported: true }, firstTest])).toBeNull();
  });
});

test.each([
  [19, 'beginner'],
  [20, 'intermediate'],
  [45, 'advanced'],
])('suggestLevel maps %d reps to %s', (maxReps, expectedLevel) => {
  expect(suggestLevel(maxReps)).toBe(expectedLevel);
});
