import * as fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { expect, test } from 'vitest';

import { getBestPaceRpm, getCurrentPaceRpm } from './pace';

const createRep = (t, refusalReason = null) => ({ t, refusalReason });

test('the pace is twice the counted reps of the last 30 s', () => {
  const reps = [
    createRep(10_000),
    createRep(10_001),
    createRep(20_000, 'shallow'),
    createRep(40_000),
  ];
  expect(getCurrentPaceRpm(reps, 40_000)).toBe(4);
});

test('the best pace is the highest pace at any rep', () => {
  const repArbitrary = fc.record({
    t: fc.nat(120).map((second) => second * 1000),
    refusalReason: fc.constantFrom(null, 'shallow'),
  });
  fc.assert(
    fc.property(fc.array(repArbitrary, { maxLength: 60 }), (unsortedReps) => {
      const reps = sortBy(unsortedReps, 't');
      const paces = reps.map(({ t }, index) => getCurrentPaceRpm(reps.slice(0, index + 1), t));
      expect(getBestPaceRpm(reps)).toBe(Math.max(0, ...paces));
    }),
  );
});
