import { afterEach, expect, test, vi } from 'vitest';

import { formatPeriod } from './periodLabels';
import { getPeriod, getPreviousPeriod, listPeriods } from './periods';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['year', '2027-06-15', '2027-01-01', '2027-12-31'],
])('the %s of %s runs from %s to %s', (unit, day, firstDay, lastDay) => {
  expect(getPeriod(unit, day)).toEqual({ unit, firstDay, lastDay });
});

test('the month before 31 March is February', () => {
  expect(getPreviousPeriod(getPeriod('month', '2027-03-31')).firstDay).toBe('2027-02-01');
});

// In Santiago, daylight saving time skips midnight.
test.each(['America/Santiago', 'Pacific/Kiritimati'])('a year has 365 days in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  const days = listPeriods('day', getPeriod('year', '2027-06-15')).map(({ firstDay }) => firstDay);
  expect([days.length, new Set(days).size]).toEqual([365, 365]);
});

test.each([
  ['2027-01-08', '4 – 10 Jan 2027'],
  ['2027-01-01', '28 Dec – 3 Jan 2027'],
])('the week of %s is labelled "%s"', (day, expected) => {
  expect(formatPeriod(getPeriod('week', day))).toBe(expected);
});
