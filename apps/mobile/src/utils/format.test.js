import { expect, test } from 'vitest';

import { formatCount, formatDay, formatDuration, formatRoundedDuration } from './format';

test.each([
  [0, '0 reps'],
  [1, '1 rep'],
  [1200, '1,200 reps'],
])('formatCount formats %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'rep')).toBe(expected);
});

test.each([
  [0, '0:00'],
  [65, '1:05'],
  [3605, '1:00:05'],
])('formatDuration formats %i s as "%s"', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [59, '59 s'],
  [260, '4 min'],
  [34_680, '9.6 h'],
])('formatRoundedDuration formats %i s as "%s"', (seconds, expected) => {
  expect(formatRoundedDuration(seconds)).toBe(expected);
});

test.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-04', 'Mon 4 Jan'],
  ['2026-12-30', '30 Dec 2026'],
])('formatDay formats %s as "%s"', (day, expected) => {
  expect(formatDay(day, '2027-01-08')).toBe(expected);
});
