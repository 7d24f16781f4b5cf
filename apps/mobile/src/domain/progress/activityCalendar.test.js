import { expect, test } from 'vitest';

import { buildSession } from '../../../../../tests/support/buildSession';
import { buildCalendarMonths } from './activityCalendar';
import { getAllTimePeriod } from './periodReport';
import { getPeriod } from './periods';

const TODAY = '2027-01-08';

test('an active Monday is in the first column of its row', () => {
  const sessions = [buildSession({ day: '2027-01-04' })];
  const [{ days }] = buildCalendarMonths(sessions, getPeriod('month', TODAY), TODAY);
  expect(days.filter(({ isActive }) => isActive)).toMatchObject([
    { dayOfMonth: 4, row: 1, column: 0 },
  ]);
});

test('a week that ends next month shows the current month', () => {
  const months = buildCalendarMonths([], getPeriod('week', '2026-12-29'), '2026-12-29');
  expect(months).toMatchObject([{ firstDay: '2026-12-01' }]);
});

test('all time shows the latest 12 months', () => {
  const months = buildCalendarMonths([], getAllTimePeriod([], TODAY), TODAY);
  expect([months.length, months[0].firstDay]).toEqual([12, '2026-02-01']);
});
