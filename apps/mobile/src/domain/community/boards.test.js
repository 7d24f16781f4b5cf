import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { boardFiltersSchema, rankEntries } from './boards';

const BOARD = { periodKey: '2027-W01', country: 'SE', level: 'beginner' };

describe('rankEntries', () => {
  test('ranks each entry one below the number of better entries', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 6 })), (values) => {
        const rows = rankEntries(
          values.map((value) => ({ ...BOARD, value })),
          BOARD,
        );
        const expectedRanks = values.map(
          (value) => values.filter((other) => other > value).length + 1,
        );
        expect(rows.map(({ rank }) => rank)).toEqual(expectedRanks.sort((a, b) => a - b));
      }),
    );
  });

  test.each([{ periodKey: '2026-W53' }, { country: 'NO' }, { level: 'advanced' }])(
    'leaves out an entry with %j',
    (overrides) => {
      expect(rankEntries([{ ...BOARD, value: 1, ...overrides }], BOARD)).toEqual([]);
    },
  );
});

describe('boardFiltersSchema', () => {
  test.each([{}, { metric: 'x', period: 'year', country: 'Sweden', level: 'elite' }])(
    'gives the default board for %j',
    (params) => {
      expect(boardFiltersSchema.parse(params)).toEqual({
        metric: 'maxReps',
        period: 'week',
        country: null,
        level: null,
      });
    },
  );
});
