import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { detectAchievement } from './achievement.js';

const NOW_MS = Date.parse('2027-01-08T12:00:00Z');

const buildEntry = (overrides) => ({
  userId: 'ana',
  metric: 'maxReps',
  period: 'week',
  periodKey: '2027-W01',
  value: 30,
  lastSessionId: 'session-1',
  ...overrides,
});

describe('detectAchievement', () => {
  test('detects an achievement exactly when the value rises', () => {
    const valueArbitrary = fc.integer({ min: 1, max: 5 });
    fc.assert(
      fc.property(valueArbitrary, valueArbitrary, (previousValue, value) => {
        const previousEntry = buildEntry({ value: previousValue });
        const achievement = detectAchievement(previousEntry, buildEntry({ value }), NOW_MS);
        expect(achievement !== null).toBe(value > previousValue);
      }),
    );
  });

  test('treats a first entry as a rise from zero', () => {
    expect(detectAchievement(undefined, buildEntry(), NOW_MS).previousValue).toBe(0);
  });

  test('ignores a deletion', () => {
    expect(detectAchievement(buildEntry(), undefined, NOW_MS)).toBeNull();
  });

  test.each([
    ['maxReps', 'all', 'all', true],
    ['maxReps', 'month', '2027-01', false],
    ['totalReps', 'all', 'all', false],
  ])('sets isNewMax for %s in %s (%s) to %s', (metric, period, periodKey, expected) => {
    const entry = buildEntry({ metric, period, periodKey });
    expect(detectAchievement(undefined, entry, NOW_MS).isNewMax).toBe(expected);
  });
});
