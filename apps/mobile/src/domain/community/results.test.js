import * as fc from 'fast-check';
import sum from 'lodash/sum';
import uniq from 'lodash/uniq';
import { describe, expect, test } from 'vitest';

import { buildSession } from '../../../../../tests/support/buildSession';
import { buildNextEntry, getSessionResults } from './results';

const PROFILE = { displayName: 'Ana', country: 'SE', level: 'beginner' };

const applyResult = (storedEntry, installId, result) =>
  buildNextEntry({ userId: 'ana', installId, profile: PROFILE, result, storedEntry }) ??
  storedEntry;

describe('getSessionResults', () => {
  test.each([
    [{ type: 'maxtest' }, ['maxReps', 'totalReps']],
    [{ type: 'assessment' }, ['maxReps']],
    [{ type: 'emom' }, ['totalReps']],
    [{ type: 'maxtest', wasPaused: true }, ['totalReps']],
    [{ type: 'maxtest', verified: false }, []],
    [{ type: 'maxtest', imported: true }, []],
    [{ type: 'maxtest', totalReps: 0 }, []],
  ])('ranks %j in %j', (overrides, expectedMetrics) => {
    const results = getSessionResults(buildSession(overrides));
    expect(uniq(results.map(({ metric }) => metric))).toEqual(expectedMetrics);
  });

  test('uses the UTC periods of the start time, not the local day', () => {
    const startedAt = Date.parse('2027-01-31T23:30:00-05:00');
    const results = getSessionResults(buildSession({ day: '2027-01-31', startedAt }));
    expect(results.map(({ periodKey }) => periodKey)).toEqual(['all', '2027-02', '2027-W05']);
  });
});

describe('buildNextEntry', () => {
  const uploadsArbitrary = fc.array(
    fc.record({
      installId: fc.constantFrom('phone', 'tablet'),
      value: fc.integer({ min: 1, max: 20 }),
    }),
    { minLength: 1 },
  );

  const applyUploads = (metric, uploads) =>
    uploads.reduce(
      (entry, { installId, value }) => applyResult(entry, installId, { metric, value }),
      null,
    );

  const getHighestValue = (uploads) => Math.max(0, ...uploads.map(({ value }) => value));

  test('keeps the best max of any install', () => {
    fc.assert(
      fc.property(uploadsArbitrary, (uploads) => {
        expect(applyUploads('maxReps', uploads).value).toBe(getHighestValue(uploads));
      }),
    );
  });

  test('sums the highest subtotal of each install, whatever is resent or reordered', () => {
    fc.assert(
      fc.property(uploadsArbitrary, (uploads) => {
        const subtotals = ['phone', 'tablet'].map((id) =>
          getHighestValue(uploads.filter(({ installId }) => installId === id)),
        );
        expect(applyUploads('totalReps', uploads).value).toBe(sum(subtotals));
      }),
    );
  });
});
