import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildSession, buildSessionsByDay } from '../../../../../tests/support/buildSession';
import { addDaysToDay } from './calendarDay';
import { buildPeriodReport, getAllTimePeriod, getRepChange } from './periodReport';
import { getPeriod } from './periods';
import { getRepTotals } from './totals';

const TODAY = '2027-01-08';
const WEEK = getPeriod('week', TODAY);

describe('a week report', () => {
  const report = buildPeriodReport(
    [
      ...buildSessionsByDay({ '2027-01-03': 99, '2027-01-04': 10, '2027-01-07': 20 }),
      buildSession({ day: '2027-01-07', totalReps: 30, maxSetReps: 15 }),
      buildSession({ day: '2027-01-08', totalReps: 40, type: 'assessment' }),
    ],
    WEEK,
  );

  test.each([
    ['totalReps', [10, 0, 0, 50, 0, 0, 0]],
    ['maxSetReps', [10, 0, 0, 20, 40, 0, 0]],
    ['streakLength', [2, 0, 0, 1, 0, 0, 0]],
  ])('has %s of %j from Monday', (metric, expected) => {
    expect(report.buckets.map((bucket) => bucket[metric])).toEqual(expected);
  });

  test('leaves the assessment out of its figures', () => {
    expect(report).toMatchObject({
      totalReps: 60,
      workoutCount: 3,
      activeDayCount: 2,
      durationSec: 120,
    });
  });
});

test.each([
  ['2027-01-08', 6, 'month'],
  ['2024-02-01', 36, 'month'],
  ['2024-01-31', 4, 'year'],
])('all time since %s has %i %s buckets', (day, bucketCount, unit) => {
  const sessions = [buildSession({ day })];
  const { buckets } = buildPeriodReport(sessions, getAllTimePeriod(sessions, TODAY));
  expect(buckets.map((bucket) => bucket.unit)).toEqual(Array(bucketCount).fill(unit));
});

test('the buckets of every period sum to the total that getRepTotals gives', () => {
  const sessionArbitrary = fc
    .tuple(fc.oneof(fc.nat(20), fc.nat(2000)), fc.nat(20))
    .map(([offset, totalReps]) => buildSession({ day: addDaysToDay(TODAY, -offset), totalReps }));
  fc.assert(
    fc.property(
      fc.array(sessionArbitrary),
      fc.constantFrom('week', 'month', 'year', 'all'),
      (sessions, unit) => {
        const period = unit === 'all' ? getAllTimePeriod(sessions, TODAY) : getPeriod(unit, TODAY);
        expect(buildPeriodReport(sessions, period).totalReps).toBe(
          getRepTotals(sessions, TODAY)[unit],
        );
      },
    ),
  );
});

describe('getRepChange', () => {
  const sessions = buildSessionsByDay({ '2027-01-01': 40, '2027-01-02': 60, '2027-01-05': 50 });

  test('compares a week in progress with the same days of the previous week', () => {
    expect(getRepChange(sessions, WEEK, TODAY)).toEqual({ percent: 25, isPartial: true });
  });

  test('compares a finished week with the whole previous week', () => {
    expect(getRepChange(sessions, WEEK, '2027-02-01')).toEqual({ percent: -50, isPartial: false });
  });

  test('does not extend a shorter previous month into the current one', () => {
    const marchSessions = buildSessionsByDay({ '2027-02-10': 10, '2027-03-01': 20 });
    const march = getPeriod('month', '2027-03-30');
    expect(getRepChange(marchSessions, march, '2027-03-30').percent).toBe(100);
  });

  test('is null after a period without reps', () => {
    expect(getRepChange(sessions, getPeriod('year', TODAY), TODAY)).toBeNull();
  });
});
