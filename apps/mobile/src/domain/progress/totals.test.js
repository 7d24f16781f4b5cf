import { expect, test } from 'vitest';

import { buildSession, buildSessionsByDay } from '../../../../../tests/support/buildSession';
import { getRepTotals } from './totals';

test('each total covers its calendar period, with a week that starts in the previous year', () => {
  const repsByDay = { '2026-12-27': 1, '2026-12-28': 2, '2027-01-01': 4, '2027-01-03': 8 };
  const sessions = buildSessionsByDay(repsByDay);
  expect(getRepTotals(sessions, '2027-01-03')).toEqual({
    today: 8,
    week: 14,
    month: 12,
    year: 12,
    all: 15,
  });
});

test('an assessment adds to no total', () => {
  const sessions = [buildSession({ day: '2027-01-08', type: 'assessment' })];
  expect(Object.values(getRepTotals(sessions, '2027-01-08'))).toEqual([0, 0, 0, 0, 0]);
});
