import { format } from 'date-fns/format';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getPeriodEnd, getPeriodKey } from './periods.js';

const timeArbitrary = fc.integer({ min: Date.UTC(2020, 0, 1), max: Date.UTC(2060, 0, 1) });

describe('getPeriodKey', () => {
  test.each([
    ['week', '2027-01-03T23:59:59.999Z', '2026-W53'],
    ['week', '2027-01-04T00:00:00.000Z', '2027-W01'],
    ['week', '2029-12-31T00:00:00.000Z', '2030-W01'],
    ['month', '2027-01-31T23:30:00.000-05:00', '2027-02'],
    ['all', '2027-01-04T00:00:00.000Z', 'all'],
  ])('puts the %s of %s under %s', (period, isoTime, expectedKey) => {
    expect(getPeriodKey(period, Date.parse(isoTime))).toBe(expectedKey);
  });

  test('numbers weeks as date-fns does for the same calendar day', () => {
    fc.assert(
      fc.property(timeArbitrary, (timeMs) => {
        const localNoon = new Date(`${new Date(timeMs).toISOString().slice(0, 10)}T12:00`);
        expect(getPeriodKey('week', timeMs)).toBe(format(localNoon, "RRRR-'W'II"));
      }),
    );
  });
});

describe('getPeriodEnd', () => {
  test('is the first instant with another key', () => {
    fc.assert(
      fc.property(fc.constantFrom('week', 'month'), timeArbitrary, (period, timeMs) => {
        const endMs = getPeriodEnd(period, timeMs);
        expect(getPeriodKey(period, endMs - 1)).toBe(getPeriodKey(period, timeMs));
        expect(getPeriodKey(period, endMs)).not.toBe(getPeriodKey(period, timeMs));
      }),
    );
  });

  test('never ends the all-time period', () => {
    expect(getPeriodEnd('all', 0)).toBe(Infinity);
  });
});
