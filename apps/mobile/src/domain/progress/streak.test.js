import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { buildSession } from '../../../../../tests/support/buildSession';
import { addDaysToDay, getNextMidnight } from './calendarDay';
import { getCurrentStreak } from './streak';

const buildSessions = (...days) => days.map((day) => buildSession({ day }));

afterEach(() => vi.unstubAllEnvs());

test('two workouts on one day add one day to the streak', () => {
  const sessions = buildSessions('2027-01-07', '2027-01-08', '2027-01-08');
  expect(getCurrentStreak(sessions, '2027-01-08')).toBe(2);
});

test("yesterday's streak is still current today", () => {
  expect(getCurrentStreak(buildSessions('2026-12-31', '2027-01-01'), '2027-01-02')).toBe(2);
});

test('a day without a workout ends the streak', () => {
  expect(getCurrentStreak(buildSessions('2027-01-05', '2027-01-06'), '2027-01-08')).toBe(0);
});

test('the assessment starts no streak', () => {
  const sessions = [buildSession({ day: '2027-01-08', type: 'assessment' })];
  expect(getCurrentStreak(sessions, '2027-01-08')).toBe(0);
});

test('the streak survives travel that sets the local date back', () => {
  expect(getCurrentStreak(buildSessions('2027-01-08', '2027-01-09'), '2027-01-08')).toBe(2);
});

test('a workout saved under a wrong future date does not replace the streak', () => {
  const sessions = buildSessions('2027-01-07', '2027-01-08', '2031-05-05');
  expect(getCurrentStreak(sessions, '2027-01-08')).toBe(2);
});

test.each([
  [23, ['2027-03-13', '2027-03-14', '2027-03-15']],
  [25, ['2027-11-06', '2027-11-07', '2027-11-08']],
])('the streak continues across a %i-hour day', (_hourCount, days) => {
  vi.stubEnv('TZ', 'America/New_York');
  expect(getCurrentStreak(buildSessions(...days), days[2])).toBe(3);
});

test.each([
  [23, '2027-03-14T00:00:00-05:00'],
  [25, '2027-11-07T00:00:00-04:00'],
])('the next midnight is %i hours after %s', (hourCount, midnight) => {
  vi.stubEnv('TZ', 'America/New_York');
  const startTime = Date.parse(midnight);
  expect(getNextMidnight(startTime) - startTime).toBe(hourCount * 3_600_000);
});

test('the streak on the latest active day counts back to the first gap', () => {
  const today = '2028-03-10';
  fc.assert(
    fc.property(fc.array(fc.nat(12), { maxLength: 30 }), (offsets) => {
      const activeOffsets = [0, ...offsets];
      const sessions = buildSessions(
        ...activeOffsets.map((offset) => addDaysToDay(today, -offset)),
      );
      let expectedLength = 0;
      while (activeOffsets.includes(expectedLength)) expectedLength += 1;
      expect(getCurrentStreak(sessions, today)).toBe(expectedLength);
    }),
  );
});
